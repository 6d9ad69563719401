import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Briefing } from '../../src/domain/coach/briefing';
import { useSessionActions } from '../../src/hooks/coach/useTodayScreen';
import { useDevice } from '../../src/hooks/useDevice';
import { useFormat } from '../../src/hooks/usePreferences';
import { sessionTitle } from '../../src/i18n/coachWords';
import { Button, Card, Columns, TermButton, Text } from '../ui';
import { WorkoutProfile } from '../workouts/WorkoutProfile';
import { lookOf } from './sessionLook';
import { StartButtons } from './StartButtons';

/** Today before the first ride, when the briefing's session is the ramp test. */
export function CalibrationSection({
  briefing: { date, session, rider },
}: {
  briefing: Briefing;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { start } = useSessionActions();
  const { hasFiles } = useDevice();
  return (
    <Columns
      first={
        <>
          <Card icon="bicycle" title={t('today.calibrateTitle')} subtitle={format.date(date, 'weekday')}>
            <Text tone="muted">{t('today.calibrateBody')}</Text>
            <StartButtons hero="indoor" />
          </Card>
          {hasFiles && (
            <Card
              icon="download"
              tone="plan"
              title={t('today.importTitle')}
              subtitle={t('today.importBody')}
              label={t('today.importTitle')}
              onPress={() => navigation.navigate('RideImport')}
            />
          )}
        </>
      }
      second={
        <Card
          {...lookOf(session)}
          title={sessionTitle(session)}
          subtitle={t('today.rampLength', { duration: format.duration(session.durationS) })}
          accessory={<TermButton term="ftp" />}
        >
          <Text tone="muted">{t('today.rampBody')}</Text>
          {session.workout && <WorkoutProfile plan={session.workout} ftpW={rider.ftpW} />}
          <Button
            variant="outline"
            icon="trending-up"
            title={t('today.startRamp')}
            onPress={() => start('indoor', session)}
          />
        </Card>
      }
    />
  );
}
