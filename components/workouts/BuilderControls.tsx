import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { POWER_BANDS } from '../../src/domain/records/rider';
import { GUIDANCES } from '../../src/domain/records/workout';
import { GENERATED_DURATION_S, LEVELS } from '../../src/domain/workouts';
import { useFormat } from '../../src/hooks/usePreferences';
import type { WorkoutBuilder } from '../../src/hooks/workouts/useWorkoutBuilder';
import { RADIUS, SPACE } from '../../src/theme';
import { clamp } from '../../src/utils/numbers';
import { Banner, Card, ChipGroup, IconButton, SegmentedControl, Stack, Text } from '../ui';

const PURPOSES = [...POWER_BANDS, 'recovery', 'openers', 'effort_test'] as const;

/** Steps are three times as large from `coarseFrom` up. */
const SIZES = {
  durationS: { min: 1200, max: GENERATED_DURATION_S.max, step: 300, coarseFrom: 5400 },
  tss: { min: 15, max: 345, step: 5, coarseFrom: 120 },
};

function Field({ label, children }: { label: string; children(label: string): ReactNode }): ReactNode {
  return (
    <Stack gap="sm">
      <Text variant="label" tone="muted">
        {label}
      </Text>
      {children(label)}
    </Stack>
  );
}

function SizeStepper({ choices, choose }: WorkoutBuilder): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { sizedBy } = choices;
  const size = choices[sizedBy];
  const { min, max, step, coarseFrom } = SIZES[sizedBy];
  const nudge = (direction: 1 | -1): void =>
    choose({ [sizedBy]: clamp(size + direction * step * (size + direction > coarseFrom ? 3 : 1), min, max) });
  return (
    <Card style={styles.stepper}>
      <IconButton
        icon="remove-circle-outline"
        tone={size > min ? 'primary' : 'outline'}
        label={t('workouts.builder.less')}
        onPress={() => nudge(-1)}
      />
      <Stack grow aria-live="polite">
        <Text variant="stat" centered>
          {sizedBy === 'tss' ? t('workouts.builder.tss', { tss: size }) : format.duration(size)}
        </Text>
      </Stack>
      <IconButton
        icon="add-circle-outline"
        tone={size < max ? 'primary' : 'outline'}
        label={t('workouts.builder.more')}
        onPress={() => nudge(1)}
      />
    </Card>
  );
}

export function BuilderControls({ builder }: { builder: WorkoutBuilder }): ReactNode {
  const { t } = useTranslation();
  const { choices, choose, plan, shapes } = builder;
  const { purpose, guidance } = choices;
  const whyReplaced =
    plan.purpose === 'effort_test'
      ? 'weakCurve'
      : purpose === 'anaerobic' && guidance !== 'power'
        ? 'noPower'
        : 'noFit';
  return (
    <>
      <Field label={t('workouts.builder.purpose')}>
        {(label) => (
          <ChipGroup
            label={label}
            choices={PURPOSES.map((value) => ({
              value,
              title: t(`workouts.purposes.${value}`),
            }))}
            value={purpose}
            onChange={(value) => choose({ purpose: value, variant: 0 })}
          />
        )}
      </Field>
      {plan.purpose !== purpose && (
        <Banner
          title={t('workouts.builder.replaced', { name: plan.name })}
          detail={t(`workouts.builder.${whyReplaced}`)}
        />
      )}
      {purpose !== 'effort_test' && (
        <Field label={t('workouts.builder.size')}>
          {(label) => (
            <>
              <SegmentedControl
                label={label}
                choices={
                  [
                    { value: 'durationS', title: t('figures.duration') },
                    { value: 'tss', title: t('glossary.terms.tss.short') },
                  ] as const
                }
                value={choices.sizedBy}
                onChange={(sizedBy) => choose({ sizedBy })}
              />
              <SizeStepper {...builder} />
            </>
          )}
        </Field>
      )}
      {shapes.length > 1 && (
        <Field label={t('workouts.builder.shape')}>
          {(label) => (
            <ChipGroup
              label={label}
              choices={shapes.map(({ variant, name }) => ({ value: variant, title: name }))}
              value={shapes.find(({ name }) => name === plan.name)?.variant ?? 0}
              onChange={(variant) => choose({ variant })}
            />
          )}
        </Field>
      )}
      {POWER_BANDS.some((band) => band === plan.purpose) && (
        <Field label={t('workouts.builder.level')}>
          {(label) => (
            <SegmentedControl
              label={label}
              choices={[
                { value: LEVELS.min, title: t('workouts.builder.easier') },
                { value: 0, title: t('workouts.builder.standard') },
                { value: LEVELS.max / 2, title: t('workouts.builder.harder') },
                { value: LEVELS.max, title: t('workouts.builder.hardest') },
              ]}
              value={choices.level}
              onChange={(level) => choose({ level })}
            />
          )}
        </Field>
      )}
      <Field label={t('workouts.builder.guidance')}>
        {(label) => (
          <SegmentedControl
            label={label}
            choices={GUIDANCES.map((value) => ({ value, title: t(`workouts.guidances.${value}`) }))}
            value={guidance}
            onChange={(value) => choose({ guidance: value })}
          />
        )}
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', padding: SPACE.xs, borderRadius: RADIUS.button },
});
