import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { Briefing } from '../../domain/coach/briefing';
import type { Session } from '../../domain/coach/session';
import type { Ride } from '../../domain/records/ride';
import type { PowerBand } from '../../domain/records/rider';
import type { Block } from '../../domain/records/season';
import type { WorkoutPlan } from '../../domain/records/workout';
import type { CoachService } from '../../services/coach/coachService';
import { useAction, type Action } from '../useAction';
import { useApp } from '../useApp';
import { useStored, type Stored } from '../useStored';
import { useBriefing } from './useCoach';

/** Today's briefing. A block becomes a stored record once the rider has seen it here. */
export function useTodayScreen(): Stored<Briefing> {
  const { coach, report, syncStatus } = useApp();
  const isCatchingUp = useStore(syncStatus, (status) => status.isCatchingUp);
  const stored = useBriefing();
  const changedBlocks = stored.data?.changedBlocks;
  useEffect(() => {
    if (changedBlocks?.length && !isCatchingUp) coach.keepBlocks().catch(report);
  }, [changedBlocks, isCatchingUp, coach, report]);
  return stored;
}

interface SessionActions extends Pick<CoachService, 'swapTo' | 'setMinutes' | 'setUnwell'> {
  /** Opens ride setup, with the session's workout and course if it has them. */
  start(kind: Ride['kind'], session?: Session): void;
  showSteps(workout: WorkoutPlan): void;
}

export function useSessionActions(): SessionActions {
  const { coach, workouts } = useApp();
  const navigation = useNavigation();
  return {
    swapTo: coach.swapTo,
    setMinutes: coach.setMinutes,
    setUnwell: coach.setUnwell,
    showSteps: (workout) => navigation.navigate('WorkoutDetail', { workoutId: workouts.stage(workout) }),
    start(kind, session) {
      const routeId = session?.event?.gpxRouteId;
      navigation.navigate(kind === 'indoor' ? 'IndoorSetup' : 'OutdoorSetup', {
        ...(session?.workout && { workoutId: workouts.stage(session.workout) }),
        ...(routeId && { routeId }),
      });
    },
  };
}

export function useTrainingAims(): { setFocus: Action<[PowerBand]>; startBlock: Action<[PowerBand]> } {
  const { coach, rider } = useApp();
  return { setFocus: useAction((focus) => rider.edit({ focus })), startBlock: useAction(coach.startBlock) };
}

export function useBestOfBlock(block: Block): Stored<number | null> {
  return useStored({
    key: ['bestOfBlock', block],
    tables: ['rides'],
    read: ({ coach }) => coach.bestOfBlock(block),
  });
}
