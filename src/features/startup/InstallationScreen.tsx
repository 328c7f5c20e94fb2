import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Logo } from '@/components/Logo';
import { Screen } from '@/components/Screen';
import { useTheme } from '@/theme/ThemeContext';

export function InstallationScreen(): ReactElement {
  const { colors } = useTheme();
  return (
    <Screen>
      <View style={styles.content}>
        <Logo size={112} />
        <AppText role="heading" variant="title" style={styles.text}>
          Getting ready
        </AppText>
        <AppText color="secondaryText" style={styles.text}>
          Setting up the Quran, translations and commentary for reading offline.
        </AppText>
        <ActivityIndicator aria-label="Setting up" color={colors.accent} style={styles.spinner} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: 32, gap: 6 },
  text: { maxWidth: 320, textAlign: 'center' },
  spinner: { marginTop: 20 },
});
