import { useSegments } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { setDockedBarHeight, useBarOffset, useDockedBarHeight } from '@/components/bottomInset';
import { BottomFade } from '@/components/BottomFade';
import { FloatingSlot } from '@/components/FloatingSlot';
import { ToastHost } from '@/components/ToastHost';
import { useKeyboardHeight } from '@/components/useKeyboardHeight';
import { MiniPlayer } from '@/features/audio/MiniPlayer';
import { useIsPlayerOpen } from '@/features/audio/usePlayback';
import { LIST_GAP } from '@/theme/tokens';

function useIsTabScreen(): boolean {
  return useSegments()[0] === '(tabs)';
}

export function DockedPlayer(): ReactElement | null {
  const isTabScreen = useIsTabScreen();
  const bottom = useBarOffset(isTabScreen);
  const isPlayerOpen = useIsPlayerOpen();
  const [playerHeight, setPlayerHeight] = useState(0);

  useEffect(() => {
    setDockedBarHeight(isPlayerOpen ? playerHeight + LIST_GAP : 0);
  }, [isPlayerOpen, playerHeight]);

  if (!isPlayerOpen) return null;
  return (
    <>
      {!isTabScreen && <BottomFade height={bottom + playerHeight} />}
      <FloatingSlot bottom={bottom}>
        <View onLayout={(event) => setPlayerHeight(event.nativeEvent.layout.height)}>
          <MiniPlayer />
        </View>
      </FloatingSlot>
    </>
  );
}

export function DockedToast(): ReactElement {
  const barsHeight = useBarOffset(useIsTabScreen()) + useDockedBarHeight();
  return <ToastHost bottom={Math.max(barsHeight, useKeyboardHeight() + LIST_GAP)} />;
}
