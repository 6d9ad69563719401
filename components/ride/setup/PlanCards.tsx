import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ride } from '../../../src/domain/records/ride';
import type { WorkoutPlan } from '../../../src/domain/records/workout';
import { gainBetween, type Course } from '../../../src/domain/route/course';
import type { RidePlan } from '../../../src/hooks/ride/useRidePlan';
import { useAbility } from '../../../src/hooks/rider/useAbility';
import { useFormat } from '../../../src/hooks/usePreferences';
import { ElevationProfile } from '../../routes/ElevationProfile';
import { RoutePickerSheet } from '../../routes/RoutePickerSheet';
import { SurfaceMix } from '../../routes/SurfaceMix';
import { Button, Card, IconButton, Loaded, Text } from '../../ui';
import { WorkoutFacts } from '../../workouts/WorkoutFacts';
import { WorkoutPickerSheet } from '../../workouts/WorkoutPickerSheet';
import { WorkoutProfile } from '../../workouts/WorkoutProfile';

function WorkoutOutline({ workout }: { workout: WorkoutPlan }): ReactNode {
  const currentFtpW = useAbility().data?.ftpW;
  const ftpW = workout.ftpW ?? currentFtpW;
  if (!ftpW) return null;
  return (
    <>
      <WorkoutProfile plan={workout} ftpW={ftpW} />
      <WorkoutFacts plan={workout} ftpW={ftpW} />
    </>
  );
}

export function WorkoutChoiceCard({ plan }: { plan: RidePlan }): ReactNode {
  const { t } = useTranslation();
  const [isPicking, setPicking] = useState(false);
  const look = { icon: 'barbell', tone: 'focus' } as const;
  const pick = (): void => setPicking(true);
  return (
    <>
      <Loaded from={plan.workout}>
        {(workout) =>
          workout ? (
            <Card
              {...look}
              title={workout.name}
              accessory={
                <IconButton
                  icon="close"
                  tone="muted"
                  label={t('rideSetup.removeWorkout')}
                  onPress={() => plan.chooseWorkout()}
                />
              }
            >
              <WorkoutOutline workout={workout} />
              <Button variant="neutral" title={t('rideSetup.changeWorkout')} onPress={pick} />
            </Card>
          ) : (
            <Card
              {...look}
              title={t('rideSetup.chooseWorkout')}
              label={t('rideSetup.chooseWorkout')}
              subtitle={t('rideSetup.noWorkout')}
              onPress={pick}
            />
          )
        }
      </Loaded>
      {isPicking && (
        <WorkoutPickerSheet
          onPick={(workoutId) => {
            plan.chooseWorkout(workoutId);
            setPicking(false);
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

function RouteOutline({ course, section }: { course: Course; section: RidePlan['section'] }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { fromM, toM } = section ?? { fromM: 0, toM: course.route.distanceM };
  return (
    <>
      <Text variant="row">
        {t('rideSetup.routeFacts', {
          distance: format.distance(toM - fromM).text,
          gain: format.height(gainBetween(course, fromM, toM)).text,
        })}
      </Text>
      <ElevationProfile course={course} selection={section} height={110} />
      {section ? (
        <Text tone="muted">
          {t('rideSetup.section', { from: format.distance(fromM).text, to: format.distance(toM).text })}
        </Text>
      ) : (
        <SurfaceMix surfaces={course.route.surfaces} />
      )}
    </>
  );
}

interface RouteChoiceCardProps extends Pick<Ride, 'kind'> {
  plan: RidePlan;
  /** Shown with a chosen route. */
  children?: ReactNode;
}

export function RouteChoiceCard({ plan, kind, children }: RouteChoiceCardProps): ReactNode {
  const { t } = useTranslation();
  const [isPicking, setPicking] = useState(false);
  const look = { icon: 'map', tone: 'route' } as const;
  const pick = (): void => setPicking(true);
  return (
    <>
      <Loaded from={plan.course}>
        {(course) =>
          course ? (
            <Card
              {...look}
              title={course.route.name}
              accessory={
                <IconButton
                  icon="close"
                  tone="muted"
                  label={t('rideSetup.removeRoute')}
                  onPress={() => plan.chooseRoute()}
                />
              }
            >
              <RouteOutline course={course} section={plan.section} />
              {children}
              <Button variant="neutral" title={t('rideSetup.changeRoute')} onPress={pick} />
            </Card>
          ) : (
            <Card
              {...look}
              title={t('rideSetup.chooseRoute')}
              label={t('rideSetup.chooseRoute')}
              subtitle={t(`rideSetup.noRoute.${kind}`)}
              onPress={pick}
            />
          )
        }
      </Loaded>
      {isPicking && (
        <RoutePickerSheet
          selectedId={plan.course.data?.route.id}
          onPick={(route) => plan.chooseRoute(route?.id)}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
