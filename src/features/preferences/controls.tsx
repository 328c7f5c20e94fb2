import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { Option } from '@/components/options';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SwitchRow } from '@/components/SwitchRow';
import type { SizeSetting } from '@/theme/tokens';

import { useSettings, useUpdateSettings } from './settingsStore';

export const SIZE_OPTIONS: Option<SizeSetting>[] = [
  { value: 'small', label: 'Small' },
  { value: 'medium', label: 'Medium' },
  { value: 'large', label: 'Large' },
];

const SIZE_LABELS = { arabicSize: 'Arabic size', textSize: 'Text size' };

interface SizeControlProps {
  setting: keyof typeof SIZE_LABELS;
  /** A sample, shown between the label and the options. */
  children?: ReactNode;
}

export function SizeControl({ setting, children }: SizeControlProps): ReactElement {
  const size = useSettings((settings) => settings[setting]);
  const updateSettings = useUpdateSettings();
  return (
    <View style={styles.sizeControl}>
      <AppText variant="label">{SIZE_LABELS[setting]}</AppText>
      {children}
      <SegmentedControl
        label={SIZE_LABELS[setting]}
        options={SIZE_OPTIONS}
        value={size}
        onChange={(value) => updateSettings({ [setting]: value })}
      />
    </View>
  );
}

const SWITCH_TEXTS = {
  showTransliteration: { label: 'Transliteration', description: 'Arabic in English letters' },
  showRomanUrdu: { label: 'Roman Urdu', description: 'Under the Urdu translation' },
  allowCellular: { label: 'Download over mobile data', description: 'When off, Rehal asks first' },
};

export function SettingSwitch({ setting }: { setting: keyof typeof SWITCH_TEXTS }): ReactElement {
  const isOn = useSettings((settings) => settings[setting]);
  const updateSettings = useUpdateSettings();
  return (
    <SwitchRow
      {...SWITCH_TEXTS[setting]}
      isOn={isOn}
      onChange={(value) => updateSettings({ [setting]: value })}
    />
  );
}

const styles = StyleSheet.create({ sizeControl: { paddingVertical: 12, gap: 8 } });
