import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles } from '../../src/hooks/usePalette';
import { useFormat } from '../../src/hooks/usePreferences';
import type { RideDetail } from '../../src/services/history/historyService';
import { RADIUS, SPACE, tint } from '../../src/theme';
import { Card, Divider, Icon, StatGrid, StatTile, SwitchRow } from '../ui';

export function PeaksCard({
  detail: { ride, peaks },
  onExclude,
}: {
  detail: RideDetail;
  onExclude(isExcluded: boolean): unknown;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  if (ride.curve.length === 0) return null;
  return (
    <Card icon="trophy" tone="best" title={t('rideDetail.peaks')}>
      <StatGrid>
        {peaks.map(({ durationS, watts, best }) => (
          <View key={durationS} style={[styles.tile, best === 'current' && styles.gold]}>
            <StatTile
              size="title"
              label={format.duration(durationS)}
              tone={best === 'current' ? 'best' : 'text'}
              note={best ? t(`rideDetail.best.${best}`) : format.powerPerKg(watts / ride.weightKg).text}
              {...format.power(watts)}
            />
            {best && (
              <View style={styles.flag}>
                <Icon name="trophy" size={14} tone={best === 'current' ? 'best' : 'muted'} />
              </View>
            )}
          </View>
        ))}
      </StatGrid>
      {!ride.isEbike && (
        <>
          <Divider />
          <SwitchRow
            title={t('rideDetail.exclude')}
            detail={t('rideDetail.excludeHint')}
            value={ride.excludedFromBests}
            onChange={onExclude}
          />
        </>
      )}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    flexGrow: 1,
    padding: SPACE.sm,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: palette.border,
  },
  gold: { borderColor: palette.best, backgroundColor: tint(palette.best, 0.08) },
  flag: { position: 'absolute', top: SPACE.sm, right: SPACE.sm },
}));
