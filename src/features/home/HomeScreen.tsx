import { router } from 'expo-router';
import Locate from 'lucide-react-native/icons/locate';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Logo } from '@/components/Logo';
import { Screen } from '@/components/Screen';
import { ScreenTitle } from '@/components/ScreenTitle';
import { ScrollContent } from '@/components/ScrollContent';
import { openGoToVerse } from '@/features/chapters/goToVerseSheet';
import { getReaderHref } from '@/features/navigation/hrefs';
import { useSettings } from '@/features/preferences/settingsStore';
import type { VerseReference } from '@/quran/types';
import { LIST_GAP } from '@/theme/tokens';

import { ContinueReadingCard } from './ContinueReadingCard';
import { ListPreloader } from './ListPreloader';
import { SectionTiles } from './SectionTiles';
import { Shortcuts } from './Shortcuts';

function openVerse(reference: VerseReference): void {
  router.push(getReaderHref(useSettings.getState().defaultLanguage, reference));
}

export function HomeScreen(): ReactElement {
  return (
    <Screen>
      <ScreenTitle
        title="Rehal"
        leading={<Logo size={36} />}
        trailing={
          <Button
            label="Go to verse"
            variant="secondary"
            glyph={Locate}
            maxFontScale={1}
            onPress={() => openGoToVerse({ onSelect: openVerse })}
            style={styles.goToButton}
          />
        }
      />
      <ScrollContent contentContainerStyle={styles.content}>
        <ContinueReadingCard />
        <SectionTiles />
        <Shortcuts />
      </ScrollContent>
      <ListPreloader />
    </Screen>
  );
}

const styles = StyleSheet.create({
  goToButton: { paddingHorizontal: 12, gap: 6 },
  content: { paddingTop: 2, gap: LIST_GAP },
});
