import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Ride } from '../../src/domain/records/ride';
import { useLiveRide } from '../../src/hooks/recording/useLiveRide';
import { useTrainerStatus } from '../../src/hooks/sensors/useSensors';
import { useLayout } from '../../src/hooks/useLayout';
import { useFormat } from '../../src/hooks/usePreferences';
import { TrainerChip } from '../sensors/TrainerChip';
import { IconButton, Pill, Row } from '../ui';
import { LiveGpsChip } from './GpsChip';
import { RideOptionsSheet } from './RideOptionsSheet';
import { RideText } from './RideText';

function RideTimer(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { isWide } = useLayout();
  const time = useLiveRide((ride) => format.stopwatch(ride?.timerS ?? 0));
  const isPaused = useLiveRide((ride) => ride?.status === 'paused');
  return (
    <View accessible role="timer" aria-label={`${t('figures.time')} ${time}`}>
      <RideText variant={isWide ? 'hero' : 'stat'} tone={isPaused ? 'warning' : 'text'}>
        {time}
      </RideText>
    </View>
  );
}

function IndoorChip(): ReactNode {
  const { t } = useTranslation();
  const isPowerFree = useLiveRide((ride) => ride?.setup.isPowerFree);
  const { link } = useTrainerStatus();
  return isPowerFree && link !== 'connected' ? (
    <Pill tone="muted" icon="flash-off" title={t('ride.powerFree')} />
  ) : (
    <TrainerChip />
  );
}

export function RideHeader({ kind, children }: Pick<Ride, 'kind'> & { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [showsOptions, setShowsOptions] = useState(false);
  return (
    <Row gap="xs">
      <IconButton
        icon="chevron-down"
        label={t('ride.minimise')}
        onPress={() => navigation.navigate('Tabs', undefined, { pop: true })}
      />
      <Row gap="lg" style={children ? styles.yielding : undefined}>
        <RideTimer />
        {children}
      </Row>
      <Row style={styles.chip}>{kind === 'indoor' ? <IndoorChip /> : <LiveGpsChip />}</Row>
      <IconButton icon="options" label={t('ride.options')} onPress={() => setShowsOptions(true)} />
      {showsOptions && <RideOptionsSheet kind={kind} onClose={() => setShowsOptions(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  yielding: { flexShrink: 1 },
  chip: { flexGrow: 1, flexShrink: 1, justifyContent: 'flex-end' },
});
