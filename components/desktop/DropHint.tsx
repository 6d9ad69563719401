import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { themedStyles } from '../../src/hooks/usePalette';
import { RADIUS, SPACE } from '../../src/theme';
import { Card, IconTile, ListRow, Stack, Text } from '../ui';

export function DropHint(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim]}>
      <View style={styles.target}>
        <Card style={styles.card}>
          <Stack role="status" style={styles.heading}>
            <IconTile name="download" size={64} round />
            <Text variant="title">{t('desktop.drop.title')}</Text>
          </Stack>
          <ListRow
            icon="map"
            tone="route"
            title={t('desktop.drop.routes')}
            detail={t('desktop.drop.routeFormats')}
          />
          <ListRow icon="bicycle" title={t('desktop.drop.rides')} detail={t('desktop.drop.rideFormats')} />
          <ListRow
            icon="barbell"
            tone="plan"
            title={t('desktop.drop.workouts')}
            detail={t('desktop.drop.workoutFormats')}
          />
        </Card>
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { padding: SPACE.md, backgroundColor: palette.scrim, pointerEvents: 'none' },
  target: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: palette.primary,
  },
  card: { width: 300, padding: SPACE.lg },
  heading: { alignItems: 'center', marginBottom: SPACE.sm },
}));
