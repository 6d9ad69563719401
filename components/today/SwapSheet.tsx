import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Briefing } from '../../src/domain/coach/briefing';
import { useSessionActions } from '../../src/hooks/coach/useTodayScreen';
import { useFormat } from '../../src/hooks/usePreferences';
import { lengthAndLoad, sessionTitle } from '../../src/i18n/coachWords';
import { Card, Pill, Sheet } from '../ui';
import { WorkoutProfile } from '../workouts/WorkoutProfile';
import { lookOf } from './sessionLook';

export function SwapSheet({ briefing, onClose }: { briefing: Briefing; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { swapTo } = useSessionActions();
  return (
    <Sheet title={t('today.swapTitle')} onClose={onClose}>
      {briefing.swaps.map(({ key, session }) => (
        <Card
          key={key}
          {...lookOf(session)}
          title={sessionTitle(session)}
          subtitle={
            session.workout ? lengthAndLoad(session.durationS, session.tss, format) : t('today.offTheBike')
          }
          accessory={key === briefing.swappedFor && <Pill title={t('today.chosen')} />}
          onPress={() => {
            swapTo(key);
            onClose();
          }}
        >
          {session.workout && (
            <WorkoutProfile plan={session.workout} ftpW={briefing.rider.ftpW} height={44} />
          )}
        </Card>
      ))}
    </Sheet>
  );
}
