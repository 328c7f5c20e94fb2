import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';
import { useReducedMotion } from 'react-native-reanimated';

import type { PagerProps } from '../pager';

export function NativePager({
  pageCount,
  pageIndex,
  onSwipe,
  renderPage,
}: PagerProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const pagerRef = useRef<PagerView>(null);
  const nativeIndexRef = useRef(pageIndex);
  const hasDraggedRef = useRef(false);
  const [initialIndex] = useState(pageIndex);
  // Android selects a page only once scrolling stops, so quick swipes run ahead of `pageIndex`.
  const [scrollIndex, setScrollIndex] = useState(pageIndex);

  useEffect(() => {
    const distance = Math.abs(pageIndex - nativeIndexRef.current);
    if (distance === 0) return;
    nativeIndexRef.current = pageIndex;
    hasDraggedRef.current = false;
    if (distance === 1 && !isMotionReduced) pagerRef.current?.setPage(pageIndex);
    else pagerRef.current?.setPageWithoutAnimation(pageIndex);
  }, [pageIndex, isMotionReduced]);

  function handleSelection(selectedIndex: number): void {
    if (selectedIndex === nativeIndexRef.current) return;
    if (hasDraggedRef.current) {
      nativeIndexRef.current = selectedIndex;
      onSwipe(selectedIndex);
    } else {
      // The native view selects a wrong page when it mounts and when it is resized.
      pagerRef.current?.setPageWithoutAnimation(nativeIndexRef.current);
    }
  }

  // PagerView does not virtualize: it needs a child for every page.
  const pages = Array.from({ length: pageCount }, (_, index) => {
    const isScrolledTo = index === scrollIndex || index === scrollIndex + 1;
    const isRendered = isScrolledTo || Math.abs(index - pageIndex) <= 1;
    return (
      <View key={index} renderToHardwareTextureAndroid={isRendered}>
        {isRendered && renderPage(index)}
      </View>
    );
  });

  return (
    <PagerView
      ref={pagerRef}
      initialPage={initialIndex}
      layoutDirection="rtl"
      style={styles.pager}
      onLayout={() => {
        hasDraggedRef.current = false;
      }}
      onPageScrollStateChanged={({ nativeEvent }) => {
        if (nativeEvent.pageScrollState === 'dragging') hasDraggedRef.current = true;
      }}
      onPageScroll={({ nativeEvent }) => setScrollIndex(nativeEvent.position)}
      onPageSelected={({ nativeEvent }) => handleSelection(nativeEvent.position)}
    >
      {pages}
    </PagerView>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1 } });
