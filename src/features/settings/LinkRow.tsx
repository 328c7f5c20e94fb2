import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';

interface LinkRowProps {
  label: string;
  value?: string;
  href: string;
}

export function LinkRow({ label, value, href }: LinkRowProps): ReactElement {
  return (
    <Touchable onPress={() => router.push(href)} style={styles.row}>
      <AppText variant="label" style={styles.label}>
        {label}
      </AppText>
      {value && (
        <AppText variant="caption" color="secondaryText">
          {value}
        </AppText>
      )}
      <Icon glyph={ChevronRight} color="secondaryText" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flex: 1 },
});
