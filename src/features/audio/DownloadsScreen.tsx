import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import Headphones from 'lucide-react-native/icons/headphones';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useBottomInset } from '@/components/bottomInset';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { HeaderBar } from '@/components/HeaderBar';
import { Screen } from '@/components/Screen';
import { SectionLabel } from '@/components/SectionLabel';
import { EmptyState } from '@/components/states';
import type { AudioDownload } from '@/data/audioDownloads';
import { goBack } from '@/features/navigation/goBack';
import { GUTTER, LIST_GAP } from '@/theme/tokens';

import { confirmDeleteAll } from './downloadActions';
import { DownloadRow } from './DownloadRow';
import { sortByQueuePosition, type Downloads } from './downloadRules';
import { formatByteCount } from './formatAudio';
import { useDownloadedByteCount, useDownloads } from './useDownloads';

/** A section's title or a download. */
type ListItem = string | AudioDownload;

function createSection(title: string, downloads: AudioDownload[]): ListItem[] {
  return downloads.length > 0 ? [title, ...downloads] : [];
}

function createListItems(downloads: Downloads): ListItem[] {
  const sortedDownloads = sortByQueuePosition(downloads);
  const incomplete = sortedDownloads.filter(({ state }) => state !== 'done');
  const complete = sortedDownloads.filter(({ state }) => state === 'done');
  return [
    ...createSection('In progress', incomplete),
    ...createSection(
      'Downloaded',
      complete.sort((left, right) => left.chapter - right.chapter),
    ),
  ];
}

function renderItem({ item }: { item: ListItem }): ReactElement {
  if (typeof item !== 'string') return <DownloadRow download={item} />;
  return (
    <View style={styles.sectionLabel}>
      <SectionLabel>{item}</SectionLabel>
    </View>
  );
}

function StorageSummary(): ReactElement {
  const byteCount = useDownloadedByteCount();
  return (
    <Card style={styles.summary}>
      <View accessible>
        <AppText variant="screenTitle">{formatByteCount(byteCount)}</AppText>
        <AppText variant="caption" color="secondaryText">
          Used on this phone
        </AppText>
      </View>
      <Button
        label="Delete all"
        variant="secondaryDestructive"
        onPress={() => void confirmDeleteAll()}
      />
    </Card>
  );
}

export function DownloadsScreen(): ReactElement {
  const items = createListItems(useDownloads((downloads) => downloads));
  const paddingBottom = useBottomInset() + GUTTER;
  return (
    <Screen>
      <HeaderBar title="Downloads" onBack={goBack} />
      {items.length === 0 ? (
        <EmptyState
          glyph={Headphones}
          title="No downloads yet"
          message="Tap the download icon beside a chapter to listen to it without a connection."
          action={{ label: 'Choose chapters', onPress: () => router.dismissTo('/chapters') }}
        />
      ) : (
        <FlashList
          data={items}
          renderItem={renderItem}
          keyExtractor={(item) => (typeof item === 'string' ? item : String(item.chapter))}
          getItemType={(item) => typeof item}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={StorageSummary}
          contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {
    marginBottom: LIST_GAP,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: LIST_GAP,
  },
  // The card above already ends with a gap.
  sectionLabel: { marginTop: -LIST_GAP },
});
