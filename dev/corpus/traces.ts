import { join } from 'node:path';
import { isUsable } from '../../src/domain/track/fix';
import { readFixes, replayTrace } from '../recording/traceFile';
import { checkEntries, faultsIn, type CorpusCheck, type Expectation } from './expectations';

const REFERENCE_TOLERANCE = 0.02;

type CrossChecked = Expectation & { cross_checks?: { reference_route?: number } };

export const check: CorpusCheck = (folder) =>
  checkEntries(folder, async (path, entry) => {
    const fixes = readFixes(path);
    const { pressure_file: pressureFile } = entry.info;
    const pressurePath = typeof pressureFile === 'string' ? join(folder, pressureFile) : undefined;
    const { view, samples } = replayTrace(fixes, { pressurePath, autoPause: false });
    const faults = faultsIn(
      {
        fix_count: fixes.length,
        dropped_fix_count: fixes.filter((fix) => !isUsable(fix)).length,
        duration_s: samples.length,
        gap_count: samples.filter(({ trackBreak }) => trackBreak).length,
        distance_bridging_gaps_m: view.distanceM,
      },
      entry,
    );

    const referenceM = (entry.expect.distance_bridging_gaps_m as CrossChecked).cross_checks?.reference_route;
    if (!referenceM || !entry.file.includes('bike')) return faults;
    const recordedM = {
      off: view.distanceM,
      on: replayTrace(fixes, { pressurePath, autoPause: true }).view.distanceM,
    };
    return faults.concat(
      Object.entries(recordedM)
        .filter(([, distanceM]) => Math.abs(distanceM / referenceM - 1) > REFERENCE_TOLERANCE)
        .map(
          ([setting, distanceM]) =>
            `with auto-pause ${setting}, ${distanceM} m is over 2% from ${referenceM} m`,
        ),
    );
  });
