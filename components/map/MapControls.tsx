import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { MapGestures } from '../../src/hooks/map/useMapGestures';
import type { Satellite } from '../../src/hooks/map/useSatellite';
import { themedStyles } from '../../src/hooks/usePalette';
import { RADIUS, SPACE } from '../../src/theme';
import { Icon, Row, Text, Touchable, type IconName } from '../ui';

interface MapButtonProps {
  label: string;
  /** Without one, the label is shown and the button is one of a radio group. */
  icon?: IconName;
  isLit?: boolean;
  onPress(): void;
}

/** Smaller to the eye than to the thumb, so that it hides little of the map. */
function MapButton({ label, icon, isLit = false, onPress }: MapButtonProps): ReactNode {
  const styles = useStyles();
  const tone = isLit ? 'primary' : 'text';
  return (
    <Touchable
      role={icon ? 'button' : 'radio'}
      aria-checked={icon ? undefined : isLit}
      label={label}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.face, isLit && styles.lit]}>
        {icon ? (
          <Icon name={icon} tone={tone} />
        ) : (
          <Text variant="control" tone={tone} maxFontSizeMultiplier={1.4}>
            {label}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

interface MapControlsProps {
  isTilted: boolean;
  onTilt(isTilted: boolean): void;
  isFollowing: boolean;
  /** A low map leaves zooming to a pinch. */
  hasRoom: boolean;
  gestures: MapGestures;
  satellite: Satellite;
}

export function MapControls({
  isTilted,
  onTilt,
  isFollowing,
  hasRoom,
  gestures,
  satellite,
}: MapControlsProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { x, y, zoom } = gestures.drawn;
  const wantsSatellite = satellite.status !== 'off';
  return (
    <>
      <Row gap="none" style={styles.views}>
        <Row gap="none" role="radiogroup" aria-label={t('maps.view')}>
          <MapButton label={t('maps.flat')} isLit={!isTilted} onPress={() => onTilt(false)} />
          <MapButton label={t('maps.tilted')} isLit={isTilted} onPress={() => onTilt(true)} />
        </Row>
        {satellite.status !== 'absent' && (
          <MapButton
            icon="earth"
            label={t(wantsSatellite ? 'maps.hideSatellite' : 'maps.showSatellite')}
            isLit={wantsSatellite}
            onPress={satellite.toggle}
          />
        )}
      </Row>
      <View style={styles.camera}>
        {hasRoom && (
          <>
            <MapButton icon="add" label={t('maps.zoomIn')} onPress={() => gestures.zoomBy(2)} />
            <MapButton icon="remove" label={t('maps.zoomOut')} onPress={() => gestures.zoomBy(1 / 2)} />
          </>
        )}
        <MapButton
          icon={isFollowing ? 'locate' : 'scan'}
          label={t('maps.recentre')}
          isLit={x !== 0 || y !== 0 || zoom !== 1}
          onPress={gestures.reset}
        />
      </View>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  views: { position: 'absolute', top: SPACE.xs, left: SPACE.xs },
  camera: { position: 'absolute', top: SPACE.xs, right: SPACE.xs },
  target: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.card },
  face: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  lit: { borderColor: palette.primary },
}));
