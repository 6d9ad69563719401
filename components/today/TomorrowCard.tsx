import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Briefing } from '../../src/domain/coach/briefing';
import { useFormat } from '../../src/hooks/usePreferences';
import { lengthAndLoad, sessionTitle } from '../../src/i18n/coachWords';
import { Card } from '../ui';
import { WorkoutProfile } from '../workouts/WorkoutProfile';
import { signedForm } from './LoadTiles';
import { lookOf } from './sessionLook';

export function TomorrowCard({ briefing: { tomorrow, rider } }: { briefing: Briefing }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { session, load } = tomorrow;
  const { workout, durationS, tss } = session;
  const details = [
    workout && lengthAndLoad(durationS, tss, format),
    t('today.likelyForm', { form: signedForm(load, format) }),
  ];
  return (
    <Card
      {...lookOf(session)}
      title={t('today.tomorrow', { title: sessionTitle(session) })}
      subtitle={details.filter(Boolean).join(' · ')}
    >
      {workout && <WorkoutProfile plan={workout} ftpW={rider.ftpW} height={48} />}
    </Card>
  );
}
