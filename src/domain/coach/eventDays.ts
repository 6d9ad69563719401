import type { SeasonEvent } from '../records/season';
import { dayOf, type Day } from './days';

export const TAPER_DAYS = 10;

export interface DatedEvent {
  event: SeasonEvent;
  first: Day;
  last: Day;
}

export const lengthOf = ({ first, last }: DatedEvent): number => last - first + 1;
export const isRace = ({ event }: DatedEvent): boolean => event.kind === 'race';
export const isGoalRace = (dated: DatedEvent): boolean => isRace(dated) && dated.event.priority === 'A';
const covers = ({ first, last }: DatedEvent, day: Day): boolean => first <= day && day <= last;

/** In an order that does not depend on how they were stored: by priority, then by date. */
export function datedEvents(events: readonly SeasonEvent[]): DatedEvent[] {
  return events
    .map((event) => {
      const first = dayOf(event.startDate);
      // Two devices can each move one end of an event, and so cross them.
      return { event, first, last: Math.max(first, dayOf(event.endDate)) };
    })
    .sort(
      (a, b) =>
        a.event.priority.charCodeAt(0) - b.event.priority.charCodeAt(0) ||
        a.first - b.first ||
        (a.event.id < b.event.id ? -1 : 1),
    );
}

export function raceOn(events: readonly DatedEvent[], day: Day): DatedEvent | undefined {
  return events.find((each) => isRace(each) && covers(each, day));
}

/** Where trips overlap the longest counts, which keeps each of them under its cap. */
export function tripOn(events: readonly DatedEvent[], day: Day): DatedEvent | undefined {
  let longest: DatedEvent | undefined;
  for (const each of events) {
    if (!isRace(each) && covers(each, day) && (!longest || lengthOf(each) > lengthOf(longest)))
      longest = each;
  }
  return longest;
}

/** The nearest A race whose taper holds this day. */
export function taperOn(events: readonly DatedEvent[], day: Day): DatedEvent | undefined {
  return events.find((each) => isGoalRace(each) && day < each.first && day >= each.first - TAPER_DAYS);
}

/** A race too close for hard work: within two days, or three for an A race. */
export function raceNear(events: readonly DatedEvent[], day: Day): DatedEvent | undefined {
  return events.find(
    (each) => isRace(each) && each.first > day && each.first <= day + (isGoalRace(each) ? 3 : 2),
  );
}

/** An A race that ended within the `days` before this day. */
export function goalRaceBefore(
  events: readonly DatedEvent[],
  day: Day,
  days: number,
): DatedEvent | undefined {
  return events.findLast((each) => isGoalRace(each) && day > each.last && day <= each.last + days);
}

export interface TaperClash {
  trip: SeasonEvent;
  race: SeasonEvent;
}

/** The trips still to come that a taper will shrink. */
export function taperClashes(events: readonly DatedEvent[], today: Day): TaperClash[] {
  return events.flatMap((trip) => {
    if (isRace(trip) || trip.last < today) return [];
    const race = events.find(
      (each) =>
        isGoalRace(each) && Math.max(today, trip.first) < each.first && trip.last >= each.first - TAPER_DAYS,
    );
    return race ? [{ trip: trip.event, race: race.event }] : [];
  });
}
