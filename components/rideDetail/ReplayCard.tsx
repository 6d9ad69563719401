import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasReadings } from '../../src/domain/activity/stretches';
import { markerAt } from '../../src/domain/history/replay';
import { tracesOf } from '../../src/domain/history/traces';
import type { Samples } from '../../src/domain/samples';
import { useReplay, useReplayRow } from '../../src/hooks/history/useReplay';
import { useLayout } from '../../src/hooks/useLayout';
import type { ReplayStore } from '../../src/store/replayStore';
import { CourseMap } from '../map/CourseMap';
import { Card, Chip, Stack } from '../ui';
import { ReplayControls } from './ReplayControls';
import { TraceChart } from './TraceChart';

function ReplayMap({
  samples,
  replay,
  follow,
}: {
  samples: Samples;
  replay: ReplayStore;
  follow: boolean;
}): ReactNode {
  const row = useReplayRow(replay);
  return (
    <View style={{ height: useLayout().isWide ? 320 : 260 }}>
      <CourseMap track={samples} marker={markerAt(samples, row)} follow={follow} />
    </View>
  );
}

/** The map, the scrubber and every chart, on one cursor. */
export function ReplayCard({ samples }: { samples: Samples }): ReactNode {
  const { t } = useTranslation();
  const replay = useReplay(samples.length);
  const [follow, setFollow] = useState(false);
  const traces = useMemo(() => tracesOf(samples), [samples]);
  const hasTrack = useMemo(() => hasReadings(samples, 'lat'), [samples]);
  if (samples.length < 2 || (!hasTrack && traces.length === 0)) return null;
  return (
    <Card
      icon="play-circle"
      tone="route"
      title={t('replay.title')}
      accessory={
        hasTrack && (
          <Chip
            role="checkbox"
            icon="navigate"
            title={t('replay.follow')}
            selected={follow}
            onPress={() => setFollow(!follow)}
          />
        )
      }
    >
      <Stack gap="none">
        {hasTrack && <ReplayMap samples={samples} replay={replay} follow={follow} />}
        <ReplayControls replay={replay} />
      </Stack>
      {traces.map((trace, index) => (
        <TraceChart
          key={trace.channel}
          trace={trace}
          samples={samples}
          replay={replay}
          hasTimeAxis={index === traces.length - 1}
        />
      ))}
    </Card>
  );
}
