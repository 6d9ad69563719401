import { utc } from '@date-fns/utc';
import { format as formatDate } from 'date-fns';
import { dateOf } from '../domain/coach/days';
import type { Reason } from '../domain/coach/reason';
import type { Session } from '../domain/coach/session';
import { i18n } from '.';
import { translate } from './explain';
import type { Formatter } from './formatter';

export function reasonInWords(
  { key, form, seconds, doneTss, band, ...plain }: Reason,
  format: Formatter,
): string {
  return translate(`reasons.${key}`, {
    ...plain,
    // A Form of −30.2 must not read "−30, below −30".
    form: format.number(form, form !== undefined && Math.round(form) % 10 === 0 ? 1 : 0),
    duration: format.duration(seconds ?? 0),
    doneTss: format.number(doneTss),
    band: band ? i18n.t(`bands.${band}`) : '',
  });
}

/** 0 is Monday. */
export function weekdayName(weekday: number, length: 'long' | 'short'): string {
  return formatDate(dateOf(weekday), i18n.t(`coach.weekdays.${length}`), { in: utc });
}

export function lengthAndLoad(durationS: number, tss: number, format: Formatter): string {
  return `${format.duration(durationS)} · ${i18n.t('coach.tss', { tss: format.number(tss) })}`;
}

export function sessionTitle({ kind, workout, event, isLong }: Session): string {
  if (workout) return isLong ? i18n.t('today.longRide') : workout.name;
  return event?.name ?? i18n.t(kind === 'recovery' ? 'today.recoveryDay' : 'today.restDay');
}
