import { Refusal } from '../../../utils/refusal';
import { decimalIn } from '../../formats/text';
import { checkCueCount, checkStepCount, type FileStep, type FileWorkout } from './fileWorkout';

interface Line {
  number: number;
  text: string;
}

/** The lines below each `[NAME]`, without blanks and comments. */
function sectionsOf(text: string): Map<string, Line[]> {
  let lines: Line[] = [];
  const sections = new Map([['COURSE HEADER', lines]]);
  text.split(/\r\n?|\n/).forEach((raw, index) => {
    const line = raw.trim();
    if (line.startsWith('[') && line.includes(']')) {
      const name = line.slice(1, line.indexOf(']')).trim().split(/\s+/).join(' ').toUpperCase();
      sections.set(name, (lines = sections.get(name) ?? []));
    } else if (line !== '' && !line.startsWith(';')) {
      lines.push({ number: index + 1, text: line });
    }
  });
  return sections;
}

/** The header's column line decides. Without one, the extension does. */
function unitOf(header: Line[], fileName: string): FileWorkout['unit'] {
  const has = (pattern: RegExp): boolean => header.some(({ text }) => pattern.test(text));
  if (has(/^MINUTES\s+WATTS/i)) return 'watts';
  if (has(/^MINUTES\s+(PERCENT|FTP|%)/i)) return 'percentOfFtp';
  if (has(/^DISTANCE\s+GRADE/i)) throw new Refusal('workoutFiles.byDistance');
  const extension = /\.(erg|mrc)$/i.exec(fileName)?.[1].toLowerCase();
  if (!extension || has(/^[^=]*$/)) throw new Refusal('workoutFiles.erg.noUnit');
  return extension === 'erg' ? 'watts' : 'percentOfFtp';
}

/** The points are the corners of a line, so each two with time between them make a step. */
function stepsOf(data: Line[]): FileStep[] {
  const steps: FileStep[] = [];
  let previous: { atS: number; power: number } | undefined;
  for (const { number: line, text } of data) {
    const [minutes, figure = ''] = text.split(/[\s;]+/, 2);
    if (figure.toUpperCase() === 'LAP') continue;
    const point = { atS: 60 * decimalIn(minutes), power: decimalIn(figure) };
    if (!(point.atS >= 0 && point.power >= 0)) throw new Refusal('workoutFiles.erg.badLine', { line });
    if (/^[12][.,]\d{3}$/.test(figure)) throw new Refusal('workoutFiles.erg.ambiguous', { line, figure });
    if (previous && point.atS < previous.atS) throw new Refusal('workoutFiles.erg.backwards', { line });
    if (previous && point.atS > previous.atS) {
      const target = { from: previous.power, to: point.power, isRamp: true };
      checkStepCount(steps.push({ durationS: point.atS - previous.atS, target }));
    }
    previous = point;
  }
  return steps;
}

/** Each line is the second, the words and, optionally, how long they show. */
function cuesOf(lines: Line[]): FileWorkout['cues'] {
  checkCueCount(lines.length);
  return lines.map(({ text }) => {
    const [second, ...words] = text.split(/\s+/);
    if (words.length > 1 && decimalIn(words.at(-1)) >= 0) words.pop();
    return { atS: decimalIn(second), text: words.join(' ') };
  });
}

/** Null if the text is neither format. They differ only in their unit. */
export function parseErgOrMrc(text: string, fileName: string): FileWorkout | null {
  if (!/\[ ?COURSE\s+(HEADER|DATA) ?\]/i.test(text)) return null;
  const sections = sectionsOf(text);
  const section = (name: string): Line[] => sections.get(`COURSE ${name}`) ?? [];
  if (!sections.has('COURSE DATA')) throw new Refusal('workoutFiles.noSteps');
  if (!sections.has('END COURSE DATA') && !sections.has('COURSE TEXT'))
    throw new Refusal('workoutFiles.erg.cutOff');
  return {
    name: '',
    unit: unitOf(section('HEADER'), fileName),
    steps: stepsOf(section('DATA')),
    cues: cuesOf(section('TEXT')),
  };
}
