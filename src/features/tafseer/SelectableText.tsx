import type { ReactElement, ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  Text,
  TextInput,
  type StyleProp,
  type TextStyle,
} from 'react-native';

import { useTextStyle, type TextAppearance } from '@/components/AppText';

interface SelectableTextProps extends TextAppearance {
  isSelectable: boolean;
  style?: StyleProp<TextStyle>;
  children: ReactNode;
}

/** On iOS a selectable Text can only be copied whole, so a read-only TextInput takes its place. */
export function SelectableText({
  isSelectable,
  style,
  children,
  ...appearance
}: SelectableTextProps): ReactElement {
  const textStyle = useTextStyle(appearance);
  if (isSelectable && Platform.OS === 'ios') {
    return (
      <TextInput
        readOnly
        multiline
        scrollEnabled={false}
        allowFontScaling={false}
        style={[textStyle, styles.input, style]}
      >
        <Text allowFontScaling={false} style={textStyle}>
          {children}
        </Text>
      </TextInput>
    );
  }
  return (
    <Text selectable={isSelectable} allowFontScaling={false} style={[textStyle, style]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ input: { paddingVertical: 0 } });
