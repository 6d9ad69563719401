import { Fragment, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { PacedSector } from '../../src/domain/coach/rehearsal/rehearse';
import { isRough, meanGradePctOf } from '../../src/domain/coach/rehearsal/sectors';
import type { Section } from '../../src/domain/route/profile';
import { useFormat } from '../../src/hooks/usePreferences';
import { Button, Card, Divider, IconButton, IconTile, Row, Stack, Text } from '../ui';

const PAGE = 20;

function SectorRow({
  sector,
  name,
  onRide,
}: {
  sector: PacedSector;
  name: string;
  onRide(): void;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, fromM, toM, surface, steepestPct, watts, durationS } = sector;
  const distance = format.distance(fromM).text;
  const length = format.distance(toM - fromM).text;
  const facts =
    kind === 'rough'
      ? [length]
      : [
          t('rehearsal.lengthAtGrade', { length, grade: format.percent(meanGradePctOf(sector), 1).text }),
          t('rehearsal.steepest', { grade: format.percent(steepestPct, 1).text }),
          ...(isRough(surface) ? [t(`surfaces.${surface}`)] : []),
        ];
  return (
    <Row>
      {kind === 'climb' ? (
        <IconTile name="trending-up" tone="plan" />
      ) : (
        <IconTile name="apps" tone="cadence" />
      )}
      <Stack gap="none" grow>
        <Text variant="row">{t('rehearsal.startsAt', { name, distance })}</Text>
        <Text variant="caption" tone="muted">
          {facts.join(' · ')}
        </Text>
        <Text variant="strong" tone="primary">
          {t('rehearsal.pace', { watts: format.power(watts).text, time: format.stopwatch(durationS) })}
        </Text>
      </Stack>
      <IconButton
        icon="play-circle"
        tone="primary"
        label={t('rehearsal.rideSector', { name, distance })}
        onPress={onRide}
      />
    </Row>
  );
}

export function SectorsCard({
  sectors,
  onRide,
}: {
  sectors: readonly PacedSector[];
  onRide(section: Section): void;
}): ReactNode {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(PAGE);
  const climbs = sectors.filter(({ kind }) => kind === 'climb');
  const nameOf = (sector: PacedSector): string =>
    sector.kind === 'climb'
      ? t('rehearsal.climb', { number: climbs.indexOf(sector) + 1 })
      : t(`surfaces.${sector.surface}`);
  return (
    <Card icon="list" title={t('rehearsal.sectorsTitle')}>
      {sectors.length === 0 && <Text tone="muted">{t('rehearsal.noSectors')}</Text>}
      {sectors.slice(0, shownCount).map((sector) => (
        <Fragment key={`${sector.kind} ${sector.first}`}>
          <Divider />
          <SectorRow sector={sector} name={nameOf(sector)} onRide={() => onRide(sector)} />
        </Fragment>
      ))}
      {sectors.length > shownCount && (
        <Button
          variant="neutral"
          title={t('rehearsal.showMore')}
          onPress={() => setShownCount(shownCount + PAGE)}
        />
      )}
    </Card>
  );
}
