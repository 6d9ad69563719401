import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { coverWith } from '../../src/domain/route/surfaces';
import type { OfferedRoute } from '../../src/hooks/deliveries/useServiceRoutes';
import { themedStyles } from '../../src/hooks/usePalette';
import { useFormat } from '../../src/hooks/usePreferences';
import { RADIUS, tint } from '../../src/theme';
import { SurfaceMix } from '../routes/SurfaceMix';
import { Card, Icon, IconTile, Pill, Row, Stack, Text, Touchable } from '../ui';

type ServiceRouteCardProps = OfferedRoute & { onToggle(id: string): void };

export const ServiceRouteCard = memo(function ServiceRouteCard({
  route,
  isImported,
  isPicked,
  onToggle,
}: ServiceRouteCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const { id, name, distanceM, gainM, surfaces } = route;
  const card = (
    <Card style={isPicked && styles.picked}>
      <Row>
        <IconTile name="map" tone="route" />
        <Stack gap="none" grow>
          <Text variant="strong" numberOfLines={2}>
            {name}
          </Text>
          {distanceM !== null && (
            <Text variant="control" tone="muted">
              {gainM === null
                ? format.distance(distanceM).text
                : t('routes.figures', {
                    distance: format.distance(distanceM).text,
                    gain: format.height(gainM).text,
                  })}
            </Text>
          )}
        </Stack>
        {isImported ? (
          <Pill icon="checkmark" tone="success" title={t('serviceRoutes.imported')} />
        ) : (
          <Icon
            name={isPicked ? 'checkbox' : 'square-outline'}
            tone={isPicked ? 'primary' : 'muted'}
            size={26}
          />
        )}
      </Row>
      {surfaces.length > 0 && <SurfaceMix surfaces={distanceM ? coverWith(surfaces, distanceM) : surfaces} />}
    </Card>
  );
  if (isImported) return card;
  return (
    <Touchable role="checkbox" aria-checked={isPicked} onPress={() => onToggle(id)} style={styles.rounded}>
      {card}
    </Touchable>
  );
});

const useStyles = themedStyles((palette) => ({
  rounded: { borderRadius: RADIUS.card },
  picked: { borderColor: palette.primary, backgroundColor: tint(palette.primary, 0.1) },
}));
