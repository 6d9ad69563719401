import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRideKeys } from '../../src/hooks/desktop/useRideKeys';
import { useDevice } from '../../src/hooks/useDevice';
import { useLayout } from '../../src/hooks/useLayout';
import { themedStyles } from '../../src/hooks/usePalette';
import { RADIUS, SPACE } from '../../src/theme';
import { Row, Text } from '../ui';

function KeyHint({ caps, action }: { caps: string[]; action: string }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="xs">
      {caps.map((cap) => (
        <Text key={cap} variant="control" centered style={styles.cap}>
          {cap}
        </Text>
      ))}
      <Text variant="caption" tone="muted" style={styles.action}>
        {action}
      </Text>
    </Row>
  );
}

/** A ride's keys, with their legend along the foot of a computer's window. */
export function RideKeys(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { kind } = useDevice();
  const { isWide } = useLayout();
  const { isRiding, isPaused, hasIntensity } = useRideKeys();
  if (!isRiding || !isWide || kind !== 'desktop') return null;
  return (
    <Row role="note" aria-label={t('desktop.keys.title')} gap="lg" style={styles.legend}>
      <KeyHint caps={['L']} action={t('ride.lap')} />
      <KeyHint caps={['P']} action={t(isPaused ? 'ride.resume' : 'ride.pause')} />
      {hasIntensity && <KeyHint caps={['−', '+']} action={t('workouts.strip.intensity')} />}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  // Clear of the return-to-ride pill, which floats over the middle of this strip.
  legend: {
    justifyContent: 'flex-end',
    paddingHorizontal: SPACE.lg,
    paddingBottom: SPACE.sm,
    pointerEvents: 'none',
  },
  cap: {
    minWidth: SPACE.lg,
    borderRadius: RADIUS.bar,
    borderWidth: 1,
    borderBottomWidth: 2,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  action: { marginLeft: SPACE.xs },
}));
