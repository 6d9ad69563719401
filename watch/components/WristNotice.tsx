import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/ui';
import { NOTICE_LOOKS } from '../../components/ui/Banner';
import { themedStyles } from '../../src/hooks/usePalette';
import { useToastHost } from '../../src/hooks/useToastHost';
import { SPACE } from '../../src/theme';
import { FaceText, useFaceScale } from './Face';

const SHORT_NOTICE = 40;
/** A lap's notice lists its name, time and distance with this between them. */
const SEPARATOR = ' · ';

/** A band across the face, where it is widest. Touches pass through it. */
export function WristNotice(): ReactNode {
  const styles = useStyles();
  const scale = useFaceScale();
  const notice = useToastHost();
  if (!notice) return null;
  const { icon, tone } = NOTICE_LOOKS[notice.kind];
  const [headline, ...facts] = notice.title.split(SEPARATOR);
  return (
    <View style={[StyleSheet.absoluteFill, styles.lane]}>
      <View role="alert" style={[styles.band, { minHeight: 96 * scale, paddingHorizontal: 22 * scale }]}>
        <Icon name={icon} tone={tone} size={26 * scale} />
        <FaceText variant={headline.length <= SHORT_NOTICE ? 'heading' : 'caption'}>{headline}</FaceText>
        {facts.length > 0 && <FaceText variant="row">{facts.join(SEPARATOR)}</FaceText>}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  lane: { justifyContent: 'center', pointerEvents: 'none' },
  band: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACE.xs,
    backgroundColor: palette.background,
  },
}));
