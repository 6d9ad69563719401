import { lapNumber } from '../../domain/laps';
import type { RideView } from '../../domain/recorder/rideView';
import { i18n } from '../../i18n';
import type { Formatter } from '../../i18n/formatter';

interface OpenLapWords {
  title: string;
  time: string;
  /** Empty until the rider has moved. */
  distance: string;
  isStage: boolean;
}

export function describeOpenLap({ lap, laps }: RideView, format: Formatter): OpenLapWords {
  const isStage = lap.label === 'stage';
  return {
    isStage,
    title: i18n.t(`laps.numbered.${lap.label}`, { number: lapNumber(laps, lap.label) }),
    time: format.stopwatch(isStage ? lap.clockS : lap.timerS),
    distance: lap.distanceM > 0 ? format.distance(lap.distanceM, 2).text : '',
  };
}
