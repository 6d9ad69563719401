import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { lapNumber } from '../../src/domain/laps';
import { useLiveRide } from '../../src/hooks/recording/useLiveRide';
import { useRideControls } from '../../src/hooks/ride/useRideControls';
import { useRideScale } from '../../src/hooks/ride/useRideScale';
import { useFormat } from '../../src/hooks/usePreferences';
import { SPACE } from '../../src/theme';
import { Chip, Icon, Row } from '../ui';
import { RideText } from './RideText';

function CurrentLap(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const scale = useRideScale();
  const lap = useLiveRide(
    (ride) =>
      ride && {
        label: ride.lap.label,
        number: lapNumber(ride.laps, ride.lap.label),
        time: format.stopwatch(ride.lap.label === 'stage' ? ride.lap.clockS : ride.lap.timerS),
        distance: ride.lap.distanceM > 0 ? format.distance(ride.lap.distanceM, 2).text : '',
      },
  );
  if (!lap) return null;
  const title = t(`laps.numbered.${lap.label}`, { number: lap.number });
  const tone = lap.label === 'stage' ? 'plan' : 'muted';
  return (
    <Row gap="sm" grow accessible role="group" aria-label={`${title} ${lap.time}`}>
      <Icon name="flag" tone={tone} size={16 * scale} />
      <RideText variant="row" tone={tone} style={styles.whole}>
        {title}
      </RideText>
      <RideText variant="title" style={styles.whole}>
        {lap.time}
      </RideText>
      <RideText tone="muted" numberOfLines={1}>
        {lap.distance}
      </RideText>
    </Row>
  );
}

/** The open lap, and outdoors the switch that labels laps Liaison and Stage. */
export function LapLine(): ReactNode {
  const { t } = useTranslation();
  const { setEnduro } = useRideControls();
  const isEnduro = useLiveRide((ride) => (ride?.outdoor ? ride.isEnduro : null));
  return (
    <Row gap="sm" style={styles.line}>
      <CurrentLap />
      {isEnduro !== null && (
        <Chip
          role="checkbox"
          icon={isEnduro ? 'checkmark-circle' : 'ellipse-outline'}
          title={t('ride.enduro')}
          selected={isEnduro}
          onPress={() => setEnduro(!isEnduro)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ line: { paddingLeft: SPACE.xs }, whole: { flexShrink: 0 } });
