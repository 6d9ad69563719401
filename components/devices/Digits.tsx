import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDigitsForm, type DigitsForm } from '../../src/hooks/sync/useLinking';
import { useDevice } from '../../src/hooks/useDevice';
import { themedStyles } from '../../src/hooks/usePalette';
import { RADIUS, SPACE, tint } from '../../src/theme';
import { Button, FormField, IconButton, Row, Stack, Text } from '../ui';

const PAD_ROWS = ['12345', '67890'];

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

/** Many remotes have no number keys, and a TV's own keyboard covers the sheet. */
function RemotePad({ form, length }: { form: DigitsForm; length: number }): ReactNode {
  const { t } = useTranslation();
  const edit = (change: (typed: string) => string): void =>
    form.setValue('digits', change(form.getValues('digits')).slice(0, length));
  return (
    <Row gap="sm">
      <Stack gap="sm" grow>
        {PAD_ROWS.map((row) => (
          <Row key={row} gap="sm">
            {[...row].map((digit) => (
              <Button
                key={digit}
                grow
                variant="neutral"
                title={digit}
                onPress={() => edit((typed) => typed + digit)}
              />
            ))}
          </Row>
        ))}
      </Stack>
      <IconButton
        icon="backspace"
        label={t('sync.pairing.deleteDigit')}
        onPress={() => edit((typed) => typed.slice(0, -1))}
      />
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
  const isTv = useDevice().kind === 'tv';
  const submit = form.handleSubmit(({ digits }) => void (busy || onSubmit(digits)));
  return (
    <>
      <FormField
        control={form.control}
        name="digits"
        label={label}
        inputMode="numeric"
        autoComplete="off"
        autoFocus={!isTv}
        onSubmitEditing={() => submit()}
      />
      {isTv && <RemotePad form={form} length={length} />}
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
