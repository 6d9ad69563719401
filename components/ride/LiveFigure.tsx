import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutRectangle } from 'react-native';
import { useLiveRide } from '../../src/hooks/recording/useLiveRide';
import { useRideScale } from '../../src/hooks/ride/useRideScale';
import { themedStyles } from '../../src/hooks/usePalette';
import { useFormat } from '../../src/hooks/usePreferences';
import type { Formatter, Measure } from '../../src/i18n/formatter';
import type { RideSnapshot } from '../../src/services/recording/recordingTypes';
import { RADIUS, SPACE, type Tone } from '../../src/theme';
import { Icon, Row, Text, type IconName } from '../ui';
import { Measured } from './Measured';
import { RideText } from './RideText';

interface FigureLook {
  icon: IconName;
  tone: Tone;
  /** A typical long value. The type is sized for it, so that it does not jump as the value changes. */
  sizedFor: string;
  measure(ride: RideSnapshot | null, format: Formatter): Omit<Measure, 'text'>;
}

export const FIGURES = {
  time: {
    icon: 'stopwatch',
    tone: 'primary',
    sizedFor: '00:00',
    measure: (ride, format) => ({ value: format.stopwatch(ride?.timerS ?? 0), unit: '' }),
  },
  power: {
    icon: 'flash',
    tone: 'primary',
    sizedFor: '000',
    measure: (ride, format) => format.power(ride?.powerW),
  },
  cadence: {
    icon: 'sync',
    tone: 'cadence',
    sizedFor: '000',
    measure: (ride, format) => format.cadence(ride?.cadence),
  },
  heartRate: {
    icon: 'heart',
    tone: 'heart',
    sizedFor: '000',
    measure: (ride, format) => format.heartRate(ride?.heartRate),
  },
  speed: {
    icon: 'speedometer',
    tone: 'speed',
    sizedFor: '00.0',
    measure: (ride, format) => format.speed(ride?.speedMs),
  },
  grade: {
    icon: 'trending-up',
    tone: 'plan',
    sizedFor: '−0.0',
    measure: (ride, format) => format.percent(ride?.indoor?.gradePct, 1),
  },
  distance: {
    icon: 'navigate',
    tone: 'route',
    sizedFor: '00.0',
    measure: (ride, format) => format.distance(ride?.distanceM, ride && ride.distanceM < 9995 ? 2 : 1),
  },
  elevation: {
    icon: 'triangle',
    tone: 'route',
    sizedFor: '000',
    measure: (ride, format) => format.height(ride?.elevationM),
  },
  gain: {
    icon: 'trending-up',
    tone: 'plan',
    sizedFor: '000',
    measure: (ride, format) => format.height(ride?.gainM),
  },
} as const satisfies Record<string, FigureLook>;

export type FigureName = keyof typeof FIGURES;

// Widths of Barlow's tabular digits, its separators and its letters, in ems.
const DIGIT_EM = 0.58;
const SEPARATOR_EM = 0.28;
const LETTER_EM = 0.62;
const UNIT_SIZE = 12;

const emsOf = (text: string): number =>
  [...text].reduce((ems, character) => ems + ('.,'.includes(character) ? SEPARATOR_EM : DIGIT_EM), 0);

interface FittedNumberProps extends Omit<Measure, 'text'> {
  box: LayoutRectangle;
  sizedFor: string;
}

function FittedNumber({ box, value, unit, sizedFor }: FittedNumberProps): ReactNode {
  const styles = useStyles();
  const isKnown = value !== useFormat().number(null);
  const unitSize = Math.max(UNIT_SIZE * useRideScale(), Math.min(box.height, box.width) / 7);
  const roomForDigits = box.width - (unit.length + 0.6) * LETTER_EM * unitSize;
  const fontSize = Math.max(
    unitSize,
    Math.floor(Math.min(box.height, roomForDigits / Math.max(emsOf(value), emsOf(sizedFor)))),
  );
  return (
    <View style={[styles.number, { gap: unitSize / 4, height: fontSize * 1.2 }]}>
      <Text
        variant="display"
        tone={isKnown ? 'text' : 'muted'}
        allowFontScaling={false}
        style={[styles.whole, { fontSize, lineHeight: fontSize * 1.2 }]}
      >
        {value}
      </Text>
      <Text
        variant="control"
        tone="muted"
        allowFontScaling={false}
        style={[styles.whole, { fontSize: unitSize, lineHeight: unitSize * 1.2 }]}
      >
        {unit}
      </Text>
    </View>
  );
}

interface LiveFigureProps {
  name: FigureName;
  /** Its share of the row or column. */
  flex?: number;
  /** Sits below the number. */
  children?: ReactNode;
}

/** One live number, as large as its tile allows. It repaints only when what it shows has changed. */
export function LiveFigure({ name, flex = 1, children }: LiveFigureProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const scale = useRideScale();
  const { icon, tone, sizedFor, measure } = FIGURES[name];
  const shown = useLiveRide((ride) => measure(ride, format));
  const label = t(`figures.${name}`);
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${shown.value} ${shown.unit}`}
      style={[styles.tile, { flex, paddingHorizontal: 10 * scale, paddingVertical: 6 * scale }]}
    >
      <Row style={{ gap: SPACE.xs * scale }}>
        <Icon name={icon} tone={tone} size={12 * scale} />
        <RideText variant="caption" tone="muted" numberOfLines={1}>
          {label}
        </RideText>
      </Row>
      <Measured>{(box) => <FittedNumber box={box} sizedFor={sizedFor} {...shown} />}</Measured>
      {children}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    minWidth: 0,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  number: { flexDirection: 'row', alignItems: 'baseline' },
  whole: { flexShrink: 0 },
}));
