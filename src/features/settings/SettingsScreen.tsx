import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Screen } from '@/components/Screen';
import { ScreenTitle } from '@/components/ScreenTitle';
import { ScrollContent } from '@/components/ScrollContent';
import { SectionLabel } from '@/components/SectionLabel';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useVerse } from '@/data/useVerse';
import { formatByteCount } from '@/features/audio/formatAudio';
import { useDownloadedByteCount } from '@/features/audio/useDownloads';
import { SettingSwitch, SizeControl } from '@/features/preferences/controls';
import {
  useArabicFontSize,
  useSettings,
  useTextSizeFactor,
  useUpdateSettings,
} from '@/features/preferences/settingsStore';
import { getTranslation } from '@/quran/sections';

import { LinkRow } from './LinkRow';

const LANGUAGE_OPTIONS = [
  { value: 'en', label: 'English' },
  { value: 'ur', label: 'Urdu' },
] as const;

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function SettingsScreen(): ReactElement {
  const theme = useSettings((settings) => settings.theme);
  const updateSettings = useUpdateSettings();
  const downloadedByteCount = useDownloadedByteCount();
  return (
    <Screen>
      <ScreenTitle title="Settings" />
      <ScrollContent style={styles.scrollView}>
        <SectionLabel>Reading</SectionLabel>
        <ReadingSettings />

        <SectionLabel>Appearance</SectionLabel>
        <SegmentedControl
          label="Theme"
          options={THEME_OPTIONS}
          value={theme}
          onChange={(value) => updateSettings({ theme: value })}
        />

        <SectionLabel>Audio</SectionLabel>
        <Card style={styles.group}>
          <SettingSwitch setting="allowCellular" />
          <Divider />
          <LinkRow
            label="Downloads"
            value={formatByteCount(downloadedByteCount)}
            href="/downloads"
          />
        </Card>

        <SectionLabel>Rehal</SectionLabel>
        <Card style={styles.group}>
          <LinkRow label="About and credits" href="/about" />
        </Card>
      </ScrollContent>
    </Screen>
  );
}

function ReadingSettings(): ReactElement {
  const language = useSettings((settings) => settings.defaultLanguage);
  const updateSettings = useUpdateSettings();
  const arabicFontSize = useArabicFontSize();
  const textSizeFactor = useTextSizeFactor();
  const sampleVerse = useVerse('1:1').data;
  return (
    <Card style={styles.group}>
      <SizeControl setting="arabicSize">
        <AppText aria-hidden variant="quran" fontSize={arabicFontSize} style={styles.sample}>
          {sampleVerse?.arabic}
        </AppText>
      </SizeControl>
      <Divider />
      <SizeControl setting="textSize">
        <AppText
          aria-hidden
          variant={language === 'ur' ? 'urdu' : 'body'}
          sizeFactor={textSizeFactor}
          style={styles.sample}
        >
          {sampleVerse && getTranslation(sampleVerse, language)}
        </AppText>
      </SizeControl>
      <Divider />
      <SettingSwitch setting="showTransliteration" />
      <Divider />
      <SettingSwitch setting="showRomanUrdu" />
      <Divider />
      <View style={styles.languageRow}>
        <AppText variant="label">Default translation</AppText>
        <SegmentedControl
          label="Default translation"
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={(value) => updateSettings({ defaultLanguage: value })}
          style={styles.languageControl}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginTop: -10 },
  group: { paddingVertical: 2 },
  sample: { textAlign: 'center' },
  languageRow: {
    paddingVertical: 12,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 20,
    rowGap: 8,
  },
  languageControl: { flexGrow: 1, flexBasis: 160 },
});
