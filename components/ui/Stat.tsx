import { Children, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE, type Tone, type TypeVariant } from '../../src/theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { TermSheet, type Term } from './TermSheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface StatTileProps {
  /** Defaults to the short name of `term`. */
  label?: string;
  value: string;
  unit?: string;
  size?: Extract<TypeVariant, 'strong' | 'title' | 'stat' | 'hero' | 'display'>;
  tone?: Tone;
  /** A line below, such as "estimated". */
  note?: string;
  /** Jargon that a tap explains. */
  term?: Term;
}

/** A bold number under its label. It is read out as one phrase: "Distance 42.2 km". */
export function StatTile({ label, value, unit, size = 'stat', tone, note, term }: StatTileProps): ReactNode {
  const { t } = useTranslation();
  const [isExplaining, setExplaining] = useState(false);
  const title = label ?? (term ? t(`glossary.terms.${term}.short`) : '');
  const phrase = [title, value, unit, note].filter(Boolean).join(' ');
  const content = (
    <>
      <Row gap="xs">
        <Text variant="label" tone="muted">
          {title}
        </Text>
        {term && <Icon name="information-circle-outline" tone="muted" size={14} />}
      </Row>
      <Text variant={size} tone={tone}>
        {value}
        {unit ? (
          <Text variant={size === 'strong' ? 'caption' : 'control'} tone="muted">{` ${unit}`}</Text>
        ) : null}
      </Text>
      {note ? (
        <Text variant="caption" tone="muted">
          {note}
        </Text>
      ) : null}
    </>
  );
  if (!term)
    return (
      <View accessible role="group" aria-label={phrase}>
        {content}
      </View>
    );
  return (
    <>
      <Touchable
        label={phrase}
        accessibilityHint={t('glossary.explain', { term: title })}
        onPress={() => setExplaining(true)}
      >
        {content}
      </Touchable>
      {isExplaining && <TermSheet term={term} onClose={() => setExplaining(false)} />}
    </>
  );
}

/** Equal columns of tiles. Large text gets fewer of them. */
export function StatGrid({ columns = 3, children }: { columns?: number; children: ReactNode }): ReactNode {
  const fitting = Math.max(1, Math.round(columns / Math.max(1, useWindowDimensions().fontScale)));
  const width = `${Math.floor(10_000 / fitting) / 100}%` as const;
  return (
    <View style={styles.grid}>
      {Children.map(children, (tile) => (tile ? <View style={[styles.cell, { width }]}>{tile}</View> : null))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.gap, marginHorizontal: -SPACE.xs },
  cell: { paddingHorizontal: SPACE.xs },
});
