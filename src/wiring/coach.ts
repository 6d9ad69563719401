import type { StoreApi } from 'zustand/vanilla';
import type { DayNotes } from '../domain/coach/records';
import { createCoachService, type CoachService } from '../services/coach/coachService';
import { createEventService, type EventService } from '../services/coach/eventService';
import { dayNotesSchema } from '../store/dayNotesStore';
import type { Core } from './core';
import type { RiderParts } from './rider';
import type { SyncParts } from './sync';

export interface CoachParts {
  coach: CoachService;
  events: EventService;
  dayNotes: StoreApi<DayNotes>;
}

export async function wireCoach(app: Core & RiderParts & SyncParts): Promise<CoachParts> {
  const { db, fitness, today } = app;
  const dayNotes = await app.persistedStore('dayNotes', dayNotesSchema);
  return {
    dayNotes,
    coach: createCoachService({ db, fitness, today, notes: dayNotes, isCatchingUp: app.sync.isCatchingUp }),
    events: createEventService({ db, random: app.ports.random }),
  };
}
