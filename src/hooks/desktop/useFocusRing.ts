import { useState } from 'react';
import { Platform, type FocusEvent, type ViewStyle } from 'react-native';
import { themedStyles } from '../usePalette';

interface FocusRing {
  /** The style to add, while the control has a keyboard's or a remote's focus. */
  ring: Pick<ViewStyle, 'outlineStyle' | 'outlineWidth' | 'outlineOffset' | 'outlineColor'> | false;
  onFocus(event: FocusEvent): void;
  onBlur(): void;
}

export function useFocusRing(): FocusRing {
  const { ring } = useStyles();
  const [isShown, setShown] = useState(false);
  return {
    ring: isShown && ring,
    // A browser also focuses what a mouse clicks, which needs no ring.
    onFocus: (event) =>
      setShown(
        Platform.OS !== 'web' || (event.currentTarget as unknown as Element).matches(':focus-visible'),
      ),
    onBlur: () => setShown(false),
  };
}

const useStyles = themedStyles((palette) => ({
  ring: { outlineStyle: 'solid', outlineWidth: 3, outlineOffset: 1, outlineColor: palette.text },
}));
