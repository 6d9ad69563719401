import type { CoachParams } from '../../src/types/navigation/coach';
import type { ScreenGroup } from '../screenGroup';
import AvailabilityScreen from './availability';
import EventsScreen from './events';
import RehearsalScreen from './rehearsal';

export const COACH_SCREENS: ScreenGroup<CoachParams> = {
  Events: { component: EventsScreen, path: 'events', title: 'coach.eventsTitle' },
  Rehearsal: { component: RehearsalScreen, path: 'rehearsal/:routeId', title: 'coach.rehearsalTitle' },
  Availability: {
    component: AvailabilityScreen,
    path: 'settings/training-time',
    title: 'coach.availabilityTitle',
  },
};
