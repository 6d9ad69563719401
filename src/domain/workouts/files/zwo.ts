import { Refusal } from '../../../utils/refusal';
import { decimalIn } from '../../formats/text';
import { childOf, childrenOf, nameOf, parseXml, textOf, type XmlElement } from '../../formats/xml';
import {
  checkCueCount,
  checkStepCount,
  WORKOUT_FILE_LIMITS,
  type FileStep,
  type FileTarget,
  type FileWorkout,
} from './fileWorkout';

/** Percent of FTP for a block that names only its zone. */
const ZONE_PERCENTS = [50, 65, 81, 95, 109, 125];
const CUE_ELEMENTS = ['textevent', 'textnotification'];

/** An element's attributes, whatever their letter case. Its refusals say which block is at fault. */
interface Block {
  text(attribute: string): string | undefined;
  number(attribute: string): number | undefined;
  refuse(problem: 'missing' | 'notANumber' | 'badRepeat' | 'unknownBlock', attribute?: string): never;
}

function blockOf(element: XmlElement, position: number): Block {
  const attributes = new Map(
    Object.entries(element.attributes).map(([name, value]) => [name.toLowerCase(), value]),
  );
  const block: Block = {
    text: (attribute) => attributes.get(attribute.toLowerCase())?.trim() || undefined,
    number(attribute) {
      const text = block.text(attribute);
      if (text === undefined) return undefined;
      const value = decimalIn(text);
      return value >= 0 && value < Infinity ? value : block.refuse('notANumber', attribute);
    },
    refuse(problem, attribute = '') {
      const values = {
        position,
        attribute,
        block: element.tagName.slice(0, 40),
        limit: WORKOUT_FILE_LIMITS.repeats,
      };
      throw new Refusal(`workoutFiles.zwo.${problem}`, values);
    },
  };
  return block;
}

/** `phase` is "On" or "Off" in an interval block. `PowerLow` starts a ramp even when it is the higher figure. */
function targetOf(block: Block, isRamp: boolean, phase = ''): FileTarget {
  const power = block.number(`${phase}Power`);
  const low = block.number(`Power${phase}Low`);
  const high = block.number(`Power${phase}High`);
  if (low !== undefined && high !== undefined && (isRamp || !power)) {
    return { from: 100 * low, to: 100 * high, isRamp };
  }
  const share = power ?? low ?? high;
  const percent =
    share === undefined
      ? ZONE_PERCENTS[(block.number(`${phase && `Power${phase}`}Zone`) ?? 0) - 1]
      : 100 * share;
  return percent === undefined
    ? block.refuse('missing', `${phase}Power`)
    : { from: percent, to: percent, isRamp: false };
}

function cadenceOf(block: Block): number | undefined {
  const low = block.number('CadenceLow');
  return block.number('Cadence') || (low && (low + (block.number('CadenceHigh') || low)) / 2);
}

const lengthOf = (block: Block, attribute = 'Duration'): number =>
  block.number(attribute) ?? block.refuse('missing', attribute);

function intervalSteps(block: Block): FileStep[] {
  const repeats = block.number('Repeat') ?? 1;
  if (!Number.isInteger(repeats) || repeats < 1 || repeats > WORKOUT_FILE_LIMITS.repeats)
    block.refuse('badRepeat');
  const half = (phase: string, cadenceRpm: number | undefined): FileStep[] => {
    const durationS = lengthOf(block, `${phase}Duration`);
    return durationS > 0 ? [{ durationS, cadenceRpm, target: targetOf(block, false, phase) }] : [];
  };
  const pair = [...half('On', cadenceOf(block)), ...half('Off', block.number('CadenceResting'))];
  return new Array<FileStep[]>(repeats).fill(pair).flat();
}

function stepsOf(kind: string, block: Block): FileStep[] {
  const single = (target: FileTarget | null, extras?: Partial<FileStep>): FileStep[] => [
    { durationS: lengthOf(block), cadenceRpm: cadenceOf(block), target, ...extras },
  ];
  switch (kind) {
    case 'warmup':
      return single(targetOf(block, true), { type: kind });
    case 'cooldown': {
      // Editors disagree on which attribute starts a cool-down, but it always falls.
      const { from, to } = targetOf(block, true);
      return single({ from: Math.max(from, to), to: Math.min(from, to), isRamp: true }, { type: kind });
    }
    case 'ramp':
      return single(targetOf(block, true));
    case 'steadystate':
    case 'solidstate':
      return single(targetOf(block, false));
    case 'freeride':
    case 'maxeffort':
      return single(null, { allOut: kind === 'maxeffort' || block.text('ftptest') === '1' });
    case 'intervalst':
      return intervalSteps(block);
    default:
      // Passing over a block that takes time would quietly shorten the workout.
      return ['Duration', 'OnDuration', 'Repeat'].some(block.text) ? block.refuse('unknownBlock') : [];
  }
}

export function parseZwo(text: string): FileWorkout {
  // Authors put a bare "<" or HTML in the description, which is not shown anyway.
  const root = parseXml(text.replace(/<description>[^]*?(<\/description>|$)/i, ''));
  const setting = (name: string): string => textOf(childOf(root, name)).toLowerCase();
  if (/^(run|swim|row)/.test(setting('sporttype'))) throw new Refusal('workoutFiles.otherSport');
  if (setting('durationtype') === 'distance') throw new Refusal('workoutFiles.byDistance');

  const workout: FileWorkout = {
    name: textOf(childOf(root, 'name')),
    unit: 'percentOfFtp',
    steps: [],
    cues: [],
  };
  let startS = 0;
  childrenOf(childOf(root, 'workout')).forEach((element, index) => {
    const steps = stepsOf(nameOf(element), blockOf(element, index + 1));
    checkStepCount(workout.steps.push(...steps));
    for (const child of childrenOf(element).filter((each) => CUE_ELEMENTS.includes(nameOf(each)))) {
      const cue = blockOf(child, index + 1);
      const atS = startS + (decimalIn(cue.text('timeoffset')) || 0);
      checkCueCount(workout.cues.push({ atS, text: cue.text('message') ?? cue.text('text') ?? '' }));
    }
    for (const { durationS } of steps) startS += durationS;
  });
  return workout;
}
