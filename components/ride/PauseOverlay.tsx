import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { PauseKind } from '../../src/domain/recorder/rideView';
import { useLiveRide } from '../../src/hooks/recording/useLiveRide';
import { useRideControls } from '../../src/hooks/ride/useRideControls';
import { useRideScale } from '../../src/hooks/ride/useRideScale';
import { themedStyles } from '../../src/hooks/usePalette';
import { useFormat } from '../../src/hooks/usePreferences';
import type { RideSnapshot } from '../../src/services/recording/recordingTypes';
import { RADIUS, SPACE } from '../../src/theme';
import { Button, Icon, Row, Stack } from '../ui';
import { RideText } from './RideText';

function pauseOf(ride: RideSnapshot | null): PauseKind | 'recovered' | null {
  if (ride?.status !== 'paused') return null;
  if (ride.isRecovered) return 'recovered';
  return ride.indoor ? 'held' : ride.pause;
}

function Standing(): ReactNode {
  const format = useFormat();
  const figures = useLiveRide((ride) => [
    ride?.distanceM && format.distance(ride.distanceM, 2).text,
    ride?.heartRate && format.heartRate(ride.heartRate).text,
  ]).filter(Boolean);
  return figures.length > 0 && <RideText variant="heading">{figures.join(' · ')}</RideText>;
}

/** Covers the figures and leaves the map clear, since a rider often stops in order to read it. */
export function PauseOverlay(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const scale = useRideScale();
  const controls = useRideControls();
  const pause = useLiveRide(pauseOf);
  if (!pause) return null;
  return (
    <ScrollView style={[StyleSheet.absoluteFill, styles.overlay]} contentContainerStyle={styles.content}>
      <Stack gap="none" role="alert" aria-live="assertive" style={styles.centred}>
        <Row gap="sm">
          <Icon
            name={pause === 'recovered' ? 'shield-checkmark' : 'pause-circle'}
            tone="warning"
            size={30 * scale}
          />
          <RideText variant="stat" tone="warning">
            {t(`ride.paused.${pause}.title`)}
          </RideText>
        </Row>
        <RideText tone="muted" centered>
          {t(`ride.paused.${pause}.body`)}
        </RideText>
      </Stack>
      <Standing />
      {(pause === 'auto' || pause === 'manual') && (
        <Button
          variant="neutral"
          scale={scale}
          icon="lock-closed"
          title={t('ride.stayPaused')}
          onPress={controls.stayPaused}
        />
      )}
      {pause === 'recovered' && (
        <Button
          variant="outline"
          scale={scale}
          icon="checkmark"
          title={t('ride.finishAndSave')}
          onPress={controls.end}
        />
      )}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  overlay: {
    borderRadius: RADIUS.button,
    borderWidth: 2,
    borderColor: palette.warning,
    backgroundColor: palette.card,
  },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.sm, padding: SPACE.sm },
  centred: { alignItems: 'center' },
}));
