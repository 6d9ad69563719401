import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDigitsForm } from '../../src/hooks/sync/useLinking';
import { themedStyles } from '../../src/hooks/usePalette';
import { RADIUS, SPACE, tint } from '../../src/theme';
import { Button, FormField, Row, Text } from '../ui';

/** Digits to copy to another device, large enough to read across a room. They are read out one by one. */
export function ShownDigits({ name, digits }: { name: string; digits: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row
      accessible
      role="img"
      aria-label={t('sync.pairing.spokenDigits', { name, digits: [...digits].join(' ') })}
      gap="xs"
      style={styles.digits}
    >
      {[...digits].map((digit, place) => (
        <View key={place} style={[styles.digit, place === digits.length / 2 && styles.secondHalf]}>
          <Text variant="hero" maxFontSizeMultiplier={1.3}>
            {digit}
          </Text>
        </View>
      ))}
    </Row>
  );
}

interface DigitsEntryProps {
  label: string;
  length: number;
  submitTitle: string;
  busy?: boolean;
  onSubmit(digits: string): void;
}

export function DigitsEntry({ label, length, submitTitle, busy, onSubmit }: DigitsEntryProps): ReactNode {
  const form = useDigitsForm(length);
  const submit = form.handleSubmit(({ digits }) => void (busy || onSubmit(digits)));
  return (
    <>
      <FormField
        control={form.control}
        name="digits"
        label={label}
        inputMode="numeric"
        autoComplete="off"
        autoFocus
        onSubmitEditing={() => submit()}
      />
      <Button title={submitTitle} busy={busy} onPress={submit} />
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  digits: { justifyContent: 'center', paddingVertical: SPACE.sm },
  digit: {
    flex: 1,
    maxWidth: 64,
    alignItems: 'center',
    paddingVertical: SPACE.gap,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: tint(palette.primary, 0.5),
    backgroundColor: tint(palette.primary, 0.12),
  },
  secondHalf: { marginLeft: SPACE.gap },
}));
