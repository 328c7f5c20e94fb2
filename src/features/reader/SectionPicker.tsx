import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useCardStyle } from '@/components/Card';
import { Touchable } from '@/components/Touchable';
import { SECTION_AUTHORS, SECTION_TITLES } from '@/quran/sections';
import { TEXT_SECTIONS, type TextSection } from '@/quran/types';
import { COMPACT_MAX_FONT_SCALE, RADII, TOUCH_TARGET } from '@/theme/tokens';

interface SectionPickerProps {
  section: TextSection;
  onChange: (section: TextSection) => void;
}

export function SectionPicker({ section, onChange }: SectionPickerProps): ReactElement {
  const selectedStyle = useCardStyle(true);
  const unselectedStyle = useCardStyle(false);
  return (
    <View role="radiogroup" aria-label="Section" style={styles.grid}>
      {TEXT_SECTIONS.map((option) => {
        const isSelected = option === section;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option)}
            style={[isSelected ? selectedStyle : unselectedStyle, styles.option]}
          >
            <AppText
              variant="strongDetail"
              color={isSelected ? 'accent' : 'text'}
              maxFontScale={COMPACT_MAX_FONT_SCALE}
            >
              {SECTION_TITLES[option]}
            </AppText>
            <AppText
              variant="caption"
              fontSize={12}
              color="secondaryText"
              maxFontScale={COMPACT_MAX_FONT_SCALE}
            >
              {SECTION_AUTHORS[option]}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginBottom: 4 },
  option: {
    flexGrow: 1,
    flexBasis: '45%',
    minHeight: TOUCH_TARGET,
    paddingVertical: 9,
    paddingHorizontal: 12,
    borderRadius: RADII.chip,
    justifyContent: 'center',
  },
});
