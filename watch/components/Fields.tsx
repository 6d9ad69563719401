import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FIGURES, type FigureName } from '../../components/ride/LiveFigure';
import { Icon, Row, type IconName } from '../../components/ui';
import { useLiveRide } from '../../src/hooks/recording/useLiveRide';
import { useFormat } from '../../src/hooks/usePreferences';
import { useLiveZone } from '../../src/hooks/watch/useLiveZone';
import { ZONE_COLORS, type Tone } from '../../src/theme';
import { FaceText, useFaceScale } from './Face';

/** Each size holds so many characters before it shrinks. */
const SIZES = { lead: { points: 54, characters: 4 }, paired: { points: 29, characters: 5 } };

interface FieldProps {
  label: string;
  value: string;
  unit?: string;
  /** Stands by the number in place of the unit. */
  caption?: string;
  icon: IconName;
  tone: Tone;
  zone?: number | null;
  size?: keyof typeof SIZES;
}

export function Field(props: FieldProps): ReactNode {
  const { label, value, unit, caption = unit, icon, tone, zone = null, size = 'paired' } = props;
  const { t } = useTranslation();
  const scale = useFaceScale();
  const fontSize = SIZES[size].points * Math.min(1, SIZES[size].characters / value.length) * scale;
  const zoneName = zone !== null && t('ride.zone', { number: zone + 1 });
  const small = { variant: 'control', scale: 0.8, allowFontScaling: false } as const;
  const smallLine = { lineHeight: 13 * scale };
  return (
    <View
      accessible
      role="group"
      aria-label={[label, value, unit, zoneName].filter(Boolean).join(' ')}
      style={[styles[size], size === 'lead' && { height: SIZES.lead.points * scale }]}
    >
      <FaceText variant="display" allowFontScaling={false} style={{ fontSize, lineHeight: fontSize }}>
        {value}
      </FaceText>
      <Row gap={size === 'lead' ? 'none' : 'xs'} style={size === 'lead' && styles.beside}>
        <Icon name={icon} tone={tone} size={(size === 'lead' ? 13 : 10) * scale} />
        <FaceText {...small} tone="muted" style={smallLine}>
          {caption}
        </FaceText>
        {zone !== null && (
          <FaceText {...small} style={[smallLine, { color: ZONE_COLORS[zone] }]}>
            {zoneName}
          </FaceText>
        )}
      </Row>
    </View>
  );
}

export function LiveField({ name, size }: { name: FigureName } & Pick<FieldProps, 'size'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { icon, tone, measure } = FIGURES[name];
  const shown = useLiveRide((ride) => measure(ride, format));
  const zone = useLiveZone(name);
  // Every other figure is told apart by its unit.
  const caption =
    name === 'gain' || name === 'elevation' ? t(`watch.heights.${name}`, { unit: shown.unit }) : undefined;
  return <Field label={t(`figures.${name}`)} {...shown} {...{ icon, tone, zone, size, caption }} />;
}

export function FieldPair({ children }: { children: ReactNode }): ReactNode {
  return <View style={[styles.pair, { width: 164 * useFaceScale() }]}>{children}</View>;
}

const styles = StyleSheet.create({
  lead: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 4 },
  paired: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  beside: { flexDirection: 'column' },
  pair: { flexDirection: 'row', alignSelf: 'center' },
});
