import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListedRide } from '../../src/domain/history/listing';
import { themedStyles } from '../../src/hooks/usePalette';
import { useFormat } from '../../src/hooks/usePreferences';
import { SPACE, tint } from '../../src/theme';
import { DeliveryBadge } from '../deliveries/DeliveryBadge';
import { Card, Divider, Icon, Pill, Row, Stack, StatGrid, StatTile, Text, Thumbnail } from '../ui';

interface RideCardProps {
  ride: ListedRide;
  isShown: boolean;
  onOpen(rideId: string): void;
}

export const RideCard = memo(function RideCard({ ride, isShown, onOpen }: RideCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const isIndoor = ride.kind === 'indoor';
  const tss = format.number(ride.tss);
  const about = [format.date(ride.localDate), isIndoor && t('rideKinds.indoor'), t(`rideTypes.${ride.type}`)];
  return (
    <Stack testID="listed-ride" style={styles.spaced}>
      <Card onPress={() => onOpen(ride.id)} style={isShown && styles.shown}>
        <Row>
          <Thumbnail svg={ride.thumbnailSvg} icon="bicycle" tone={isIndoor ? 'primary' : 'route'} />
          <Stack gap="none" grow>
            <Text variant="strong" numberOfLines={2}>
              {ride.name}
            </Text>
            <Text variant="caption" tone="muted">
              {about.filter(Boolean).join(' · ')}
            </Text>
          </Stack>
          <Icon name="chevron-forward" tone={isShown ? 'primary' : 'outline'} />
        </Row>
        <Divider />
        <StatGrid>
          <StatTile size="strong" label={t('figures.duration')} value={format.stopwatch(ride.durationS)} />
          <StatTile
            size="strong"
            label={t('figures.distance')}
            {...format.distance(ride.distanceM || null)}
          />
          <StatTile
            size="strong"
            label={t('glossary.terms.tss.short')}
            value={ride.tssSource === 'estimate' ? t('history.aboutValue', { value: tss }) : tss}
          />
        </StatGrid>
        {ride.isCopy && (
          <Row>
            <Pill icon="copy" tone="warning" title={t('history.copy')} />
          </Row>
        )}
        <DeliveryBadge rideId={ride.id} />
      </Card>
    </Stack>
  );
});

const useStyles = themedStyles((palette) => ({
  // A virtualised list measures its cells, and would miss a gap between them.
  spaced: { paddingBottom: SPACE.gap },
  shown: { borderColor: palette.primary, backgroundColor: tint(palette.primary, 0.1) },
}));
