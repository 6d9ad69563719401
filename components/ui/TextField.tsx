import { useState, type ReactNode, type Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';
import { useFocusRing } from '../../src/hooks/desktop/useFocusRing';
import { useAnnouncement } from '../../src/hooks/useAnnouncement';
import { useDevice } from '../../src/hooks/useDevice';
import { themedStyles, usePalette } from '../../src/hooks/usePalette';
import { FONTS, MIN_TARGET, RADIUS, SPACE } from '../../src/theme';
import { IconButton } from './Button';
import { Keypad } from './Keypad';
import { Row, Stack } from './Stack';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  unit?: string;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, unit, hint, error, ...input }: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const focus = useFocusRing();
  const isTv = useDevice().kind === 'tv';
  const hasKeypad = isTv && (input.inputMode === 'numeric' || input.inputMode === 'decimal');
  const [showsKeypad, setShowsKeypad] = useState(hasKeypad && Boolean(input.autoFocus));
  const keypadLabel = t('desktop.keypad.toggle', { field: label });
  // The keypad needs the text of a field whose owner does not hold it.
  const [ownText, setOwnText] = useState(input.defaultValue ?? '');
  const text = input.value ?? ownText;
  useAnnouncement(error);

  function changeText(changed: string): void {
    setOwnText(changed);
    input.onChangeText?.(changed);
  }

  return (
    <Stack gap="xs">
      <Text variant="control">{label}</Text>
      <Row gap="sm">
        <Row grow>
          <TextInput
            aria-label={label}
            aria-invalid={Boolean(error)}
            accessibilityHint={error ?? hint ?? unit}
            keyboardAppearance="dark"
            placeholderTextColor={palette.muted}
            selectionColor={palette.primary}
            style={[
              styles.input,
              Boolean(unit) && styles.beforeUnit,
              Boolean(error) && styles.invalid,
              isTv && focus.ring,
            ]}
            {...input}
            {...(hasKeypad && { value: text, onChangeText: changeText, autoFocus: false })}
            onFocus={(event) => {
              focus.onFocus(event);
              input.onFocus?.(event);
            }}
            onBlur={(event) => {
              focus.onBlur();
              input.onBlur?.(event);
            }}
          />
          {unit ? (
            <Text tone="muted" style={styles.unit}>
              {unit}
            </Text>
          ) : null}
        </Row>
        {hasKeypad && (
          <IconButton
            icon="keypad"
            tone={showsKeypad ? 'primary' : 'text'}
            label={keypadLabel}
            onPress={() => setShowsKeypad(!showsKeypad)}
          />
        )}
      </Row>
      {showsKeypad && (
        <Keypad
          label={keypadLabel}
          value={text}
          hasDecimals={input.inputMode === 'decimal'}
          onChange={changeText}
        />
      )}
      {error ? (
        <Text variant="caption" tone="danger" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

interface FormFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** A text field bound to a react-hook-form form. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: FormFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET,
    padding: SPACE.gap,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.background,
    color: palette.text,
    fontFamily: FONTS.semibold,
    fontSize: 16,
  },
  beforeUnit: { paddingRight: 64 },
  invalid: { borderColor: palette.danger, outlineColor: palette.danger },
  unit: { position: 'absolute', right: SPACE.gap, pointerEvents: 'none' },
}));
