import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { roundTimeStep } from '../../src/domain/history/traces';
import { themedStyles } from '../../src/hooks/usePalette';
import { useFormat } from '../../src/hooks/usePreferences';
import type { ReplayStore } from '../../src/store/replayStore';
import { RADIUS, SPACE, tint } from '../../src/theme';
import { Icon, IconButton, Row, Stack, Text, Touchable } from '../ui';
import { Scrubber } from './Scrubber';

const STEPS_PER_RIDE = 90;

export function ReplayControls({ replay }: { replay: ReplayStore }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { positionS, lastS, isPlaying, speed, seek, playOrPause, nextSpeed } = useStore(replay);
  const atS = Math.round(positionS);
  const stepS = roundTimeStep(lastS, STEPS_PER_RIDE);
  const step = format.duration(stepS);
  // The last row is the ride's last second, which ends one second later.
  const times = {
    time: format.stopwatch(atS === lastS ? lastS + 1 : atS),
    total: format.stopwatch(lastS + 1),
  };
  return (
    <>
      <Scrubber
        label={t('replay.position')}
        valueText={t('replay.positionOf', times)}
        value={atS}
        max={lastS}
        step={stepS}
        onChange={seek}
      />
      <Row gap="xs">
        <Stack gap="none" grow aria-hidden>
          <Text variant="heading">{times.time}</Text>
          <Text variant="caption" tone="muted">
            {times.total}
          </Text>
        </Stack>
        <IconButton icon="play-back" label={t('replay.back', { step })} onPress={() => seek(atS - stepS)} />
        <Touchable
          label={t(isPlaying ? 'replay.pause' : 'replay.play')}
          onPress={playOrPause}
          style={styles.play}
        >
          <Icon name={isPlaying ? 'pause' : 'play'} tone="onFill" size={26} />
        </Touchable>
        <IconButton
          icon="play-forward"
          label={t('replay.forward', { step })}
          onPress={() => seek(atS + stepS)}
        />
        <Stack grow>
          <Touchable label={t('replay.changeSpeed', { speed })} onPress={nextSpeed} style={styles.speed}>
            <Text variant="strong">{t('replay.speed', { speed })}</Text>
          </Touchable>
        </Stack>
      </Row>
    </>
  );
}

const CENTERED = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = themedStyles((palette) => ({
  play: { ...CENTERED, width: 52, height: 52, borderRadius: RADIUS.pill, backgroundColor: palette.primary },
  speed: {
    ...CENTERED,
    alignSelf: 'flex-end',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS.button,
    backgroundColor: tint(palette.text, 0.08),
  },
}));
