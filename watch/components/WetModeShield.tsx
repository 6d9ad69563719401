import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Icon } from '../../components/ui';
import { usePalette } from '../../src/hooks/usePalette';
import { useBack, useWetMode } from '../../src/hooks/watch/useWrist';
import { UNLOCK_PRESSES } from '../../src/services/watch/wetMode';
import { FaceText, SMALLEST_FACE, useFaceScale } from './Face';

const MIDDLE = SMALLEST_FACE / 2;
const RING = { cx: MIDDLE, cy: MIDDLE, r: MIDDLE - 2, strokeWidth: 4, fill: 'none' };
const RING_LENGTH = 2 * Math.PI * RING.r;

/** Lies over the whole face and takes every touch, swipe and Back. Its ring fills as the crown turns. */
export function WetModeShield(): ReactNode {
  const { t } = useTranslation();
  const scale = useFaceScale();
  const color = usePalette().speed;
  const { unlocked, hasCrown } = useWetMode();
  useBack(() => undefined);
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.shield, { paddingBottom: 11 * scale }]}
      onStartShouldSetResponder={() => true}
    >
      <View
        accessible
        role="progressbar"
        aria-label={t('watch.wetMode.progress')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(unlocked * 100)}
        style={StyleSheet.absoluteFill}
      >
        <Svg width="100%" height="100%" viewBox={`0 0 ${SMALLEST_FACE} ${SMALLEST_FACE}`}>
          <Circle {...RING} stroke={color} strokeOpacity={0.25} />
          <Circle
            {...RING}
            stroke={color}
            strokeDasharray={[RING_LENGTH, RING_LENGTH]}
            strokeDashoffset={RING_LENGTH * (1 - unlocked)}
            transform={`rotate(-90 ${MIDDLE} ${MIDDLE})`}
          />
        </Svg>
      </View>
      <FaceText variant="control" scale={0.85} tone="speed" allowFontScaling={false}>
        {hasCrown ? t('watch.wetMode.turn') : t('watch.wetMode.press', { presses: UNLOCK_PRESSES })}
      </FaceText>
      <Icon name="water" tone="speed" size={16 * scale} />
    </View>
  );
}

const styles = StyleSheet.create({
  shield: { alignItems: 'center', justifyContent: 'flex-end', userSelect: 'none' },
});
