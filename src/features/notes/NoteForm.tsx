import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText, useTextStyle } from '@/components/AppText';
import { useBottomInset } from '@/components/bottomInset';
import { Button } from '@/components/Button';
import { formatCount } from '@/components/formatCount';
import { useInputColors } from '@/components/useInputColors';
import { useKeyboardHeight } from '@/components/useKeyboardHeight';
import { isRightToLeft } from '@/quran/textDirection';
import { useTheme } from '@/theme/ThemeContext';
import { COMPACT_MAX_FONT_SCALE, GUTTER, LIST_GAP, RADII, TOUCH_TARGET } from '@/theme/tokens';

import { cancelAndClose, deleteAndClose, saveAndClose } from './noteCommands';
import { countCodePoints, MAX_NOTE_LENGTH } from './noteLength';
import type { DraftStatus, NoteSession } from './noteSession';
import { NoteVerseCard } from './NoteVerseCard';

/** With less height above the keyboard, the field needs all of it. */
const MIN_HEIGHT_FOR_VERSE = 380;
const MIN_WIDTH_FOR_ONE_LINE_TITLE = 375;

const DRAFT_LABELS: Record<DraftStatus, string> = {
  none: '',
  restored: 'Draft restored · ',
  saved: 'Draft saved · ',
  failed: 'Draft not saved · ',
};

interface NoteFormProps {
  title: string;
  session: NoteSession;
}

export function NoteForm({ title, session }: NoteFormProps): ReactElement {
  const { text, draftStatus } = useStore(session.store);
  const keyboardHeight = useKeyboardHeight();
  const bottomInset = useBottomInset();
  const windowHeight = useWindowDimensions().height;
  const isKeyboardOpen = keyboardHeight > 0;
  const showsVerse = !isKeyboardOpen || windowHeight - keyboardHeight >= MIN_HEIGHT_FOR_VERSE;
  const isEmpty = session.savedBody === null && text.trim() === '';
  const length = countCodePoints(text);

  return (
    <View style={[styles.form, { paddingBottom: Math.max(keyboardHeight, bottomInset) }]}>
      <View style={styles.header}>
        <Button
          label="Cancel"
          variant="text"
          maxFontScale={COMPACT_MAX_FONT_SCALE}
          onPress={() => void cancelAndClose(session)}
        />
        <NoteTitle title={title} />
        <Button
          label="Save"
          isDisabled={isEmpty}
          maxFontScale={COMPACT_MAX_FONT_SCALE}
          onPress={() => void saveAndClose(session)}
        />
      </View>
      {showsVerse && <NoteVerseCard verseId={session.verseId} isCompact={isKeyboardOpen} />}
      <NoteField text={text} onChangeText={(nextText) => session.changeText(nextText)} />
      <View style={styles.footer}>
        {!isEmpty && (
          <Button
            label="Delete"
            variant="textDestructive"
            glyph={Trash}
            maxFontScale={COMPACT_MAX_FONT_SCALE}
            onPress={() => void deleteAndClose(session)}
          />
        )}
        <AppText
          variant="caption"
          color={draftStatus === 'failed' || length === MAX_NOTE_LENGTH ? 'error' : 'secondaryText'}
          maxFontScale={COMPACT_MAX_FONT_SCALE}
          style={styles.counter}
        >
          {`${DRAFT_LABELS[draftStatus]}${formatCount(length)} / ${formatCount(MAX_NOTE_LENGTH)}`}
        </AppText>
      </View>
    </View>
  );
}

function NoteTitle({ title }: { title: string }): ReactElement {
  const { width } = useWindowDimensions();
  const fitsOneLine = width / useTheme().fontScale >= MIN_WIDTH_FOR_ONE_LINE_TITLE;
  return (
    <AppText
      role="heading"
      variant="cardTitle"
      fontSize={fitsOneLine ? undefined : 16}
      maxFontScale={fitsOneLine ? COMPACT_MAX_FONT_SCALE : 1}
      style={styles.title}
    >
      {title}
    </AppText>
  );
}

interface NoteFieldProps {
  text: string;
  onChangeText: (text: string) => void;
}

function NoteField({ text, onChangeText }: NoteFieldProps): ReactElement {
  const { colors } = useTheme();
  const inputColors = useInputColors();
  const textStyle = useTextStyle({ variant: isRightToLeft(text) ? 'urdu' : 'body' });
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = isFocused ? colors.accent : colors.cardBorder;
  return (
    <TextInput
      aria-label="Note"
      multiline
      autoFocus={text === ''}
      value={text}
      onChangeText={onChangeText}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      placeholder="Write a note on this verse"
      {...inputColors}
      allowFontScaling={false}
      style={[styles.field, textStyle, { backgroundColor: colors.surface, borderColor }]}
    />
  );
}

const styles = StyleSheet.create({
  form: { flex: 1, paddingHorizontal: GUTTER },
  header: { paddingVertical: 8, flexDirection: 'row', alignItems: 'center', gap: LIST_GAP },
  title: { flex: 1, paddingTop: 3, textAlign: 'center' },
  field: {
    flex: 1,
    paddingTop: 12,
    paddingBottom: 12,
    paddingHorizontal: GUTTER,
    borderRadius: RADII.card,
    borderWidth: 1,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  footer: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center' },
  counter: { flex: 1, paddingRight: 4, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
