import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Route } from '../../src/domain/records/route';
import { useCourse } from '../../src/hooks/routes/useRoutes';
import { useFormat } from '../../src/hooks/usePreferences';
import { CourseMap } from '../map/CourseMap';
import { ElevationProfile } from '../routes/ElevationProfile';
import { RoutePickerSheet } from '../routes/RoutePickerSheet';
import { Button, Card, Stack } from '../ui';

export function RehearsalButton({ routeId }: { routeId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="outline"
      icon="stopwatch"
      title={t('coach.rehearsalTitle')}
      onPress={() => navigation.navigate('Rehearsal', { routeId })}
    />
  );
}

export function CourseCard({
  routeId,
  onPick,
}: {
  routeId: string | null;
  onPick(route: Route | null): void;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const course = useCourse(routeId).data;
  const [isPicking, setPicking] = useState(false);
  return (
    <Card
      icon="map"
      tone="route"
      title={course?.route.name ?? t('events.course')}
      subtitle={
        course
          ? t('events.courseSize', {
              distance: format.distance(course.route.distanceM).text,
              gain: format.height(course.route.gainM).text,
            })
          : t('events.courseBody')
      }
    >
      {course && (
        <>
          <View style={styles.map}>
            <CourseMap course={course} />
          </View>
          <ElevationProfile course={course} height={120} />
        </>
      )}
      <Stack gap="sm">
        {course && <RehearsalButton routeId={course.route.id} />}
        <Button
          variant="neutral"
          title={t(course ? 'events.changeCourse' : 'events.chooseCourse')}
          onPress={() => setPicking(true)}
        />
      </Stack>
      {isPicking && (
        <RoutePickerSheet selectedId={routeId} onPick={onPick} onClose={() => setPicking(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ map: { height: 240 } });
