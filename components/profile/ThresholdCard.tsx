import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { estimateFtp } from '../../src/domain/metrics/ftp';
import { RIDER_LIMITS } from '../../src/domain/records/rider';
import type { Action } from '../../src/hooks/useAction';
import { useFormat } from '../../src/hooks/usePreferences';
import type { Ability } from '../../src/services/rider/fitnessService';
import { Banner, Button, Card, IconButton, StatGrid, StatTile, Text } from '../ui';

export function ThresholdCard({
  ability,
  accept,
}: {
  ability: Ability;
  accept: Action<[number]>;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { ftpW, ftpEstimated, suggestedFtpW, rider } = ability;
  const isGuessedFromWeight = ftpEstimated && ftpW === estimateFtp(rider.weightKg, null);
  const offeredW = ftpEstimated && !isGuessedFromWeight ? ftpW : suggestedFtpW;
  const offered = { ftp: format.power(offeredW).text };
  return (
    <Card
      icon="flash"
      tone="profile"
      title={t('fitness.thresholdTitle')}
      accessory={
        <IconButton
          icon="create-outline"
          tone="primary"
          label={t('fitness.editFtp')}
          onPress={() => navigation.navigate('RiderSettings')}
        />
      }
    >
      <StatGrid columns={2}>
        <StatTile
          term="ftp"
          size="hero"
          note={ftpEstimated ? t('fitness.estimated') : undefined}
          {...format.power(ftpW)}
        />
        <StatTile label={t('fitness.perKg')} size="hero" {...format.powerPerKg(ftpW / rider.weightKg)} />
      </StatGrid>
      {isGuessedFromWeight && <Text tone="muted">{t('fitness.estimateFromWeight')}</Text>}
      {offeredW !== null && offeredW <= RIDER_LIMITS.ftpW.max && (
        <Banner
          kind="best"
          title={t('fitness.suggestionTitle', offered)}
          detail={t('fitness.estimateFromRides')}
        >
          <Button
            title={t('fitness.acceptFtp', offered)}
            busy={accept.busy}
            onPress={() => accept.run(offeredW)}
          />
        </Banner>
      )}
    </Card>
  );
}
