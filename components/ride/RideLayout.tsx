import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Ride } from '../../src/domain/records/ride';
import { useRideRoom, useRideScale } from '../../src/hooks/ride/useRideScale';
import { useLayout } from '../../src/hooks/useLayout';
import { themedStyles } from '../../src/hooks/usePalette';
import { SPACE } from '../../src/theme';
import { TargetStrip } from '../workouts/TargetStrip';
import { ControlBar } from './ControlBar';
import { LapLine } from './LapLine';
import { PauseOverlay } from './PauseOverlay';
import { RideHeader } from './RideHeader';
import { RideNotices } from './RideNotices';

const MIN_BOARD_HEIGHT = 186;
const BOARD_SHARES = { tight: 0.22, usual: 0.29, ample: 0.38 } as const;

interface RideLayoutProps extends Pick<Ride, 'kind'> {
  figures: ReactNode;
  /** The map and profile, or what stands in their place. */
  children: ReactNode;
}

/**
 * Figures and buttons always stay in view. The scenery takes the room that is left, and scrolls only
 * where that is too little. Turning the device keeps one tree, so the map and any open sheet stay as they are.
 */
export function RideLayout({ kind, figures, children }: RideLayoutProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scale = useRideScale();
  const { isLandscape, isWide, height } = useLayout();
  const room = useRideRoom();
  const isShort = isLandscape && !isWide;
  const gutter = (isShort ? SPACE.sm : SPACE.gap) * scale;
  const boardHeight = Math.max(MIN_BOARD_HEIGHT, height * BOARD_SHARES[room]);
  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          paddingBottom: Math.max(insets.bottom, gutter),
        },
      ]}
    >
      <RideHeader kind={kind}>{isLandscape && <LapLine />}</RideHeader>
      <View style={[styles.body, { paddingHorizontal: gutter }, isLandscape && styles.sideBySide]}>
        <ScrollView style={styles.fill} contentContainerStyle={styles.scenery}>
          <RideNotices />
          <TargetStrip scale={scale} />
          {children}
        </ScrollView>
        <View style={[styles.dashboard, isLandscape && (isShort ? styles.halfWidth : styles.sidePanel)]}>
          <View style={isLandscape ? styles.fill : { height: boardHeight }}>
            {figures}
            <PauseOverlay />
          </View>
          {!isLandscape && <LapLine />}
          <ControlBar />
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  body: { flex: 1, gap: SPACE.sm, paddingTop: SPACE.xs },
  sideBySide: { flexDirection: 'row' },
  fill: { flex: 1 },
  scenery: { flexGrow: 1, gap: SPACE.sm },
  dashboard: { gap: SPACE.sm },
  halfWidth: { width: '48%' },
  sidePanel: { width: '38%' },
}));
