import { StyleSheet, View } from 'react-native';

import { LIST_GAP } from '@/theme/tokens';

import { AppText } from './AppText';
import { Button, type ButtonVariant } from './Button';
import type { IconGlyph } from './Icon';
import { SheetHeader } from './SheetHeader';
import { closeSheet, openSheet } from './sheetStore';

interface Prompt {
  title: string;
  message: string;
  cancelLabel?: string;
}

interface ChoicePrompt<Value> extends Prompt {
  choices: { value: Value; label: string; variant?: ButtonVariant; glyph?: IconGlyph }[];
}

/** Asks in a sheet. Resolves with the chosen value, or null when the sheet is dismissed. */
export function requestChoice<const Value>(prompt: ChoicePrompt<Value>): Promise<Value | null> {
  return new Promise((resolve) => {
    openSheet({
      label: prompt.title,
      onClose: () => resolve(null),
      content: (
        <>
          <SheetHeader title={prompt.title}>
            <AppText color="secondaryText">{prompt.message}</AppText>
          </SheetHeader>
          <View style={styles.buttons}>
            {prompt.choices.map(({ value, ...buttonProps }) => (
              <Button
                key={buttonProps.label}
                {...buttonProps}
                onPress={() => {
                  resolve(value);
                  closeSheet();
                }}
              />
            ))}
            <Button label={prompt.cancelLabel ?? 'Cancel'} variant="text" onPress={closeSheet} />
          </View>
        </>
      ),
    });
  });
}

interface ConfirmationPrompt extends Prompt {
  confirmLabel: string;
  isDestructive?: boolean;
}

export async function requestConfirmation({
  confirmLabel,
  isDestructive = false,
  ...prompt
}: ConfirmationPrompt): Promise<boolean> {
  const variant = isDestructive ? 'destructive' : 'primary';
  const choice = await requestChoice({
    ...prompt,
    choices: [{ value: true, label: confirmLabel, variant }],
  });
  return choice ?? false;
}

const styles = StyleSheet.create({ buttons: { paddingTop: 6, gap: LIST_GAP } });
