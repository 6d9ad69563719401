import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Camera, Size } from '../../src/domain/map/lens';
import { scaleOf } from '../../src/domain/map/scale';
import type { Satellite } from '../../src/hooks/map/useSatellite';
import { themedStyles } from '../../src/hooks/usePalette';
import { useFormat } from '../../src/hooks/usePreferences';
import { RADIUS, SPACE, tint } from '../../src/theme';
import { Icon, Row, Text } from '../ui';

// Google's logo sits in the same corner and must stay visible.
const LOGO_CLEARANCE = 36;

/** The scale, the way north lies when the map has turned, and why there is no imagery. */
export function MapScaleBar({
  camera,
  size,
  status,
}: {
  camera: Camera;
  size: Size;
  status: Satellite['status'];
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { metres, px, quantity } = scaleOf(camera, size, format.units);
  return (
    <Row gap="sm" style={[styles.corner, status === 'shown' && { bottom: LOGO_CLEARANCE }]}>
      <View style={[styles.bar, { width: px }]} />
      <Text variant="caption" tone="muted">
        {(quantity === 'distance' ? format.distance(metres, 0) : format.height(metres)).text}
      </Text>
      {camera.headingDeg !== 0 && (
        <Row gap="none" aria-hidden>
          <View style={{ transform: [{ rotate: `${-Math.round(camera.headingDeg)}deg` }] }}>
            <Icon name="arrow-up" tone="muted" size={14} />
          </View>
          <Text variant="caption" tone="muted">
            {t('maps.north')}
          </Text>
        </Row>
      )}
      {status === 'failed' && (
        <Text variant="caption" tone="muted">
          {t('maps.noSatellite')}
        </Text>
      )}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  corner: {
    position: 'absolute',
    left: SPACE.sm,
    bottom: SPACE.sm,
    maxWidth: '95%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.input,
    backgroundColor: tint(palette.background, 0.85),
    pointerEvents: 'none',
  },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: palette.muted },
}));
