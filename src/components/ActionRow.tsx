import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon, type IconGlyph } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface ActionRowProps {
  label: string;
  description?: string;
  glyph: IconGlyph;
  onPress: () => void;
  trailing?: ReactNode;
}

/** A row of a sheet's list of actions. */
export function ActionRow({
  label,
  description,
  glyph,
  onPress,
  trailing,
}: ActionRowProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconTile>
        <Icon glyph={glyph} size={20} />
      </IconTile>
      <View style={styles.labels}>
        <AppText variant="label">{label}</AppText>
        {description && (
          <AppText variant="caption" color="secondaryText">
            {description}
          </AppText>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingVertical: 6, flexDirection: 'row', alignItems: 'center', gap: 12 },
  labels: { flex: 1 },
});
