import { useSegments } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { setDockedBarHeight, useBarOffset, useDockedBarHeight } from '@/components/bottomInset';
import { FloatingSlot } from '@/components/FloatingSlot';
import { ToastHost } from '@/components/ToastHost';
import { useKeyboardHeight } from '@/components/useKeyboardHeight';
import { MiniPlayer } from '@/features/audio/MiniPlayer';
import { useIsPlayerOpen } from '@/features/audio/usePlayback';
import { LIST_GAP } from '@/theme/tokens';

function useCurrentBarOffset(): number {
  return useBarOffset(useSegments()[0] === '(tabs)');
}

export function DockedPlayer(): ReactElement | null {
  const bottom = useCurrentBarOffset();
  const isPlayerOpen = useIsPlayerOpen();
  const [playerHeight, setPlayerHeight] = useState(0);

  useEffect(() => {
    setDockedBarHeight(isPlayerOpen ? playerHeight + LIST_GAP : 0);
  }, [isPlayerOpen, playerHeight]);

  if (!isPlayerOpen) return null;
  return (
    <FloatingSlot bottom={bottom}>
      <View onLayout={(event) => setPlayerHeight(event.nativeEvent.layout.height)}>
        <MiniPlayer />
      </View>
    </FloatingSlot>
  );
}

export function DockedToast(): ReactElement {
  const barsHeight = useCurrentBarOffset() + useDockedBarHeight();
  return <ToastHost bottom={Math.max(barsHeight, useKeyboardHeight() + LIST_GAP)} />;
}
