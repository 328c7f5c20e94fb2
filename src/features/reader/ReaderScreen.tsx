import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Screen } from '@/components/Screen';
import { isTafseerSection } from '@/quran/sections';
import { MAX_CONTENT_WIDTH } from '@/theme/tokens';

import { ReaderHeader } from './ReaderHeader';
import type { ReaderLocation } from './readerLocation';
import { createReaderStore, ReaderStoreContext } from './readerStore';
import { TranslationView } from './TranslationView';
import { useKeepAwakeWhileFocused } from './useKeepAwakeWhileFocused';
import { useRouteSync } from './useRouteSync';

interface ReaderScreenProps {
  location: ReaderLocation;
  /** Shown in the commentary sections. It is passed in because that feature builds on this one. */
  tafseerView: ReactElement;
}

export function ReaderScreen({ location, tafseerView }: ReaderScreenProps): ReactElement {
  const [store] = useState(() => createReaderStore(location));
  const isTafseer = useStore(store, (state) => isTafseerSection(state.target.section));
  useRouteSync(store, location);
  useKeepAwakeWhileFocused();

  return (
    <ReaderStoreContext value={store}>
      <Screen isFullWidth>
        <View style={styles.header}>
          <ReaderHeader />
        </View>
        {isTafseer ? tafseerView : <TranslationView />}
      </Screen>
    </ReaderStoreContext>
  );
}

const styles = StyleSheet.create({
  header: { zIndex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});
