import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The height from the window's bottom edge that the keyboard covers; 0 while it is hidden. */
export function useKeyboardHeight(): number {
  const [reportedHeight, setReportedHeight] = useState(0);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', (event) =>
        setReportedHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener('keyboardDidHide', () => setReportedHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // Android reports the height without the navigation bar, which an edge-to-edge window includes.
  const excludesNavigationBar = Platform.OS === 'android' && reportedHeight > 0;
  return reportedHeight + (excludesNavigationBar ? insets.bottom : 0);
}
