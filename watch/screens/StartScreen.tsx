import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GpsChip } from '../../components/ride/GpsChip';
import { Row, Stack, type IconName } from '../../components/ui';
import { RIDE_TYPES, type RideType } from '../../src/domain/records/ride';
import { useLocationAccess } from '../../src/hooks/ride/useOutdoorSetup';
import { useWatchStart } from '../../src/hooks/watch/useWatchStart';
import type { LocationProblem } from '../../src/services/recording/recordingTypes';
import { EdgeButton, PillButton, RoundButton } from '../components/Buttons';
import { useFaceScale } from '../components/Face';
import { Hint, Page } from '../components/Page';
import { SensorsScreen } from './SensorsScreen';

const TYPE_ICONS: Record<RideType, IconName> = {
  road: 'bicycle',
  gravel: 'trail-sign',
  mtb: 'leaf',
  enduro: 'stopwatch',
  ebike: 'battery-charging',
};

function TypePage({ type, onChoose }: { type: RideType; onChoose(type: RideType): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('bikes.rideType')} onBack={() => onChoose(type)}>
      <Stack gap="xs" role="radiogroup" aria-label={t('bikes.rideType')} style={{ alignSelf: 'stretch' }}>
        {RIDE_TYPES.map((own) => (
          <PillButton
            key={own}
            role="radio"
            aria-checked={own === type}
            icon={TYPE_ICONS[own]}
            title={t(`rideTypes.${own}`)}
            onPress={() => onChoose(own)}
          />
        ))}
      </Stack>
    </Page>
  );
}

function LocationPage({ problem }: { problem: LocationProblem }): ReactNode {
  const { t } = useTranslation();
  const { openSettings } = useLocationAccess();
  const edge = openSettings && (
    <EdgeButton
      filled
      tone="primary"
      icon="settings"
      title={t('watch.settings')}
      label={t('common.openSettings')}
      onPress={openSettings}
    />
  );
  return (
    <Page title={t('watch.locationNeeded')} tone="warning" edge={edge}>
      <Hint>{t(`recording.location.${problem}`)}</Hint>
    </Page>
  );
}

export function StartScreen(): ReactNode {
  const { t } = useTranslation();
  const scale = useFaceScale();
  const { type, chooseType, receiver, waitingCount, start } = useWatchStart();
  const [open, setOpen] = useState<'type' | 'sensors' | null>(null);

  function choose(chosen: RideType): void {
    chooseType(chosen);
    setOpen(null);
  }

  if (open === 'type') return <TypePage type={type} onChoose={choose} />;
  if (open === 'sensors') return <SensorsScreen onBack={() => setOpen(null)} />;
  if (receiver.locationProblem) return <LocationPage problem={receiver.locationProblem} />;
  return (
    <Page>
      <View style={{ minHeight: 34 * scale }}>
        <GpsChip quality={receiver.gps} />
      </View>
      <Row gap="none">
        <RoundButton
          icon={TYPE_ICONS[type]}
          title={t(`rideTypes.${type}`)}
          label={t('watch.rideType', { type: t(`rideTypes.${type}`) })}
          onPress={() => setOpen('type')}
        />
        <RoundButton
          filled
          tone="primary"
          icon="play"
          title={t('watch.start')}
          aria-busy={start.busy}
          onPress={start.run}
        />
        <RoundButton icon="bluetooth" title={t('rideSetup.sensors')} onPress={() => setOpen('sensors')} />
      </Row>
      <View style={{ width: 104 * scale }}>
        <Hint>{waitingCount > 0 ? t('watch.waiting', { count: waitingCount }) : t('watch.standalone')}</Hint>
      </View>
    </Page>
  );
}
