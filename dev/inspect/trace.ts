import { tallySamples } from '../../src/domain/metrics/tally';
import { samplesFrom } from '../../src/domain/samples';
import { readFixes, replayTrace } from '../recording/traceFile';
import type { Inspector } from './inspector';

export const inspect: Inspector = async (path, options) => {
  const { view, samples, cues } = replayTrace(readFixes(path), options);
  return {
    duration_s: samples.length,
    distance_m: view.distanceM,
    gain_m: view.gainM,
    max_speed_ms: tallySamples(samplesFrom(samples)).maxSpeedMs,
    pause_count: cues.filter((cue) => cue === 'pause').length,
    gap_count: samples.filter(({ trackBreak }) => trackBreak).length,
  };
};
