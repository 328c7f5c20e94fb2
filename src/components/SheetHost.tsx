import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement } from 'react';
import {
  BackHandler,
  Keyboard,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/theme/ThemeContext';
import { DURATIONS_MS, GUTTER, MAX_CONTENT_WIDTH, RADII } from '@/theme/tokens';

import { closeSheet, discardSheet, useSheetStore, type Sheet } from './sheetStore';

export const SHEET_GUTTER = 20;

const ENTER_ANIMATION = { duration: DURATIONS_MS.enter, easing: Easing.out(Easing.cubic) };
const EXIT_ANIMATION = { duration: DURATIONS_MS.exit, easing: Easing.in(Easing.cubic) };
const HANDLE_HEIGHT = 24;
const TALL_SNAP_POINTS = ['100%'];

/** Shows the sheet of `openSheet`. Mounted once, above the navigator. */
export function SheetHost(): ReactElement | null {
  const { sheet, isOpen, sheetKey } = useSheetStore();
  // The store outlives a render error and Android's activity, and a sheet must not return with it.
  useEffect(() => discardSheet, []);
  return sheet && <PresentedSheet key={sheetKey} sheet={sheet} isOpen={isOpen} />;
}

function PresentedSheet({ sheet, isOpen }: { sheet: Sheet; isOpen: boolean }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(-1);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: Math.min(animatedIndex.get() + 1, 1) }));
  const topInset = insets.top + 24;

  useEffect(() => {
    Keyboard.dismiss();
    if (isOpen) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        closeSheet();
        return true;
      });
      return () => subscription.remove();
    }
    sheetRef.current?.forceClose(EXIT_ANIMATION);
    const timer = setTimeout(discardSheet, DURATIONS_MS.exit);
    return () => clearTimeout(timer);
  }, [isOpen]);

  // The closing animation of a replaced sheet can end after its successor has opened.
  function closeIfCurrent(): void {
    if (useSheetStore.getState().sheet === sheet) closeSheet();
  }

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={sheet.label}
      onAccessibilityEscape={closeSheet}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}
      >
        <Pressable role="button" aria-label="Close" onPress={closeSheet} style={styles.fill} />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={ENTER_ANIMATION}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        enablePanDownToClose
        enableOverDrag={false}
        enableContentPanningGesture={!sheet.isTall}
        onClose={closeIfCurrent}
        topInset={topInset}
        style={{ marginHorizontal: Math.max((width - MAX_CONTENT_WIDTH) / 2, 0) }}
        {...(sheet.isTall
          ? { enableDynamicSizing: false, snapPoints: TALL_SNAP_POINTS }
          : { maxDynamicContentSize: height - topInset })}
      >
        {sheet.isTall ? (
          // The library sets its own height only after mounting, too late for a list's first scroll.
          <View style={{ height: height - topInset - HANDLE_HEIGHT }}>{sheet.content}</View>
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom: insets.bottom + GUTTER }]}>
              {sheet.content}
            </View>
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const { colors } = useTheme();
  return <View style={[style, styles.background, { backgroundColor: colors.surface }]} />;
}

function SheetHandle(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.handleArea}>
      <View style={[styles.handle, { backgroundColor: colors.divider }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  closing: { pointerEvents: 'box-only' },
  content: { paddingHorizontal: SHEET_GUTTER },
  background: { borderTopLeftRadius: RADII.bar, borderTopRightRadius: RADII.bar },
  handleArea: { height: HANDLE_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  handle: { width: 40, height: 4, borderRadius: RADII.circle },
});
