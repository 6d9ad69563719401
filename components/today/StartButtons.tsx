import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Session } from '../../src/domain/coach/session';
import type { Ride } from '../../src/domain/records/ride';
import { useSessionActions } from '../../src/hooks/coach/useTodayScreen';
import { useDevice } from '../../src/hooks/useDevice';
import { Button, Row, Stack } from '../ui';

const KINDS = [
  { kind: 'indoor', icon: 'play', title: 'today.startIndoor' },
  { kind: 'outdoor', icon: 'navigate', title: 'today.startOutdoor' },
] as const;

interface StartButtonsProps {
  /** Without one, they start a free ride. */
  session?: Session;
  /** The one that stands out; none when riding is not the advice. */
  hero: Ride['kind'] | null;
  /** Another button, which shares their last row if there is room. */
  children?: ReactNode;
}

export function StartButtons({ session, hero, children }: StartButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { start } = useSessionActions();
  const isTv = useDevice().kind === 'tv';
  const buttons = (areHeroes: boolean): ReactNode[] =>
    KINDS.filter(({ kind }) => (kind === hero) === areHeroes && (kind === 'indoor' || !isTv)).map(
      ({ kind, icon, title }) => (
        <Button
          key={kind}
          icon={icon}
          title={t(title)}
          grow={!areHeroes}
          variant={areHeroes ? 'hero' : 'outline'}
          onPress={() => start(kind, session)}
        />
      ),
    );
  const others = buttons(false);
  return (
    <Stack gap="sm">
      {buttons(true)}
      <Row gap="sm" style={styles.even}>
        {others}
        {others.length < 2 && children}
      </Row>
      {others.length === 2 && children ? <Row>{children}</Row> : null}
    </Stack>
  );
}

const styles = StyleSheet.create({ even: { alignItems: 'stretch' } });
