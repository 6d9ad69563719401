import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { pointAt, type Course } from '../../src/domain/route/course';
import { steepestPct } from '../../src/domain/route/profile';
import { useRouteActions } from '../../src/hooks/routes/useRouteActions';
import { useDevice } from '../../src/hooks/useDevice';
import { useLayout } from '../../src/hooks/useLayout';
import { useFormat } from '../../src/hooks/usePreferences';
import { CourseMap } from '../map/CourseMap';
import {
  Banner,
  Button,
  Card,
  ConfirmDialog,
  IconButton,
  NameSheet,
  Row,
  Screen,
  Stack,
  StatGrid,
  StatTile,
  Text,
} from '../ui';
import { TerrainCard } from './TerrainCard';

function StartButtons({ routeId }: { routeId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kind } = useDevice();
  return (
    <Row>
      <Button
        grow
        icon="play"
        title={t('routes.startIndoor')}
        onPress={() => navigation.navigate('IndoorSetup', { routeId })}
      />
      {kind !== 'tv' && (
        <Button
          grow
          variant="outline"
          icon="navigate"
          title={t('routes.startOutdoor')}
          onPress={() => navigation.navigate('OutdoorSetup', { routeId })}
        />
      )}
    </Row>
  );
}

function RouteFigures({ course }: { course: Course }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { distanceM, gainM, hasElevation } = course.route;
  return (
    <Card>
      <StatGrid>
        <StatTile size="title" label={t('figures.distance')} {...format.distance(distanceM)} />
        <StatTile size="title" label={t('figures.gain')} {...format.height(gainM)} />
        <StatTile
          size="title"
          label={t('routes.steepest')}
          {...format.percent(hasElevation ? steepestPct(course) : null, 1)}
        />
      </StatGrid>
    </Card>
  );
}

export function RoutePreview({ course, onDeleted }: { course: Course; onDeleted?(): void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const { hasFiles } = useDevice();
  const { rename, exportGpx, remove } = useRouteActions(course);
  const [cursorM, setCursorM] = useState<number | null>(null);
  const [asking, setAsking] = useState<'name' | 'delete' | null>(null);
  const { id: routeId, name, source, hasElevation } = course.route;
  return (
    <Screen footer={<StartButtons routeId={routeId} />}>
      <Row>
        <Stack gap="none" grow>
          <Text variant="title" role="heading" aria-level={2}>
            {name}
          </Text>
          <Text variant="caption" tone="muted">
            {t(`routes.sources.${source}`)}
          </Text>
        </Stack>
        <IconButton
          icon="pencil"
          tone="primary"
          label={t('common.rename')}
          onPress={() => setAsking('name')}
        />
      </Row>
      <RouteFigures course={course} />
      {!hasElevation && <Banner title={t('routes.noElevation')} detail={t('routes.noElevationBody')} />}
      <View style={{ height: isWide ? 300 : 240 }}>
        <CourseMap course={course} marker={cursorM === null ? null : pointAt(course.points, cursorM)} />
      </View>
      <TerrainCard course={course} cursorM={cursorM} onMoveCursor={setCursorM} />
      <Card
        icon="flag"
        tone="plan"
        title={t('routes.rehearse')}
        label={t('routes.rehearse')}
        subtitle={t('routes.rehearseHint')}
        onPress={() => navigation.navigate('Rehearsal', { routeId })}
      />
      <Row>
        {hasFiles && (
          <Button
            grow
            variant="neutral"
            icon="share-outline"
            title={t('routes.exportGpx')}
            busy={exportGpx.busy}
            onPress={exportGpx.run}
          />
        )}
        <Button
          grow
          variant="danger"
          icon="trash"
          title={t('common.delete')}
          onPress={() => setAsking('delete')}
        />
      </Row>
      {asking === 'name' && (
        <NameSheet
          title={t('routes.renameTitle')}
          name={name}
          rename={rename}
          onClose={() => setAsking(null)}
        />
      )}
      {asking === 'delete' && (
        <ConfirmDialog
          destructive
          title={t('routes.deleteTitle', { name })}
          message={t('routes.deleteBody')}
          confirmTitle={t('common.delete')}
          busy={remove.busy}
          onConfirm={async () => (await remove.run()) && onDeleted?.()}
          onCancel={() => setAsking(null)}
        />
      )}
    </Screen>
  );
}
