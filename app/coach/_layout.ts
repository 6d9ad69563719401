import type { CoachParams } from '../../src/types/navigation/coach';
import type { ScreenGroup } from '../screenGroup';
import AvailabilityScreen from './availability';
import EventEditorScreen from './event-editor';
import EventsScreen from './events';
import RehearsalScreen from './rehearsal';

export const COACH_SCREENS: ScreenGroup<CoachParams> = {
  Events: { component: EventsScreen, path: 'events', title: 'coach.eventsTitle' },
  EventEditor: { component: EventEditorScreen, path: 'events/edit', title: 'coach.eventTitle' },
  Rehearsal: { component: RehearsalScreen, path: 'rehearsal/:routeId', title: 'coach.rehearsalTitle' },
  Availability: {
    component: AvailabilityScreen,
    path: 'settings/training-time',
    title: 'coach.availabilityTitle',
  },
};
