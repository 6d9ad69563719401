import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useBack, useCrown } from '../../src/hooks/watch/useWrist';
import { SPACE, type Tone } from '../../src/theme';
import { EdgeButton } from './Buttons';
import { FaceText, useFaceScale } from './Face';

interface PageProps {
  title?: string;
  tone?: Tone;
  /** Adds a Back button, since the app gives up the system's swipe, which rain can set off. */
  onBack?(): void;
  /** An `EdgeButton` in place of Back. */
  edge?: ReactNode;
  children: ReactNode;
}

/** A column that clears the round edge, and scrolls by finger or crown. */
export function Page({ title, tone = 'text', onBack, edge, children }: PageProps): ReactNode {
  const { t } = useTranslation();
  const scale = useFaceScale();
  const scroller = useRef<ScrollView>(null);
  const offset = useRef(0);
  useBack(onBack);
  useCrown((points) => scroller.current?.scrollTo({ y: offset.current + points, animated: false }));
  const bottom =
    edge ?? (onBack && <EdgeButton icon="chevron-back" title={t('common.back')} onPress={onBack} />);
  return (
    <>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        style={styles.scroller}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => void (offset.current = nativeEvent.contentOffset.y)}
        contentContainerStyle={[
          styles.content,
          { paddingTop: 20 * scale, paddingHorizontal: 14 * scale, paddingBottom: (bottom ? 6 : 20) * scale },
        ]}
      >
        {title ? (
          <FaceText
            variant="strong"
            scale={0.9}
            tone={tone}
            role="heading"
            aria-level={2}
            style={{ maxWidth: 120 * scale }}
          >
            {title}
          </FaceText>
        ) : null}
        {children}
      </ScrollView>
      {bottom}
    </>
  );
}

export function Hint({ children }: { children: ReactNode }): ReactNode {
  return (
    <FaceText variant="caption" scale={0.9} tone="muted">
      {children}
    </FaceText>
  );
}

const styles = StyleSheet.create({
  scroller: { marginBottom: 2 },
  content: { flexGrow: 1, alignItems: 'center', gap: SPACE.xs },
});
