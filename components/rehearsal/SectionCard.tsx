import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Course } from '../../src/domain/route/course';
import type { Section } from '../../src/domain/route/profile';
import { useFormat } from '../../src/hooks/usePreferences';
import { clamp } from '../../src/utils/numbers';
import { ElevationProfile } from '../routes/ElevationProfile';
import { Button, Card, IconButton, Row, Stack, StatTile } from '../ui';

const STEPS_ALONG_COURSE = 50;
const SHORTEST_M = 100;

/** Picks any stretch of the course, by a drag or by buttons. */
export function SectionCard({
  course,
  onRide,
}: {
  course: Course;
  onRide(section: Section): void;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const totalM = course.route.distanceM;
  const shortestM = Math.min(SHORTEST_M, totalM);
  const [section, setSection] = useState<Section>({ fromM: 0, toM: totalM });
  const lengthM = section.toM - section.fromM;

  function nudge(end: keyof Section, steps: number): void {
    const [least, most] =
      end === 'fromM' ? [0, section.toM - shortestM] : [section.fromM + shortestM, totalM];
    setSection({
      ...section,
      [end]: clamp(section[end] + (steps * totalM) / STEPS_ALONG_COURSE, least, most),
    });
  }

  function drag(atM: number, startM: number): void {
    if (Math.abs(atM - startM) >= shortestM)
      setSection({ fromM: Math.min(atM, startM), toM: Math.max(atM, startM) });
  }

  return (
    <Card icon="cut" tone="route" title={t('rehearsal.sectionTitle')} subtitle={t('rehearsal.sectionBody')}>
      <ElevationProfile course={course} selection={lengthM < totalM ? section : null} onScrub={drag} />
      {(['fromM', 'toM'] as const).map((end) => (
        <Row key={end} gap="xs">
          <Stack grow>
            <StatTile size="title" label={t(`rehearsal.ends.${end}`)} {...format.distance(section[end])} />
          </Stack>
          <IconButton
            icon="remove-circle-outline"
            tone="primary"
            label={t(`rehearsal.earlier.${end}`)}
            onPress={() => nudge(end, -1)}
          />
          <IconButton
            icon="add-circle-outline"
            tone="primary"
            label={t(`rehearsal.later.${end}`)}
            onPress={() => nudge(end, 1)}
          />
        </Row>
      ))}
      <Button
        icon="play"
        title={t('rehearsal.rideSection', { distance: format.distance(lengthM).text })}
        onPress={() => onRide(section)}
      />
    </Card>
  );
}
