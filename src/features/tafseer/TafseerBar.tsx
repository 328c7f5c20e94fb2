import { useFocusEffect } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useCallback, type ReactElement } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { useBarStyle } from '@/components/useBarStyle';
import { COMPACT_MAX_FONT_SCALE } from '@/theme/tokens';

import { BlockToolbar } from './BlockToolbar';
import { formatSelectionStatus, getSelectedRange, type PassageSelection } from './passage';
import { PassageButtons } from './PassageButtons';
import { usePassageSelection } from './PassageContext';
import type { TafseerRow } from './tafseerRows';

function SelectionBar({ selection }: { selection: PassageSelection }): ReactElement {
  const barStyle = useBarStyle();
  const { setSelection } = usePassageSelection();
  const range = getSelectedRange(selection);

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelection(null);
        return true;
      });
      return () => subscription.remove();
    }, [setSelection]),
  );

  return (
    <View role="toolbar" aria-label="Selected passage" style={[barStyle, styles.selectionBar]}>
      <IconButton
        label="Cancel selection"
        glyph={X}
        color="text"
        onPress={() => setSelection(null)}
      />
      <AppText
        variant="strongDetail"
        aria-live="polite"
        maxFontScale={COMPACT_MAX_FONT_SCALE}
        style={styles.status}
      >
        {formatSelectionStatus(selection)}
      </AppText>
      {range && <PassageButtons block={selection.block} range={range} />}
    </View>
  );
}

/** Guides a passage selection, or else stands in for a block's toolbar once that scrolls away. */
export function TafseerBar({ topRow }: { topRow: TafseerRow }): ReactElement | null {
  const barStyle = useBarStyle();
  const { selection } = usePassageSelection();
  if (selection) return <SelectionBar selection={selection} />;
  if (!('block' in topRow) || topRow.type === 'blockHeader') return null;
  return <BlockToolbar block={topRow.block} style={[barStyle, styles.blockBar]} />;
}

const styles = StyleSheet.create({
  blockBar: { alignSelf: 'center', maxWidth: '100%', paddingLeft: 20, paddingRight: 4 },
  selectionBar: { flexDirection: 'row', alignItems: 'center', padding: 2 },
  status: { flex: 1 },
});
