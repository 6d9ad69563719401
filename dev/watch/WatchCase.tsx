import { useEffect, useRef, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Row, Stack, Touchable } from '../../components/ui';
import { themedStyles } from '../../src/hooks/usePalette';
import { MIN_TARGET, RADIUS } from '../../src/theme';
import type { RunningWatch } from './companion';

const POINTS_PER_CLICK = 110;

/** A round case around the watch app. The mouse wheel over it is the crown. */
export function WatchCase({ watch, diameter }: { watch: RunningWatch; diameter: number }): ReactNode {
  const styles = useStyles();
  const { turnCrown, pressButton } = watch.controls.watch;
  const body = useRef<View>(null);

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const element = body.current as unknown as HTMLElement;
    // As the watch's theme does, this stops a sideways swipe from leaving the app.
    element.style.touchAction = 'pan-y';
    function turn(event: WheelEvent): void {
      event.preventDefault();
      turnCrown(event.deltaY);
    }
    element.addEventListener('wheel', turn, { passive: false });
    return () => element.removeEventListener('wheel', turn);
  }, [turnCrown]);

  return (
    <View ref={body}>
      <Row gap="none" style={styles.body}>
        <View style={styles.bezel}>
          <View
            role="region"
            aria-label="Watch"
            style={[styles.glass, { width: diameter, height: diameter }]}
          >
            <watch.Root />
          </View>
        </View>
        <Stack gap="none" style={styles.side}>
          <Touchable label="Turn the crown" style={styles.grip} onPress={() => turnCrown(POINTS_PER_CLICK)}>
            <View style={styles.crown} />
          </Touchable>
          <Touchable label="Side button" style={styles.grip} onPress={pressButton}>
            <View style={styles.button} />
          </Touchable>
        </Stack>
      </Row>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  body: { alignSelf: 'center', paddingLeft: MIN_TARGET - 12 },
  bezel: {
    padding: 8,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: palette.outline,
    backgroundColor: 'black',
  },
  glass: { borderRadius: RADIUS.pill, overflow: 'hidden' },
  side: { paddingTop: MIN_TARGET },
  grip: { justifyContent: 'center' },
  crown: { width: 14, height: 36, borderRadius: RADIUS.bar, backgroundColor: palette.muted },
  button: {
    width: 7,
    height: 30,
    marginLeft: -9,
    borderRadius: RADIUS.bar,
    backgroundColor: palette.outline,
    transform: [{ rotate: '22deg' }],
  },
}));
