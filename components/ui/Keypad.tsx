import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { themedStyles } from '../../src/hooks/usePalette';
import { RADIUS, SPACE, tint } from '../../src/theme';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface KeypadProps {
  label: string;
  value: string;
  hasDecimals: boolean;
  onChange(value: string): void;
}

/** Many remotes have no number keys, and a TV's own keyboard covers the form. */
export function Keypad({ label, value, hasDecimals, onChange }: KeypadProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row role="group" aria-label={label} gap="sm" wrap style={styles.pad}>
      {[...(hasDecimals ? '1234567890.' : '1234567890')].map((key) => (
        <Touchable
          key={key}
          label={key === '.' ? t('desktop.keypad.decimalPoint') : key}
          style={styles.key}
          onPress={() => onChange(value + key)}
        >
          <Text variant="heading">{key}</Text>
        </Touchable>
      ))}
      <Touchable
        label={t('desktop.keypad.deleteDigit')}
        style={styles.key}
        onPress={() => onChange(value.slice(0, -1))}
      >
        <Icon name="backspace" size={24} />
      </Touchable>
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  pad: { marginVertical: SPACE.xs },
  key: {
    // Six to a row.
    flexBasis: '14%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
    backgroundColor: tint(palette.text, 0.08),
  },
}));
