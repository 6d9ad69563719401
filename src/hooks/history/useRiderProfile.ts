import { useNavigation } from '@react-navigation/native';
import type { Bests } from '../../domain/metrics/bests';
import { generateWorkout } from '../../domain/workouts';
import type { RiddenBike } from '../../services/rider/bikeService';
import type { Ability, DailyLoad } from '../../services/rider/fitnessService';
import { useAbility } from '../rider/useAbility';
import { useRiddenBikes } from '../rider/useBikes';
import { useAction, type Action } from '../useAction';
import { useApp } from '../useApp';
import { useStored, type Stored } from '../useStored';
import { useToday } from '../useToday';

interface RiderProfile {
  ability: Stored<Ability>;
  allTime: Stored<Bests>;
  load: Stored<DailyLoad | null>;
  bikes: Stored<RiddenBike[]>;
  acceptFtp: Action<[number]>;
  /** Sets up a ride with all-out efforts of those lengths. */
  startTest: Action<[number[]]>;
}

export function useRiderProfile(): RiderProfile {
  const { fitness, rider, workouts } = useApp();
  const navigation = useNavigation();
  const today = useToday();
  return {
    ability: useAbility(),
    allTime: useStored({ key: ['allTimeBests'], tables: ['rides'], read: () => fitness.allTimeBests() }),
    load: useStored({
      key: ['profileLoad', today],
      tables: ['rides'],
      keepPrevious: true,
      read: () => fitness.dailyLoad(today),
    }),
    bikes: useRiddenBikes(),
    acceptFtp: useAction((ftpW) => rider.setFtp(ftpW, 'estimate')),
    startTest: useAction(async (effortsS) => {
      const test = generateWorkout({ purpose: 'effort_test', effortsS }, await workouts.rider());
      navigation.navigate('IndoorSetup', { workoutId: workouts.stage(test) });
    }),
  };
}
