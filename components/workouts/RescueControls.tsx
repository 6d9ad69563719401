import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { INTENSITY_PCT } from '../../src/domain/workouts/player/timeline';
import { useFormat } from '../../src/hooks/usePreferences';
import type { WorkoutSession } from '../../src/services/workouts/workoutSession';
import { RADIUS, type Tone } from '../../src/theme';
import { Button, Icon, IconButton, Row, Text, Touchable, type IconName } from '../ui';
import type { TouchableProps } from '../ui/Touchable';

interface RescueControlsProps {
  session: WorkoutSession;
  /** Null where it does not apply: in the ramp test, and without power. */
  intensityPct: number | null;
  /** Null where no trainer is steered. */
  isErgOn: boolean | null;
  isOnRamp: boolean;
}

function Key({
  icon,
  title,
  tone = 'text',
  ...rest
}: TouchableProps & { icon: IconName; title: string; tone?: Tone }): ReactNode {
  return (
    <Touchable style={styles.key} {...rest}>
      <Icon name={icon} tone={tone} size={18} />
      <Text variant="caption" tone={tone}>
        {title}
      </Text>
    </Touchable>
  );
}

export const RescueControls = memo(function RescueControls({
  session,
  intensityPct,
  isErgOn,
  isOnRamp,
}: RescueControlsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row gap="none" wrap style={styles.controls}>
      {intensityPct !== null && (
        <Row gap="none" role="group" aria-label={t('workouts.strip.intensity')}>
          <IconButton
            icon="remove-circle-outline"
            label={t('workouts.strip.intensityDown')}
            onPress={() => session.changeIntensity(-INTENSITY_PCT.step)}
          />
          <Text
            variant="strong"
            tone={intensityPct === 100 ? 'text' : 'primary'}
            centered
            aria-live="polite"
            style={styles.percent}
          >
            {format.percent(intensityPct).text}
          </Text>
          <IconButton
            icon="add-circle-outline"
            label={t('workouts.strip.intensityUp')}
            onPress={() => session.changeIntensity(INTENSITY_PCT.step)}
          />
        </Row>
      )}
      {isOnRamp ? (
        <Button variant="link" icon="flag" title={t('workouts.strip.endRamp')} onPress={session.skip} />
      ) : (
        <>
          <Key
            icon="time-outline"
            title={t('workouts.strip.extendShort')}
            label={t('workouts.strip.extend')}
            onPress={session.extend}
          />
          <Key
            icon="play-skip-forward"
            title={t('common.skip')}
            label={t('workouts.strip.skip')}
            onPress={session.skip}
          />
        </>
      )}
      {isErgOn !== null && (
        <Key
          role="switch"
          aria-checked={isErgOn}
          icon={isErgOn ? 'lock-closed' : 'lock-open-outline'}
          tone={isErgOn ? 'primary' : 'muted'}
          title={t(isErgOn ? 'workouts.strip.ergOn' : 'workouts.strip.ergOff')}
          label={t('glossary.terms.erg.short')}
          accessibilityHint={t('glossary.terms.erg.meaning')}
          onPress={() => session.setErg(!isErgOn)}
        />
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  controls: { justifyContent: 'space-between' },
  key: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.button },
  percent: { minWidth: 40 },
});
