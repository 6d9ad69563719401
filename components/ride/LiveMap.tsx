import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { pointAt, type Course } from '../../src/domain/route/course';
import { useLiveRide } from '../../src/hooks/recording/useLiveRide';
import { useLiveSamples, useRoutePositionM } from '../../src/hooks/ride/useLiveCourse';
import { CourseMap } from '../map/CourseMap';

export function IndoorMap({ course }: { course: Course }): ReactNode {
  const positionM = useRoutePositionM();
  return (
    <View style={styles.map}>
      <CourseMap follow course={course} marker={pointAt(course.points, positionM)} progressM={positionM} />
    </View>
  );
}

export function OutdoorMap({ course }: { course: Course | null }): ReactNode {
  const marker = useLiveRide((ride) => ride?.position && { ...ride.position, headingDeg: ride.headingDeg });
  const progressM = useRoutePositionM();
  const track = useLiveSamples();
  return (
    <View style={styles.map}>
      <CourseMap follow course={course} track={track} marker={marker} progressM={progressM} />
    </View>
  );
}

const styles = StyleSheet.create({ map: { flex: 1, minHeight: 72 } });
