import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ImportFindings } from '../../components/rideFiles/ImportFindings';
import {
  Button,
  Card,
  EmptyState,
  ListRow,
  ProgressBar,
  Row,
  Screen,
  StatTile,
  Text,
} from '../../components/ui';
import { useRideImport } from '../../src/hooks/rideFiles/useRideImport';
import { useDevice } from '../../src/hooks/useDevice';
import { useFormat } from '../../src/hooks/usePreferences';
import { countsIn } from '../../src/services/rideFiles/importReport';
import type { ScreenProps } from '../../src/types/navigation';

const PHASE_LOOKS = {
  running: { icon: 'download', tone: 'primary' },
  finished: { icon: 'checkmark-circle', tone: 'success' },
  fruitless: { icon: 'warning', tone: 'warning' },
  cancelled: { icon: 'stop-circle', tone: 'warning' },
  storageFull: { icon: 'alert-circle', tone: 'danger' },
} as const;

const SOURCES = [
  { source: 'service', icon: 'cloud-download' },
  { source: 'headUnit', icon: 'speedometer' },
  { source: 'private', icon: 'lock-closed' },
] as const;

export default function ImportRidesScreen({ navigation }: ScreenProps<'RideImport'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { hasFiles } = useDevice();
  const { phase, share, fileName, report, pick, cancel } = useRideImport();
  const choose = {
    icon: 'folder-open',
    title: t('rideFiles.choose'),
    busy: pick.busy,
    onPress: pick.run,
  } as const;

  if (phase === 'idle') {
    return (
      <Screen>
        <EmptyState
          icon="download"
          title={t('rideFiles.introTitle')}
          message={t(hasFiles ? 'rideFiles.introBody' : 'rideFiles.needsFiles')}
        >
          {hasFiles && <Button {...choose} />}
        </EmptyState>
        {hasFiles && (
          <Card>
            {SOURCES.map(({ source, icon }) => (
              <ListRow
                key={source}
                icon={icon}
                title={t(`rideFiles.tips.${source}`)}
                detail={t(`rideFiles.tips.${source}Body`)}
              />
            ))}
          </Card>
        )}
      </Screen>
    );
  }

  const counts = countsIn(report);
  return (
    <Screen>
      <Card
        {...PHASE_LOOKS[
          phase === 'finished' && counts.added + counts.alreadyThere === 0 ? 'fruitless' : phase
        ]}
        title={t(`rideFiles.phases.${phase}`)}
      >
        <Row wrap gap="xl">
          {(['added', 'alreadyThere', 'skipped'] as const).map((kind) => (
            <StatTile key={kind} label={t(`rideFiles.${kind}`)} value={format.number(counts[kind])} />
          ))}
        </Row>
        {phase !== 'finished' && <Text tone="muted">{t(`rideFiles.phases.${phase}Body`)}</Text>}
        {phase === 'finished' && report.otherFileCount > 0 && (
          <Text tone="muted">{t('rideFiles.otherFiles', { count: report.otherFileCount })}</Text>
        )}
        {phase === 'running' ? (
          <>
            <ProgressBar share={share} label={t('rideFiles.phases.running')} />
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {fileName}
            </Text>
            <Button variant="neutral" title={t('common.cancel')} onPress={cancel} />
          </>
        ) : (
          <>
            {counts.added + counts.alreadyThere > 0 && (
              <Button
                icon="time"
                title={t('rideFiles.openHistory')}
                onPress={() => navigation.popTo('Tabs', { screen: 'History' })}
              />
            )}
            <Button variant="outline" {...choose} />
          </>
        )}
      </Card>
      <ImportFindings report={report} />
    </Screen>
  );
}
