import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import type { Option } from '@/components/options';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SheetHeader } from '@/components/SheetHeader';
import { openSheet } from '@/components/sheetStore';
import { SIZE_OPTIONS } from '@/features/preferences/controls';
import { useSettings, useUpdateSettings } from '@/features/preferences/settingsStore';
import type { SizeSetting } from '@/theme/tokens';

const TITLE = 'Display';
const OPTIONS: Option<SizeSetting | 'fit'>[] = [
  { value: 'fit', label: 'Fit page' },
  ...SIZE_OPTIONS,
];

export function openDisplaySheet(): void {
  openSheet({ label: TITLE, content: <DisplayOptions /> });
}

function DisplayOptions(): ReactElement {
  const size = useSettings((settings) => (settings.mushafFitPage ? 'fit' : settings.arabicSize));
  const updateSettings = useUpdateSettings();
  return (
    <>
      <SheetHeader title={TITLE} />
      <AppText variant="label" style={styles.label}>
        Arabic size
      </AppText>
      <SegmentedControl
        label="Arabic size"
        options={OPTIONS}
        value={size}
        onChange={(value) =>
          updateSettings(value === 'fit' ? { mushafFitPage: true } : { arabicSize: value })
        }
      />
      <AppText variant="caption" color="secondaryText" style={styles.explanation}>
        Fit page keeps the printed lines. The other sizes also apply to the translations, and wrap a
        page whose lines do not fit.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: 8 },
  explanation: { marginTop: 12, marginBottom: 8 },
});
