import { lastIndexAtMost } from '../../../utils/numbers';
import { Refusal } from '../../../utils/refusal';
import { decodeText } from '../../formats/text';
import { rootNameOf } from '../../formats/xml';
import type { WorkoutStep } from '../../records/workout';
import { SHORT_EFFORT_S } from '../generator/steps';
import { ENDURANCE_ZONE, stepZone, type RiderPlan } from '../targets';
import { parseErgOrMrc } from './ergMrc';
import { WORKOUT_FILE_LIMITS as LIMITS, type FileStep, type FileWorkout } from './fileWorkout';
import { parseZwo } from './zwo';

/** Shares of FTP that an all-out step is drawn and scored at. */
const ALL_OUT_SHARES = { short: 1.8, long: 1.05 };
const LONGEST_EASY_STEP_S = 1200;

const tidy = (text: string, characters: number): string =>
  [...text.replace(/[\s\p{Cc}]+/gu, ' ').trim()].slice(0, characters).join('').normalize();

function fitted(
  { target, type = 'work', allOut, cadenceRpm }: FileStep,
  durationS: number,
  unit: FileWorkout['unit'],
  ftpW: number,
): WorkoutStep {
  const step: WorkoutStep = { durationS, targetLowW: null, targetHighW: null, type };
  if (cadenceRpm) step.cadenceRpm = Math.round(cadenceRpm);
  if (allOut) {
    return {
      ...step,
      allOut,
      aimW: Math.round(ftpW * ALL_OUT_SHARES[durationS <= SHORT_EFFORT_S ? 'short' : 'long']),
    };
  }
  if (!target) return step;
  const highest = Math.max(target.from, target.to);
  if (highest > LIMITS[unit]) {
    throw new Refusal(`workoutFiles.tooHard.${unit}`, { asked: Math.round(highest), limit: LIMITS[unit] });
  }
  const watts = (figure: number): number =>
    Math.round(unit === 'watts' ? figure : (figure * ftpW) / 100 + 1e-9);
  step.targetLowW = watts(Math.min(target.from, target.to));
  step.targetHighW = watts(highest);
  if (target.isRamp && step.targetLowW < step.targetHighW)
    step.ramp = target.from < target.to ? 'up' : 'down';
  if (unit === 'watts') step.fixedWatts = true;
  return step;
}

/** Where a file does not say: easy riding is warm-up before the hard work, rest within it, cool-down after. */
function inferredTypes(steps: WorkoutStep[], ftpW: number): WorkoutStep['type'][] {
  const zones = steps.map((step) => stepZone(step, ftpW));
  const workZone = Math.min(ENDURANCE_ZONE + 1, Math.max(...zones));
  const isWork = zones.map(
    (zone, index) =>
      zone >= workZone || (zone === ENDURANCE_ZONE && steps[index].durationS > LONGEST_EASY_STEP_S),
  );
  const first = isWork.indexOf(true);
  const last = isWork.lastIndexOf(true);
  return isWork.map((works, index) =>
    works ? 'work' : index < first ? 'warmup' : index > last ? 'cooldown' : 'rest',
  );
}

/** Cues that share a second are lines of one message. */
function attachCues(steps: WorkoutStep[], startsS: number[], cues: FileWorkout['cues']): void {
  for (const cue of cues.filter(({ atS, text }) => atS >= 0 && text !== '').sort((a, b) => a.atS - b.atS)) {
    const index = lastIndexAtMost(startsS, Math.round(cue.atS));
    if (index === steps.length) return;
    const atS = Math.round(cue.atS) - startsS[index];
    const own = (steps[index].cues ??= []);
    const lead = own.at(-1)?.atS === atS ? `${own.pop()?.text} ` : '';
    own.push({ atS, text: tidy(lead + cue.text, LIMITS.cueCharacters) });
  }
}

function stepsFor(file: FileWorkout, ftpW: number): WorkoutStep[] {
  const steps: WorkoutStep[] = [];
  const startsS = [0];
  let exactEndS = 0;
  for (const step of file.steps) {
    // Rounding the ends, not the lengths, keeps fractions of a second from adding up.
    exactEndS += step.durationS;
    if (exactEndS > LIMITS.hours * 3600) throw new Refusal('workoutFiles.tooLong', { limit: LIMITS.hours });
    const durationS = Math.round(exactEndS) - startsS[steps.length];
    if (durationS === 0) continue;
    steps.push(fitted(step, durationS, file.unit, ftpW));
    startsS.push(Math.round(exactEndS));
  }
  if (steps.length === 0) throw new Refusal('workoutFiles.noSteps');
  attachCues(steps, startsS, file.cues);
  const types = inferredTypes(steps, ftpW);
  return steps.map((step, index) => (step.type === 'work' ? { ...step, type: types[index] } : step));
}

/** A ZWO, ERG or MRC file, told apart by its content. A file without a name of its own takes the file's. */
export function readWorkoutFile(bytes: Uint8Array, fileName: string, ftpW: number): RiderPlan {
  const text = decodeText(bytes);
  if (text.trim() === '') throw new Refusal('files.empty');
  const file = rootNameOf(text) === 'workout_file' ? parseZwo(text) : parseErgOrMrc(text, fileName);
  if (!file) throw new Refusal('workoutFiles.notAWorkout');
  const name =
    tidy(file.name, LIMITS.nameCharacters) ||
    tidy(fileName.replace(/(.)\.\w+$/, '$1'), LIMITS.nameCharacters);
  return { name, purpose: 'custom', ftpW, steps: stepsFor(file, ftpW) };
}
