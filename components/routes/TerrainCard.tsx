import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Course } from '../../src/domain/route/course';
import { GRADE_BANDS } from '../../src/domain/route/profile';
import { useSurfaceMarker } from '../../src/hooks/routes/useSurfaceMarker';
import { GRADE_COLORS } from '../../src/theme';
import { Legend } from '../charts/Legend';
import { Button, Card, Divider, Row, Text } from '../ui';
import { ElevationProfile } from './ElevationProfile';
import { ProfileReadout } from './ProfileReadout';
import { SurfaceForm } from './SurfaceForm';
import { SurfaceMix } from './SurfaceMix';

interface TerrainCardProps {
  course: Course;
  cursorM: number | null;
  onMoveCursor(cursorM: number): void;
}

/** The profile and the surfaces. A tap reads the profile, and a drag selects a range to mark. */
export function TerrainCard({ course, cursorM, onMoveCursor }: TerrainCardProps): ReactNode {
  const { t } = useTranslation();
  const { distanceM, surfaces, hasElevation } = course.route;
  const marker = useSurfaceMarker(course.route);
  const { selection, undo } = marker;

  function scrub(atM: number, startM: number): void {
    onMoveCursor(atM);
    if (atM !== startM) marker.select({ fromM: Math.min(atM, startM), toM: Math.max(atM, startM) });
  }

  return (
    <Card icon="trending-up" tone="route" title={t('routes.terrain')}>
      <ElevationProfile
        course={course}
        cursorM={cursorM}
        selection={selection}
        height={hasElevation ? 170 : 90}
        onScrub={scrub}
      />
      {hasElevation && (
        <Legend
          entries={GRADE_BANDS.map(({ band, belowPct }, index) => ({
            color: GRADE_COLORS[band],
            title: t(`routes.grades.${band}`, { from: GRADE_BANDS[index - 1]?.belowPct, to: belowPct }),
          }))}
        />
      )}
      <ProfileReadout course={course} cursorM={cursorM} selection={selection} onMove={onMoveCursor} />
      <Divider />
      <SurfaceMix surfaces={surfaces} />
      {marker.isOpen ? (
        <SurfaceForm marker={marker} />
      ) : (
        <>
          {surfaces.every(({ surface }) => surface === 'unknown') && (
            <Text tone="muted">{t('routes.noSurfaces')}</Text>
          )}
          <Row>
            <Button
              grow
              variant="outline"
              icon="brush"
              title={t('routes.markSurface')}
              onPress={() => marker.select({ fromM: 0, toM: distanceM })}
            />
            {undo && (
              <Button
                variant="neutral"
                icon="arrow-undo"
                title={t('routes.undo')}
                busy={undo.busy}
                onPress={undo.run}
              />
            )}
          </Row>
        </>
      )}
    </Card>
  );
}
