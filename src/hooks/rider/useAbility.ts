import { FITNESS_TABLES, type Ability } from '../../services/rider/fitnessService';
import { useStored, type Stored } from '../useStored';
import { useToday } from '../useToday';

export function useAbility(): Stored<Ability> {
  const today = useToday();
  return useStored({
    key: ['ability', today],
    tables: FITNESS_TABLES,
    read: ({ fitness }) => fitness.ability(today),
    keepPrevious: true,
  });
}

export function useIsEnrolled(): Stored<boolean> {
  return useStored({
    key: ['enrolled'],
    tables: ['rider'],
    read: async ({ rider }) => (await rider.find()) !== null,
  });
}
