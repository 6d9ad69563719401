import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '../../src/hooks/useLayout';
import { themedStyles } from '../../src/hooks/usePalette';
import { SPACE } from '../../src/theme';
import { Stack } from './Stack';

const MAX_WIDTHS = { form: 480, page: 720, columns: 1200 } as const;
// Room to scroll the last row clear of the floating return-to-ride pill.
const PILL_CLEARANCE = 72;

/** The gutters of a scrolling page. A list screen hands this to its own `contentContainerStyle`. */
export function usePageStyle(width: keyof typeof MAX_WIDTHS = 'page'): ViewStyle {
  const insets = useSafeAreaInsets();
  return {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_WIDTHS[width],
    gap: SPACE.md,
    paddingTop: SPACE.md,
    paddingLeft: SPACE.md + insets.left,
    paddingRight: SPACE.md + insets.right,
    paddingBottom: PILL_CLEARANCE + insets.bottom,
  };
}

interface ScreenProps {
  width?: keyof typeof MAX_WIDTHS;
  /** For a screen without a header: centres its content and keeps it below the status bar. */
  bare?: boolean;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Screen({ width = 'page', bare, footer, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const page = usePageStyle(width);
  return (
    <View style={styles.screen}>
      <KeyboardAwareScrollView
        bottomOffset={PILL_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          page,
          bare && {
            justifyContent: 'center',
            paddingTop: insets.top + SPACE.md,
            paddingBottom: insets.bottom + SPACE.md,
          },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <View style={styles.footer}>
          <View style={[page, styles.footerContent, { paddingBottom: insets.bottom + SPACE.gap }]}>
            {footer}
          </View>
        </View>
      ) : null}
    </View>
  );
}

/** Two stacks of cards: side by side on a wide screen, one below the other on a phone. */
export function Columns({ first, second }: { first: ReactNode; second: ReactNode }): ReactNode {
  const styles = useStyles();
  const { isWide } = useLayout();
  return (
    <Stack gap="md" style={isWide && styles.columns}>
      <Stack gap="md" grow={isWide}>
        {first}
      </Stack>
      <Stack gap="md" grow={isWide}>
        {second}
      </Stack>
    </Stack>
  );
}

/** A list, with the chosen item beside it where `detail` is given. Each side scrolls by itself. */
export function SplitView({ list, detail }: { list: ReactNode; detail?: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.screen, styles.split]}>
      <View style={detail ? styles.listPane : styles.screen}>{list}</View>
      {detail ? <View style={styles.screen}>{detail}</View> : null}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  footer: { borderTopWidth: 1, borderColor: palette.border },
  footerContent: { flexGrow: 0, gap: SPACE.sm, paddingTop: SPACE.gap },
  columns: { flexDirection: 'row', alignItems: 'flex-start' },
  split: { flexDirection: 'row' },
  listPane: { width: '40%', maxWidth: 440, borderRightWidth: 1, borderColor: palette.border },
}));
