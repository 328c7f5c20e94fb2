import AudioLines from 'lucide-react-native/icons/audio-lines';
import BookOpen from 'lucide-react-native/icons/book-open';
import Hash from 'lucide-react-native/icons/hash';
import Languages from 'lucide-react-native/icons/languages';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Type from 'lucide-react-native/icons/type';
import { Fragment, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText, type TextAppearance } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Icon, type IconGlyph } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ScrollContent } from '@/components/ScrollContent';
import { SectionLabel } from '@/components/SectionLabel';
import { Touchable } from '@/components/Touchable';
import type { SearchScope } from '@/quran/searchResults';

export interface SearchExample {
  text: string;
  scope: SearchScope;
  isPhonetic?: boolean;
  description: string;
  glyph: IconGlyph;
  appearance?: TextAppearance;
}

const EXAMPLES: SearchExample[] = [
  { text: 'patience and prayer', scope: 'en', description: 'In English', glyph: Type },
  {
    text: 'الصبر',
    scope: 'ar',
    description: 'In Arabic',
    glyph: BookOpen,
    appearance: { variant: 'arabic', fontSize: 21 },
  },
  {
    text: 'رحمت',
    scope: 'ur',
    description: 'In Urdu',
    glyph: Languages,
    appearance: { variant: 'urdu', fontSize: 17 },
  },
  {
    text: 'alhamdulillah',
    scope: 'ar',
    isPhonetic: true,
    description: 'By sound',
    glyph: AudioLines,
  },
  { text: 'Zamzam', scope: 'all', description: 'In the tafseer', glyph: ScrollText },
  { text: '2:255', scope: 'all', description: 'By reference', glyph: Hash },
];

interface SearchExamplesProps {
  onSelect: (example: SearchExample) => void;
}

export function SearchExamples({ onSelect }: SearchExamplesProps): ReactElement {
  return (
    <ScrollContent onScrollBeginDrag={Keyboard.dismiss}>
      <SectionLabel>Try a search</SectionLabel>
      <Card style={styles.card}>
        {EXAMPLES.map((example, index) => (
          <Fragment key={example.text}>
            {index > 0 && <Divider />}
            <Touchable
              aria-label={`${example.description}: ${example.text}`}
              onPress={() => onSelect(example)}
              style={styles.row}
            >
              <IconTile>
                <Icon glyph={example.glyph} size={20} />
              </IconTile>
              <View style={styles.labels}>
                <AppText variant="label" {...example.appearance}>
                  {example.text}
                </AppText>
                <AppText variant="caption" color="secondaryText">
                  {example.description}
                </AppText>
              </View>
            </Touchable>
          </Fragment>
        ))}
      </Card>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2, paddingHorizontal: 14 },
  row: { minHeight: 58, paddingVertical: 6, flexDirection: 'row', alignItems: 'center', gap: 12 },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});
