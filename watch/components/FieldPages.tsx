import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useLiveRide } from '../../src/hooks/recording/useLiveRide';
import { describeOpenLap } from '../../src/hooks/ride/describeOpenLap';
import { themedStyles } from '../../src/hooks/usePalette';
import { useFormat } from '../../src/hooks/usePreferences';
import { useCrown } from '../../src/hooks/watch/useWrist';
import { RADIUS, SPACE } from '../../src/theme';
import { clamp } from '../../src/utils/numbers';
import { useFaceScale } from './Face';
import { Field, FieldPair, LiveField } from './Fields';

const PAGE_HEIGHT = 100;
const TURN_PER_PAGE = 60;
const PAGES = [
  ['speed', 'distance', 'heartRate'],
  ['power', 'cadence', 'heartRate'],
  ['lap', 'gain', 'elevation'],
] as const;

function LapField(): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const time = useLiveRide((ride) => (ride ? describeOpenLap(ride, format).time : ''));
  const label = t('ride.lap');
  return <Field size="lead" label={label} caption={label} value={time} icon="flag" tone="plan" />;
}

interface FieldPagesProps {
  page: number;
  onPage(page: number): void;
}

/** Three numbers at a time. A swipe or the crown turns the page. */
export function FieldPages({ page, onPage }: FieldPagesProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const height = Math.round(PAGE_HEIGHT * useFaceScale());
  const scroller = useRef<ScrollView>(null);
  const openedOn = useRef(page);
  const turned = useRef(0);

  useEffect(() => scroller.current?.scrollTo({ y: openedOn.current * height, animated: false }), [height]);
  useCrown((points) => {
    turned.current += points;
    if (Math.abs(turned.current) < TURN_PER_PAGE) return;
    const next = clamp(page + Math.sign(turned.current), 0, PAGES.length - 1);
    turned.current = 0;
    onPage(next);
    scroller.current?.scrollTo({ y: next * height, animated: false });
  });

  return (
    <View style={{ height }}>
      <ScrollView
        ref={scroller}
        pagingEnabled
        tabIndex={0}
        role="group"
        aria-label={t('watch.fields')}
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => onPage(Math.round(nativeEvent.contentOffset.y / height))}
      >
        {PAGES.map(([lead, ...pair]) => (
          <View key={lead} style={{ height }}>
            {lead === 'lap' ? <LapField /> : <LiveField name={lead} size="lead" />}
            <FieldPair>
              {pair.map((name) => (
                <LiveField key={name} name={name} />
              ))}
            </FieldPair>
          </View>
        ))}
      </ScrollView>
      <View style={styles.dots}>
        {PAGES.map(([lead], own) => (
          <View key={lead} style={[styles.dot, own !== page && styles.otherDot]} />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  dots: { position: 'absolute', top: 0, bottom: 0, right: 5, justifyContent: 'center', gap: SPACE.xs },
  dot: { width: 5, height: 5, borderRadius: RADIUS.pill, backgroundColor: palette.text },
  otherDot: { opacity: 0.3 },
}));
