import { utc } from '@date-fns/utc';
import { format } from 'date-fns';
import type { LocalDate } from '../utils/localDate';
import { UNITS, type Quantity, type UnitSystem } from '../utils/units';
import { i18n } from '.';

/** A number and its unit, apart for a tile and joined for a sentence. */
export interface Measure {
  value: string;
  unit: string;
  text: string;
}

type Reading = number | null | undefined;
type DateStyle = 'full' | 'weekday' | 'day' | 'month' | 'shortMonth';

export interface Formatter {
  units: UnitSystem;
  /** A stored value (m, m/s, kg) in the rider's unit, for chart axes and inputs. */
  convert(quantity: Quantity, stored: number): number;
  distance(metres: Reading, decimals?: number): Measure;
  height(metres: Reading): Measure;
  speed(metresPerSecond: Reading): Measure;
  weight(kilograms: Reading): Measure;
  power(watts: Reading): Measure;
  powerPerKg(wattsPerKg: Reading): Measure;
  energy(kilojoules: Reading, decimals?: number): Measure;
  heartRate(bpm: Reading): Measure;
  cadence(rpm: Reading): Measure;
  percent(percent: Reading, decimals?: number): Measure;
  /** A dash where there is no value. */
  number(value: Reading, decimals?: number): string;
  /** As on a stopwatch: 4:05, 1:04:05. */
  stopwatch(seconds: number): string;
  /** In words: 45 s, 1 min 30 s, 45 min, 1 h 30 min. */
  duration(seconds: number): string;
  date(date: LocalDate, style?: DateStyle): string;
  /** The time of day in the zone where it happened. */
  timeOfDay(epochMs: number, utcOffsetMin: number): string;
}

const NO_VALUE = '–';
const numberFormats: Intl.NumberFormat[] = [];

function number(value: Reading, decimals = 0): string {
  if (value === null || value === undefined || !Number.isFinite(value)) return NO_VALUE;
  numberFormats[decimals] ??= new Intl.NumberFormat(i18n.language, {
    minimumFractionDigits: decimals,
    maximumFractionDigits: decimals,
  });
  const roundsToZero = Math.abs(value) < 0.5 / 10 ** decimals;
  return numberFormats[decimals].format(roundsToZero ? 0 : value).replace('-', '−');
}

function measure(reading: Reading, decimals: number, unit: string, space = '\u00a0'): Measure {
  const value = number(reading, decimals);
  return { value, unit, text: value === NO_VALUE ? value : value + space + unit };
}

function stopwatch(totalSeconds: number): string {
  const whole = Math.max(0, Math.floor(totalSeconds));
  const twoDigits = (part: number): string => String(part % 60).padStart(2, '0');
  const minutes = Math.floor(whole / 60);
  return `${minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${twoDigits(minutes)}`}:${twoDigits(whole)}`;
}

function duration(totalSeconds: number): string {
  const whole = totalSeconds < 600 ? Math.round(totalSeconds) : Math.round(totalSeconds / 60) * 60;
  const parts = [
    ['units.hours', Math.floor(whole / 3600)],
    ['units.minutes', Math.floor(whole / 60) % 60],
    ['units.seconds', whole % 60],
  ] as const;
  const words = parts.filter(([, value]) => value > 0).map(([key, value]) => i18n.t(key, { value }));
  return words.join(' ') || i18n.t('units.minutes', { value: 0 });
}

export function createFormatter(units: UnitSystem): Formatter {
  const convert = (quantity: Quantity, stored: number): number => stored / UNITS[units][quantity].size;
  const converted = (quantity: Quantity, stored: Reading, decimals: number): Measure =>
    measure(convert(quantity, stored ?? NaN), decimals, i18n.t(`units.${UNITS[units][quantity].name}`));
  return {
    units,
    convert,
    number,
    stopwatch,
    duration,
    distance: (metres, decimals = 1) => converted('distance', metres, decimals),
    height: (metres) => converted('height', metres, 0),
    speed: (metresPerSecond) => converted('speed', metresPerSecond, 1),
    weight: (kilograms) => converted('weight', kilograms, 1),
    power: (watts) => measure(watts, 0, i18n.t('units.watts')),
    powerPerKg: (wattsPerKg) => measure(wattsPerKg, 2, i18n.t('units.wattsPerKg')),
    energy: (kilojoules, decimals = 0) => measure(kilojoules, decimals, i18n.t('units.kilojoules')),
    heartRate: (bpm) => measure(bpm, 0, i18n.t('units.bpm')),
    cadence: (rpm) => measure(rpm, 0, i18n.t('units.rpm')),
    percent: (percent, decimals = 0) => measure(percent, decimals, '%', ''),
    date: (date, style = 'full') => format(date, i18n.t(`dates.${style}`), { in: utc }),
    timeOfDay: (epochMs, utcOffsetMin) =>
      format(epochMs + utcOffsetMin * 60_000, i18n.t('dates.time'), { in: utc }),
  };
}
