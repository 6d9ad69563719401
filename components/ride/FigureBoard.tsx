import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { powerZoneOf } from '../../src/domain/metrics/zones';
import { useLiveRide } from '../../src/hooks/recording/useLiveRide';
import { useRideScale } from '../../src/hooks/ride/useRideScale';
import { useAbility } from '../../src/hooks/rider/useAbility';
import { useLayout } from '../../src/hooks/useLayout';
import { RADIUS, SPACE, ZONE_COLORS } from '../../src/theme';
import { Row } from '../ui';
import { LiveFigure, type FigureName } from './LiveFigure';
import { RideText } from './RideText';

function PowerZoneBar(): ReactNode {
  const { t } = useTranslation();
  const scale = useRideScale();
  const ftpW = useAbility().data?.ftpW;
  const zone = useLiveRide((ride) => (ftpW && ride?.powerW ? powerZoneOf(ride.powerW, ftpW) : null));
  return (
    <Row gap="xs">
      {ZONE_COLORS.map((backgroundColor, own) => (
        <View
          key={own}
          style={[styles.zone, { backgroundColor, height: 6 * scale }, own !== zone && styles.otherZone]}
        />
      ))}
      <RideText variant="control" centered style={{ minWidth: 22 * scale }}>
        {zone === null ? '–' : t('ride.zone', { number: zone + 1 })}
      </RideText>
    </Row>
  );
}

interface FigureBoardProps {
  lead: FigureName;
  major: readonly FigureName[];
  minor: readonly FigureName[];
}

const tiles = (names: readonly FigureName[]): ReactNode =>
  names.map((name) => <LiveFigure key={name} name={name} />);

/** Fills its parent with live numbers in three sizes. A wide screen gives the lead figure a row of its own. */
export function FigureBoard({ lead, major, minor }: FigureBoardProps): ReactNode {
  const { isWide } = useLayout();
  return (
    <View style={styles.column}>
      <View style={isWide ? [styles.column, styles.upperRows] : [styles.row, styles.upperRow]}>
        <LiveFigure name={lead} flex={isWide ? 2 : 1.75}>
          {lead === 'power' && <PowerZoneBar />}
        </LiveFigure>
        <View style={isWide ? [styles.row, styles.majorRow] : styles.column}>{tiles(major)}</View>
      </View>
      {minor.length > 0 && <View style={styles.row}>{tiles(minor)}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: SPACE.sm },
  row: { flex: 1, flexDirection: 'row', gap: SPACE.sm },
  upperRow: { flex: 2.1 },
  upperRows: { flex: 3.6 },
  majorRow: { flex: 1.15 },
  zone: { flex: 1, borderRadius: RADIUS.pill },
  otherZone: { opacity: 0.22 },
});
