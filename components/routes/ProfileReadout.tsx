import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { gainBetween, pointAt, segmentAt, type Course } from '../../src/domain/route/course';
import type { Section } from '../../src/domain/route/profile';
import { useDevice } from '../../src/hooks/useDevice';
import { useFormat } from '../../src/hooks/usePreferences';
import { clamp } from '../../src/utils/numbers';
import { IconButton, Row, Stack, Text } from '../ui';

interface ProfileReadoutProps {
  course: Course;
  cursorM: number | null;
  selection: Section | null;
  onMove(cursorM: number): void;
}

const STEPS = 40;

/** Says what is under the cursor or in the selection. Its buttons move the cursor for a keyboard or remote. */
export function ProfileReadout({ course, cursorM, selection, onMove }: ProfileReadoutProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const hint = t(useDevice().kind === 'tv' ? 'routes.profileHintByRemote' : 'routes.profileHint');
  const { distanceM, hasElevation } = course.route;
  const step = (direction: number): void =>
    onMove(clamp((cursorM ?? 0) + (direction * distanceM) / STEPS, 0, distanceM));

  function words(): string | null {
    if (selection) {
      return t(hasElevation ? 'routes.figures' : 'routes.figuresWithoutElevation', {
        distance: format.distance(selection.toM - selection.fromM, 2).text,
        gain: format.height(gainBetween(course, selection.fromM, selection.toM)).text,
      });
    }
    if (cursorM === null) return null;
    const { gradePct, surface } = segmentAt(course.segments, cursorM);
    const relief = [
      format.height(pointAt(course.points, cursorM).elevationM).text,
      format.percent(gradePct, 1).text,
    ];
    return [format.distance(cursorM).text, ...(hasElevation ? relief : []), t(`surfaces.${surface}`)].join(
      ' · ',
    );
  }

  const reading = words();
  return (
    <Row gap="none">
      <IconButton icon="chevron-back" tone="muted" label={t('routes.stepBack')} onPress={() => step(-1)} />
      <Stack grow aria-live="polite">
        <Text variant={reading ? 'control' : 'caption'} tone={reading ? 'text' : 'muted'} centered>
          {reading ?? hint}
        </Text>
      </Stack>
      <IconButton icon="chevron-forward" tone="muted" label={t('routes.stepOn')} onPress={() => step(1)} />
    </Row>
  );
}
