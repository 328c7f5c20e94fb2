import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { isRightToLeft } from '@/quran/textDirection';
import { useTheme } from '@/theme/ThemeContext';
import { COMPACT_MAX_FONT_SCALE, GUTTER, RADII, TOUCH_TARGET } from '@/theme/tokens';

import { useTextStyle } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { useInputColors } from './useInputColors';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  label,
  value,
  onChangeText,
  style,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const { colors } = useTheme();
  const inputColors = useInputColors();
  const { color, fontSize } = useTextStyle({
    variant: 'label',
    maxFontScale: COMPACT_MAX_FONT_SCALE,
  });
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = isFocused ? colors.accent : colors.cardBorder;
  return (
    <View style={[styles.field, { backgroundColor: colors.cardFill, borderColor }, style]}>
      <Icon glyph={Search} color="secondaryText" size={20} />
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholder={label}
        {...inputColors}
        allowFontScaling={false}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color, fontSize }, isRightToLeft(value) && styles.rightToLeft]}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          label="Clear"
          glyph={X}
          color="secondaryText"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingLeft: GUTTER,
    borderRadius: RADII.bar,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 10,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  rightToLeft: { textAlign: 'right' },
});
