import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HR_ZONE_FLOORS, POWER_ZONE_TOPS } from '../../src/domain/metrics/zones';
import type { Ride } from '../../src/domain/records/ride';
import { themedStyles } from '../../src/hooks/usePalette';
import { useFormat } from '../../src/hooks/usePreferences';
import { RADIUS, tint, ZONE_COLORS } from '../../src/theme';
import { sum } from '../../src/utils/numbers';
import { Card, Row, SegmentedControl, Stack, TermButton, Text } from '../ui';

type Sensor = 'power' | 'heartRate';

const ZONE_NAMES = {
  power: ['recovery', 'endurance', 'tempo', 'threshold', 'vo2', 'anaerobic', 'sprint'],
  heartRate: ['recovery', 'endurance', 'tempo', 'threshold', 'maximum'],
} as const;

/** The lowest whole reading of each zone after the first. */
function zoneFloors(ride: Ride, sensor: Sensor): number[] {
  return sensor === 'power'
    ? POWER_ZONE_TOPS.map((top) => Math.floor(top * ride.ftpW) + 1)
    : HR_ZONE_FLOORS.map((floor) => Math.ceil(floor * ride.riderMaxHr));
}

function ZoneRows({ ride, sensor }: { ride: Ride; sensor: Sensor }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const zoneS = sensor === 'power' ? ride.powerZoneS : ride.hrZoneS;
  const totalS = sum(zoneS);
  const floors = zoneFloors(ride, sensor);

  function rangeOf(zone: number): string {
    if (zone === floors.length)
      return t('rideReport.zoneFrom', { floor: format[sensor](floors[zone - 1]).text });
    const top = format[sensor](floors[zone] - 1).text;
    return zone === 0 ? t('rideReport.zoneUpTo', { top }) : `${floors[zone - 1]}–${top}`;
  }

  return ZONE_NAMES[sensor].map((name, zone) => {
    const title = t('rideReport.zone', { number: zone + 1, name: t(`rideReport.zoneNames.${name}`) });
    const percent = (zoneS[zone] / totalS) * 100;
    const [range, time, share] = [rangeOf(zone), format.stopwatch(zoneS[zone]), format.percent(percent).text];
    return (
      <Stack key={name} gap="xs" accessible role="group" aria-label={[title, range, time, share].join(', ')}>
        <Row gap="sm">
          <Row gap="sm" grow wrap style={styles.words}>
            <Text variant="control">{title}</Text>
            <Text variant="caption" tone="muted">
              {range}
            </Text>
          </Row>
          <Text variant="caption" tone="muted">
            {time}
          </Text>
          <Text variant="control" style={styles.share}>
            {share}
          </Text>
        </Row>
        <View style={[styles.bar, styles.track]}>
          <View style={[styles.bar, { width: `${percent}%`, backgroundColor: ZONE_COLORS[zone] }]} />
        </View>
      </Stack>
    );
  });
}

/** Time in each zone of power or heart rate. Nothing, for a ride with neither. */
export function ZoneDistributionCard({ ride }: { ride: Ride }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [chosen, setChosen] = useState<Sensor>('power');
  const sensors: Sensor[] = [];
  if (ride.powerZoneS.length > 0) sensors.push('power');
  if (ride.hrZoneS.length > 0) sensors.push('heartRate');
  if (sensors.length === 0) return null;

  const sensor = sensors.includes(chosen) ? chosen : sensors[0];
  const isPower = sensor === 'power';
  return (
    <Card
      icon={isPower ? 'flash' : 'heart'}
      tone={isPower ? 'primary' : 'heart'}
      title={t(isPower ? 'rideReport.powerDistribution' : 'rideReport.hrDistribution')}
      subtitle={
        isPower
          ? t('rideReport.againstFtp', { ftp: format.power(ride.ftpW).text })
          : t('rideReport.againstMaxHr', { maxHr: format.heartRate(ride.riderMaxHr).text })
      }
      accessory={<TermButton term="zones" />}
    >
      {sensors.length > 1 && (
        <SegmentedControl
          label={t('rideReport.zonesOf')}
          choices={sensors.map((value) => ({ value, title: t(`figures.${value}`) }))}
          value={sensor}
          onChange={setChosen}
        />
      )}
      <ZoneRows ride={ride} sensor={sensor} />
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  words: { rowGap: 0 },
  share: { minWidth: 38, textAlign: 'right' },
  bar: { height: 8, borderRadius: RADIUS.bar },
  track: { backgroundColor: tint(palette.text, 0.06) },
}));
