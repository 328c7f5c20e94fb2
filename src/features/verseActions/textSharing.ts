import * as Clipboard from 'expo-clipboard';
import { useCallback } from 'react';

import { showToast } from '@/components/toastStore';
import { useServices } from '@/services/ServicesContext';

export async function copyText(text: string): Promise<void> {
  const isCopied = await Clipboard.setStringAsync(text).catch(() => false);
  showToast(
    isCopied ? { message: 'Copied' } : { tone: 'error', message: 'The text could not be copied.' },
  );
}

export function useShareText(): (text: string) => void {
  const { shareText } = useServices();
  return useCallback(
    (text) => {
      shareText(text).catch(() =>
        showToast({ tone: 'error', message: 'The text could not be shared. Try Copy instead.' }),
      );
    },
    [shareText],
  );
}
