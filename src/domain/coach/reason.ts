import type { reasons } from '../../i18n/en/coach';
import type { PowerBand } from '../records/rider';

/** Why a day is what it is: a sentence, and the inputs that it names. */
export interface Reason {
  key: Exclude<keyof typeof reasons, `${string}_one`>;
  form?: number;
  count?: number;
  percent?: number;
  seconds?: number;
  doneTss?: number;
  targetTss?: number;
  band?: PowerBand;
  event?: string;
}
