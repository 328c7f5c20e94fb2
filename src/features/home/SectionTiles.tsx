import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Languages from 'lucide-react-native/icons/languages';
import LibraryBig from 'lucide-react-native/icons/library-big';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { TouchableCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { useVerse } from '@/data/useVerse';
import { getChaptersHref, getMushafHref } from '@/features/navigation/hrefs';
import { useLastPosition } from '@/features/position/positionStore';
import { SECTION_AUTHORS, SECTION_TITLES } from '@/quran/sections';
import type { TextSection } from '@/quran/types';
import { LIST_GAP } from '@/theme/tokens';

export function SectionTiles(): ReactElement {
  // The Mushaf opens at the page of the verse that was read last, in any section.
  const lastVerse = useVerse(useLastPosition()?.verseId ?? '1:1').data;
  return (
    <>
      <View style={styles.row}>
        <Tile
          title="Mushaf"
          subtitle="604 printed pages"
          href={getMushafHref(lastVerse?.mushafPage ?? 1)}
          icon={<Icon glyph={BookOpen} size={20} />}
        />
        <Tile
          title="Search"
          subtitle="By word or by sound"
          href="/search"
          icon={<Icon glyph={Search} size={20} />}
        />
      </View>
      <View style={styles.row}>
        <SectionTile section="en" icon={<Icon glyph={Languages} size={20} />} />
        <SectionTile section="tafseerEn" icon={<Icon glyph={ScrollText} size={20} />} />
      </View>
      <View style={styles.row}>
        <SectionTile
          section="ur"
          icon={
            <AppText variant="arabic" color="accent" fontSize={19} maxFontScale={1}>
              اب
            </AppText>
          }
        />
        <SectionTile section="tafseerUr" icon={<Icon glyph={LibraryBig} size={20} />} />
      </View>
    </>
  );
}

function SectionTile({ section, icon }: { section: TextSection; icon: ReactNode }): ReactElement {
  return (
    <Tile
      title={SECTION_TITLES[section]}
      subtitle={SECTION_AUTHORS[section]}
      href={getChaptersHref(section)}
      icon={icon}
    />
  );
}

interface TileProps {
  title: string;
  subtitle: string;
  href: string;
  icon: ReactNode;
}

function Tile({ title, subtitle, href, icon }: TileProps): ReactElement {
  return (
    <TouchableCard
      aria-label={title}
      accessibilityHint={subtitle}
      onPress={() => router.navigate(href)}
      style={styles.tile}
    >
      <IconTile>{icon}</IconTile>
      <AppText variant="strongLabel" fontSize={15} maxFontScale={1.4} style={styles.title}>
        {title}
      </AppText>
      <AppText variant="caption" color="secondaryText" fontSize={12.5} maxFontScale={1.4}>
        {subtitle}
      </AppText>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: LIST_GAP },
  tile: { flex: 1, padding: 13 },
  title: { marginTop: 8 },
});
