import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/ThemeContext';
import { GUTTER, RADII, TOUCH_TARGET } from '@/theme/tokens';

import { AppText } from './AppText';
import type { OptionGroupProps } from './options';
import { Touchable } from './Touchable';

/** One choice among chips, in a row that spans the screen and scrolls sideways. */
export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: OptionGroupProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <View role="radiogroup" aria-label={label} style={styles.row}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.target}
            >
              <View
                style={[
                  styles.chip,
                  isSelected
                    ? { backgroundColor: colors.accentTint, borderColor: colors.accent }
                    : { backgroundColor: colors.cardFill, borderColor: colors.cardBorder },
                ]}
              >
                <AppText
                  variant={isSelected ? 'strongDetail' : 'detail'}
                  color={isSelected ? 'accent' : 'secondaryText'}
                  fontSize={14}
                  maxFontScale={1.5}
                >
                  {option.label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  row: { flexDirection: 'row', gap: 6, paddingHorizontal: GUTTER },
  target: { minHeight: TOUCH_TARGET, paddingVertical: 4 },
  chip: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: 10,
    borderRadius: RADII.chip,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
