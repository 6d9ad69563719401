import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Route } from '../../src/domain/records/route';
import { themedStyles } from '../../src/hooks/usePalette';
import { useFormat } from '../../src/hooks/usePreferences';
import { tint } from '../../src/theme';
import { Card, Icon, Row, Stack, Text, Thumbnail } from '../ui';
import { SurfaceMix } from './SurfaceMix';

interface RouteCardProps {
  route: Route;
  selected?: boolean;
  onPress(): unknown;
}

export function RouteCard({ route, selected, onPress }: RouteCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  return (
    <Card onPress={onPress} style={selected && styles.selected}>
      <Row>
        <Thumbnail svg={route.thumbnailSvg} icon="map" tone="route" />
        <Stack gap="none" grow>
          <Text variant="strong" numberOfLines={2}>
            {route.name}
          </Text>
          <Text variant="control" tone="muted">
            {t(route.hasElevation ? 'routes.figures' : 'routes.figuresWithoutElevation', {
              distance: format.distance(route.distanceM).text,
              gain: format.height(route.gainM).text,
            })}
          </Text>
        </Stack>
        <Icon name="chevron-forward" tone={selected ? 'primary' : 'outline'} />
      </Row>
      <SurfaceMix surfaces={route.surfaces} />
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  selected: { borderColor: palette.primary, backgroundColor: tint(palette.primary, 0.1) },
}));
