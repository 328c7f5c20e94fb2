import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/theme/ThemeContext';
import { COMPACT_MAX_FONT_SCALE, RADII, TOUCH_TARGET } from '@/theme/tokens';

import { AppText } from './AppText';
import type { OptionGroupProps } from './options';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> extends OptionGroupProps<Value> {
  /** `tab` when the options switch the content below, `radio` when they set a value. */
  optionRole?: 'radio' | 'tab';
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  optionRole = 'radio',
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  // Four enlarged labels do not fit a small phone's width.
  const maxFontScale = options.length > 3 ? 1 : COMPACT_MAX_FONT_SCALE;
  const isTabList = optionRole === 'tab';
  return (
    <View
      role={isTabList ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[
        styles.group,
        { backgroundColor: colors.cardFill, borderColor: colors.cardBorder },
        style,
      ]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={optionRole}
            {...(isTabList ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            onPress={() => onChange(option.value)}
            style={styles.option}
          >
            <View style={[styles.pill, isSelected && { backgroundColor: colors.accentTint }]}>
              <AppText
                variant={isSelected ? 'strongDetail' : 'detail'}
                color={isSelected ? 'accent' : 'secondaryText'}
                maxFontScale={maxFontScale}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', borderRadius: RADII.bar, borderWidth: 1 },
  option: { flex: 1, minHeight: TOUCH_TARGET, padding: 4 },
  pill: { flexGrow: 1, borderRadius: RADII.bar, justifyContent: 'center' },
  label: { textAlign: 'center' },
});
