import { createStore, type StoreApi } from 'zustand/vanilla';
import type { CourseProgress } from '../domain/following/follower';
import { i18n } from '../i18n';
import { guideAlongCourse, type CourseNews } from '../services/ride/courseGuidance';
import { steerTrainer } from '../services/ride/trainerSteering';
import type { BluetoothParts } from './bluetooth';
import type { Core } from './core';
import type { RecordingParts } from './recording';
import type { RoutesParts } from './routes';
import type { WorkoutsParts } from './workouts';

export interface RideParts {
  /** Null unless an outdoor ride follows a route. */
  courseProgress: StoreApi<{ progress: CourseProgress | null }>;
  endPrompt: StoreApi<{ isOpen: boolean }>;
}

export function wireRide(
  app: Core & RoutesParts & BluetoothParts & RecordingParts & WorkoutsParts,
): RideParts {
  const { recording, routes, report, notify, onStop, ports } = app;
  const courseProgress = createStore<{ progress: CourseProgress | null }>(() => ({ progress: null }));
  const announce = (news: CourseNews): void =>
    notify({ kind: news === 'left' ? 'warning' : 'success', title: i18n.t(`ride.course.${news}`) });

  onStop(steerTrainer(app));
  onStop(
    guideAlongCourse({
      recording,
      routes,
      report,
      announce,
      feedback: ports.feedback,
      publish: (progress) => courseProgress.setState({ progress }),
    }),
  );
  return {
    courseProgress: app.shownCopyOf(courseProgress),
    endPrompt: createStore(() => ({ isOpen: false as boolean })),
  };
}
