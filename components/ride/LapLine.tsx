import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLiveRide } from '../../src/hooks/recording/useLiveRide';
import { describeOpenLap } from '../../src/hooks/ride/describeOpenLap';
import { useRideControls } from '../../src/hooks/ride/useRideControls';
import { useRideScale } from '../../src/hooks/ride/useRideScale';
import { useFormat } from '../../src/hooks/usePreferences';
import { SPACE } from '../../src/theme';
import { Chip, Icon, Row } from '../ui';
import { RideText } from './RideText';

function CurrentLap(): ReactNode {
  const format = useFormat();
  const scale = useRideScale();
  const lap = useLiveRide((ride) => ride && describeOpenLap(ride, format));
  if (!lap) return null;
  const tone = lap.isStage ? 'plan' : 'muted';
  return (
    <Row gap="sm" style={styles.lap} accessible role="group" aria-label={`${lap.title} ${lap.time}`}>
      <Icon name="flag" tone={tone} size={16 * scale} />
      <RideText variant="row" tone={tone} style={styles.whole}>
        {lap.title}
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

const styles = StyleSheet.create({
  line: { flexShrink: 1, justifyContent: 'space-between', paddingLeft: SPACE.xs },
  lap: { flexShrink: 1 },
  whole: { flexShrink: 0 },
});
