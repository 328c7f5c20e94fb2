import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useFocusEffect } from 'expo-router';
import { useCallback, useId } from 'react';

/** expo-keep-awake's own hook would also hold the lock while another screen covers this one. */
export function useKeepAwakeWhileFocused(): void {
  const tag = useId();
  useFocusEffect(
    useCallback(() => {
      // The system may refuse the lock, and reading works without it.
      const activation = activateKeepAwakeAsync(tag);
      activation.catch(() => undefined);
      return () => void activation.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
    }, [tag]),
  );
}
