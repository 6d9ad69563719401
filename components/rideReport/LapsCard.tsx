import { Fragment, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { lapNumber, measureLaps, relabelLap, stageTotalS, type MeasuredLap } from '../../src/domain/laps';
import { lapSchema, type Lap, type Ride } from '../../src/domain/records/ride';
import type { Samples } from '../../src/domain/samples';
import { useFormat } from '../../src/hooks/usePreferences';
import { Card, ChipGroup, Divider, ListRow, Sheet, Stack, StatTile, Text } from '../ui';

interface LapsCardProps {
  ride: Ride;
  samples: Samples;
  /** Lets the rider correct the labels of an enduro ride. It is given the laps to store. */
  onChange?(laps: Lap[]): unknown;
}

function LapRow({ lap, title, onPress }: { lap: MeasuredLap; title: string; onPress?(): void }): ReactNode {
  const format = useFormat();
  const { avgPowerW, avgHr } = lap.metrics;
  const time = format.stopwatch(lap.timeS);
  const detail = [
    lap.distanceM && format.distance(lap.distanceM, 2).text,
    lap.distanceM && lap.timeS && format.speed(lap.distanceM / lap.timeS).text,
    avgPowerW && format.power(avgPowerW).text,
    avgHr && format.heartRate(avgHr).text,
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <ListRow title={title} detail={detail} label={[title, time, detail].join(', ')} onPress={onPress}>
      <Text variant="heading" tone={lap.label === 'stage' ? 'plan' : 'text'}>
        {time}
      </Text>
    </ListRow>
  );
}

/** Nothing, for a ride on which Lap was never pressed. */
export function LapsCard({ ride, samples, onChange }: LapsCardProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [correcting, setCorrecting] = useState<number | null>(null);
  const laps = useMemo(() => (ride.laps.length > 0 ? measureLaps(ride, samples) : []), [ride, samples]);
  if (laps.length === 0) return null;

  const hasStages = laps.some(({ label }) => label === 'stage');
  const canCorrect = onChange && (ride.type === 'enduro' || laps.some(({ label }) => label !== 'none'));
  const titles = laps.map(({ label, isToFinish }, position) =>
    isToFinish
      ? t('laps.toFinish')
      : t(`laps.numbered.${label}`, { number: lapNumber(laps.slice(0, position), label) }),
  );
  return (
    <Card
      icon="flag"
      tone="plan"
      title={t('laps.title')}
      subtitle={canCorrect ? t('laps.relabelHint') : undefined}
    >
      {hasStages && (
        <StatTile
          tone="plan"
          label={t('laps.stageTotal')}
          value={format.stopwatch(stageTotalS(laps))}
          note={t('laps.stageTiming')}
        />
      )}
      <Stack gap="xs">
        {laps.map((lap, position) => (
          <Fragment key={position}>
            <Divider />
            <LapRow
              lap={lap}
              title={titles[position]}
              onPress={canCorrect ? () => setCorrecting(position) : undefined}
            />
          </Fragment>
        ))}
      </Stack>
      {correcting !== null && laps[correcting] && (
        <Sheet title={titles[correcting]} onClose={() => setCorrecting(null)}>
          <ChipGroup
            label={t('laps.label')}
            choices={lapSchema.shape.label.options.map((value) => ({
              value,
              title: t(`laps.labels.${value}`),
            }))}
            value={laps[correcting].label}
            onChange={(label) => {
              setCorrecting(null);
              onChange?.(relabelLap(ride, correcting, label));
            }}
          />
        </Sheet>
      )}
    </Card>
  );
}
