import { useIsFocused } from '@react-navigation/native';
import { useStore } from 'zustand';
import type { Briefing } from '../../domain/coach/briefing';
import type { Outlook } from '../../domain/coach/outlook';
import { COACH_TABLES, type CoachService } from '../../services/coach/coachService';
import type { LocalDate } from '../../utils/localDate';
import { useApp } from '../useApp';
import { useStored, type Stored } from '../useStored';
import { useToday } from '../useToday';

function useCoachRead<Data>(
  name: string,
  read: (coach: CoachService, date: LocalDate) => Promise<Data>,
): Stored<Data> {
  const today = useToday();
  return useStored({
    key: [name, today, useStore(useApp().dayNotes)],
    tables: COACH_TABLES,
    read: ({ coach }) => read(coach, today),
    keepPrevious: true,
    // A covered tab would otherwise plan again for each batch of an import.
    enabled: useIsFocused(),
  });
}

export const useBriefing = (): Stored<Briefing> =>
  useCoachRead('briefing', (coach, date) => coach.briefing(date));

export const useOutlook = (): Stored<Outlook> =>
  useCoachRead('outlook', (coach, date) => coach.outlook(date));
