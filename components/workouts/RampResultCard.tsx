import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ride } from '../../src/domain/records/ride';
import { useFormat } from '../../src/hooks/usePreferences';
import { useRampResult, useRampRide } from '../../src/hooks/workouts/useRampResult';
import { Banner, Button, Card, StatGrid, StatTile, Text } from '../ui';

const SUSPICIOUSLY_LOW_SHARE = 0.85;

function RampResult({ ride }: { ride: Ride }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { ftpW, replacesW, isInUse, accept } = useRampResult(ride);
  if (ftpW === null)
    return <Banner title={t('workouts.ramp.noResultTitle')} detail={t('workouts.ramp.noResultBody')} />;
  const ftp = format.power(ftpW);
  return (
    <Card
      icon="trending-up"
      tone="best"
      title={t('workouts.ramp.title')}
      subtitle={t('workouts.ramp.method')}
    >
      <StatGrid columns={2}>
        <StatTile
          size="hero"
          tone="best"
          term="ftp"
          label={t('workouts.ramp.tested')}
          {...ftp}
          note={format.powerPerKg(ftpW / ride.weightKg).text}
        />
        {replacesW !== null && (
          <StatTile
            size="hero"
            tone="muted"
            label={t('workouts.ramp.current')}
            {...format.power(replacesW)}
          />
        )}
      </StatGrid>
      {isInUse && (
        <Banner
          kind="success"
          title={t('workouts.ramp.inUseTitle', { ftp: ftp.text })}
          detail={t('workouts.ramp.inUseBody')}
        />
      )}
      {replacesW !== null && (
        <>
          {ftpW < SUSPICIOUSLY_LOW_SHARE * replacesW && (
            <Text tone="muted">{t('workouts.ramp.muchLower')}</Text>
          )}
          <Button
            icon="checkmark"
            title={t('workouts.ramp.accept', { ftp: ftp.text })}
            busy={accept.busy}
            onPress={accept.run}
          />
        </>
      )}
    </Card>
  );
}

/** Offers the FTP that a ramp test shows. Nothing for any other ride. */
export function RampResultCard({ ride }: { ride: Ride }): ReactNode {
  return ride.workout?.purpose === 'ramp_test' && <RampResult ride={ride} />;
}

export function SavedRampResultCard({ rideId }: { rideId: string }): ReactNode {
  const ride = useRampRide(rideId).data;
  return ride ? <RampResultCard ride={ride} /> : null;
}
