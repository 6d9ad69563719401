import type { Database } from '../../db/database';
import { eventRepository } from '../../db/repositories/seasonRepository';
import { faultInDates, MAX_EVENT_DAYS, type EventDates, type SeasonEvent } from '../../domain/records/season';
import type { Random } from '../../ports/system';
import { Refusal } from '../../utils/refusal';

export type EventFields = Omit<SeasonEvent, 'id'>;

/** An event loses its course when that route is deleted. */
export const EVENT_TABLES = ['events', 'routes'] as const;

export interface EventService {
  /** In date order. */
  list(): Promise<SeasonEvent[]>;
  get(id: string): Promise<SeasonEvent | null>;
  add(fields: EventFields): Promise<SeasonEvent>;
  edit(id: string, changes: Partial<EventFields>): Promise<void>;
  remove(id: string): Promise<void>;
}

function checkDates(dates: EventDates): void {
  const fault = faultInDates(dates);
  if (fault) throw new Refusal(`events.${fault}`, { max: MAX_EVENT_DAYS });
}

export function createEventService({ db, random }: { db: Database; random: Random }): EventService {
  return {
    list: () => eventRepository.list(db),
    get: (id) => eventRepository.get(db, id),
    remove: (id) => db.write((tx) => eventRepository.remove(tx, id)),

    async add(fields) {
      checkDates(fields);
      const event = { ...fields, id: random.uuid() };
      await db.write((tx) => eventRepository.insert(tx, event));
      return event;
    },

    edit: (id, changes) =>
      db.write(async (tx) => {
        const before = await eventRepository.get(tx, id);
        if (before) checkDates({ ...before, ...changes });
        await eventRepository.update(tx, id, changes);
      }),
  };
}
