import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_REAL_POWER_W } from '../../src/domain/metrics/power';
import type { Ride } from '../../src/domain/records/ride';
import { useFormat } from '../../src/hooks/usePreferences';
import { Card, Divider, StatGrid, StatTile, Text } from '../ui';

interface RideMetricsCardProps {
  ride: Ride;
}

function Totals({ ride }: RideMetricsCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const ftpNote = ride.ftpEstimated ? t('rideReport.estimated') : undefined;
  const tssNotes = { power: ftpNote, hr: t('rideReport.fromHeartRate'), estimate: t('rideReport.estimated') };
  const hasMoved = ride.distanceM > 0;
  const needsRoom = ride.durationS >= 3600 || format.convert('height', ride.gainM) >= 10_000;
  const size = needsRoom ? 'title' : 'stat';
  return (
    <StatGrid>
      <StatTile size={size} label={t('figures.duration')} value={format.stopwatch(ride.durationS)} />
      {hasMoved && (
        <StatTile size={size} label={t('figures.distance')} {...format.distance(ride.distanceM)} />
      )}
      {hasMoved && (
        <StatTile
          size={size}
          label={t('figures.gain')}
          note={ride.gainApproximate ? t('rideReport.approximate') : undefined}
          {...format.height(ride.gainM)}
        />
      )}
      {ride.npW !== null && <StatTile size={size} term="np" tone="primary" {...format.power(ride.npW)} />}
      {ride.intensityFactor !== null && (
        <StatTile
          size={size}
          term="if"
          tone="primary"
          value={format.number(ride.intensityFactor, 2)}
          note={ftpNote}
        />
      )}
      <StatTile
        size={size}
        term="tss"
        tone="primary"
        value={format.number(ride.tss)}
        note={tssNotes[ride.tssSource]}
      />
    </StatGrid>
  );
}

/** Only the figures whose sensor was there. */
function Averages({ ride }: RideMetricsCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const avgSpeedMs = ride.distanceM > 0 && ride.movingS > 0 ? ride.distanceM / ride.movingS : null;
  const figures = [
    ['avgSpeed', avgSpeedMs, format.speed],
    ['maxSpeed', ride.maxSpeedMs, format.speed],
    ['avgPower', ride.avgPowerW, format.power],
    ['maxPower', ride.maxPowerW, format.power],
    ['work', ride.workKj, format.energy],
    ['avgHr', ride.avgHr, format.heartRate],
    ['peakHr', ride.peakHr, format.heartRate],
    ['avgCadence', ride.avgCadence, format.cadence],
  ] as const;
  return (
    <StatGrid>
      <StatTile size="title" label={t('rideReport.movingTime')} value={format.stopwatch(ride.movingS)} />
      {figures.map(
        ([name, value, measure]) =>
          value !== null && (
            <StatTile key={name} size="title" label={t(`rideReport.${name}`)} {...measure(value)} />
          ),
      )}
    </StatGrid>
  );
}

function Caveats({ ride }: RideMetricsCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const hasPower = ride.npW !== null;
  const caveats = [
    hasPower && ride.isEbike && t('rideReport.ebikeNote'),
    hasPower && ride.ftpEstimated && t('rideReport.ftpEstimatedNote', { ftp: format.power(ride.ftpW).text }),
    ride.tssSource === 'estimate' && t('rideReport.timeEstimateNote'),
    ride.gainApproximate && ride.distanceM > 0 && t('rideReport.gainNote'),
    ride.powerSpikeCount > 0 &&
      t('rideReport.spikeNote', { count: ride.powerSpikeCount, limit: format.power(MAX_REAL_POWER_W).text }),
  ];
  return caveats.map(
    (caveat) =>
      caveat && (
        <Text key={caveat} variant="caption" tone="muted">
          {caveat}
        </Text>
      ),
  );
}

export function RideMetricsCard({ ride }: RideMetricsCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card icon="speedometer" title={t('rideReport.metrics')}>
      <Totals ride={ride} />
      <Divider />
      <Averages ride={ride} />
      <Caveats ride={ride} />
    </Card>
  );
}
