import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { explain } from '../../src/i18n/explain';
import type { FileTally, ImportReport } from '../../src/services/rideFiles/importReport';
import { Button, Card, Stack, Text } from '../ui';

const NAMES_AT_FIRST = 3;

function FileNames({ count, names }: FileTally): ReactNode {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? names : names.slice(0, NAMES_AT_FIRST);
  const list = shown.join(', ');
  return (
    <Stack gap="none">
      <Text variant="caption" tone="muted" selectable>
        {count > shown.length ? t('rideFiles.andMore', { list, count: count - shown.length }) : list}
      </Text>
      {names.length > NAMES_AT_FIRST && (
        <Button
          variant="link"
          title={t(showsAll ? 'rideFiles.fewerNames' : 'rideFiles.moreNames')}
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
    </Stack>
  );
}

/** Each file that was not simply added, and why. */
export function ImportFindings({ report }: { report: ImportReport }): ReactNode {
  const { t } = useTranslation();
  const findings = [
    { kind: 'overlapping', icon: 'copy', tone: 'primary' },
    { kind: 'unfinished', icon: 'battery-dead', tone: 'warning' },
    { kind: 'alreadyThere', icon: 'checkmark-done', tone: 'muted' },
  ] as const;
  return (
    <>
      {report.skipped.length > 0 && (
        <Card icon="alert-circle" tone="warning" title={t('rideFiles.whySkipped')}>
          {report.skipped.map(({ error, ...tally }, index) => (
            <Stack key={index} gap="none">
              <Text>{explain(error)}</Text>
              <FileNames {...tally} />
            </Stack>
          ))}
        </Card>
      )}
      {findings
        .filter(({ kind }) => report[kind].count > 0)
        .map(({ kind, ...look }) => (
          <Card key={kind} {...look} title={t(`rideFiles.findings.${kind}`, { count: report[kind].count })}>
            <Stack gap="none">
              <Text>{t(`rideFiles.findings.${kind}Body`)}</Text>
              <FileNames {...report[kind]} />
            </Stack>
          </Card>
        ))}
    </>
  );
}
