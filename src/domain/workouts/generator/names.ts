import { translate } from '../../../i18n/explain';
import type { Dose } from './shapes';

export function lengthInWords(seconds: number): string {
  return seconds < 60
    ? translate('units.seconds', { value: seconds })
    : translate('units.minutes', { value: seconds / 60 });
}

/** As a coach writes it: "3 × 10 min", "10-8-6 min". */
export function doseInWords(dose: Dose): string {
  const [first] = dose;
  if (dose.some((effortS) => effortS !== first)) {
    return translate('units.minutes', { value: dose.map((effortS) => effortS / 60).join('-') });
  }
  return dose.length > 1 ? `${dose.length} × ${lengthInWords(first)}` : lengthInWords(first);
}
