import { indexCourse, type CourseIndex } from '../../domain/following/courseIndex';
import {
  courseProgressSchema,
  followCourse,
  startFollowing,
  type CourseProgress,
  type Follower,
} from '../../domain/following/follower';
import { sampleAt } from '../../domain/samples';
import type { Cue, Feedback } from '../../ports/system';
import type { Unsubscribe } from '../../utils/emitter';
import type { RecordingService, RideSnapshot } from '../recording/recordingTypes';
import type { RouteService } from '../routes/routeService';

const CHECKPOINT_KEY = 'courseProgress.v1';

export type CourseNews = 'left' | 'rejoined' | 'finished';
const CUES: Record<CourseNews, Cue> = { left: 'alert', rejoined: 'resume', finished: 'step' };

interface GuidanceParts {
  recording: RecordingService;
  routes: RouteService;
  feedback: Feedback;
  publish(progress: CourseProgress | null): void;
  announce(news: CourseNews): void;
  report(error: unknown): void;
}

interface GuidedRide {
  rideId: string;
  /** Null while the route loads, or if it has been deleted. */
  index: CourseIndex | null;
  follower: Follower;
  nextRow: number;
}

function newsBetween(before: CourseProgress['status'], after: CourseProgress['status']): CourseNews | null {
  if (after === before) return null;
  if (after === 'off') return 'left';
  if (after === 'finished') return 'finished';
  return before === 'off' ? 'rejoined' : null;
}

/** Follows an outdoor ride's route from its recorded track, so alerts sound with the screen locked. */
export function guideAlongCourse(parts: GuidanceParts): Unsubscribe {
  const { recording, routes, feedback, publish, announce, report } = parts;
  let guided: GuidedRide | null = null;

  function catchUp(): void {
    if (!guided?.index) return;
    const samples = recording.samples();
    const statusBefore = guided.follower.status;
    for (; guided.nextRow < samples.length; guided.nextRow++) {
      const { lat, lon, timeS, trackBreak } = sampleAt(samples, guided.nextRow);
      if (lat !== null && lon !== null)
        guided.follower = followCourse(guided.follower, guided.index, { lat, lon, timeS, trackBreak });
    }
    const { status, progressM } = guided.follower;
    recording.keep(CHECKPOINT_KEY, { status, progressM });
    publish({ status, progressM });
    // A detour that began and ended within one batch of late fixes is no longer news.
    const news = newsBetween(statusBefore, status);
    if (!news) return;
    feedback.cue(CUES[news]);
    announce(news);
  }

  async function begin({ setup, sampleCount }: RideSnapshot, routeId: string): Promise<void> {
    const saved = courseProgressSchema.safeParse(recording.kept(CHECKPOINT_KEY)).data;
    const ride: GuidedRide = {
      rideId: setup.id,
      index: null,
      follower: startFollowing(saved),
      nextRow: saved ? sampleCount : 0,
    };
    guided = ride;
    const course = await routes.course(routeId);
    ride.index = course && indexCourse(course.points);
    catchUp();
  }

  function onSnapshot(ride: RideSnapshot | null): void {
    if (!ride?.outdoor || !ride.setup.routeId) {
      if (guided) publish(null);
      guided = null;
    } else if (guided?.rideId !== ride.setup.id) {
      begin(ride, ride.setup.routeId).catch(report);
    } else if (guided.nextRow < ride.sampleCount) {
      catchUp();
    }
  }

  onSnapshot(recording.snapshot());
  return recording.onSnapshot(onSnapshot);
}
