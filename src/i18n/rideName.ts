import type { RideFacts } from '../domain/records/ride';
import { i18n } from '.';

/** What a ride is called if the rider types nothing. */
export function defaultNameOf({ name, startAt, utcOffsetMin }: RideFacts): string {
  const hour = new Date(startAt + utcOffsetMin * 60_000).getUTCHours();
  const timeOfDay =
    hour < 4 || hour >= 22 ? 'night' : hour < 12 ? 'morning' : hour < 17 ? 'afternoon' : 'evening';
  return name || i18n.t(`rideSummary.names.${timeOfDay}`);
}
