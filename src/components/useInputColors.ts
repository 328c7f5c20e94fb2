import { Platform, type TextInputProps } from 'react-native';

import { useTheme } from '@/theme/ThemeContext';

/** Appended to a hexadecimal colour: 30% opacity. */
const SELECTION_ALPHA = '4d';

/** The theme's colours for a `TextInput`'s placeholder, caret, selection and keyboard. */
export function useInputColors(): TextInputProps {
  const { colors, scheme } = useTheme();
  return {
    placeholderTextColor: colors.secondaryText,
    keyboardAppearance: scheme,
    cursorColor: colors.accent,
    selectionHandleColor: colors.accent,
    // iOS makes the selection translucent itself. Android would draw it opaque behind the text.
    selectionColor: Platform.OS === 'android' ? colors.accent + SELECTION_ALPHA : colors.accent,
  };
}
