import { useRef, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View, type TextInput as NativeTextInput } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/text';
import { TextInput } from '@/components/text-input';
import { colors, radii, sizes, spacing } from '@/components/theme';
import { formatNumber } from '@/utils/format-number';
import { clamp } from '@/utils/math';

import type { FieldProps } from './field-props';

const MIN_CHARACTER_COUNT = 5;
const MAX_CHARACTER_COUNT = 8;
const NO_BREAK_SPACE = '\u00a0';

/** Shows the value of an input with its unit, and accepts typing. */
export function NumberReadout({ form, input, scrollController }: FieldProps): ReactElement {
  const { value, typedText, error } = useStore(form, (state) => state.fields[input.key]);
  const isRejected = useStore(form, ({ evaluation }) => !evaluation.isValid && evaluation.inputKey === input.key);
  const [isFocused, setIsFocused] = useState(false);
  const [shouldSelectAll, setShouldSelectAll] = useState(false);
  const inputRef = useRef<NativeTextInput>(null);

  // Digit groups are removed for editing. Otherwise, deleting a digit of "24,000" would leave the decimal "24,00".
  const text = typedText ?? (isFocused ? formatNumber(value).replaceAll(',', '') : formatNumber(value));

  function startEditing(): void {
    setIsFocused(true);
    // `selectTextOnFocus` does not serve: removing the digit groups replaces the text, which discards its selection.
    setShouldSelectAll(true);
    scrollController.focusField(input.key);
  }

  function changeText(nextText: string): void {
    setShouldSelectAll(false);
    form.setText(input, nextText);
  }

  function finishEditing(): void {
    setIsFocused(false);
    setShouldSelectAll(false);
    scrollController.blurField(input.key);
    form.commitText(input);
  }

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      style={[styles.frame, isFocused && styles.focused, (isRejected || error !== undefined) && styles.invalid]}
    >
      <View style={styles.number}>
        {/* Blank monospaced text gives the input a width that follows the system text size. */}
        <Text aria-hidden variant="mono">
          {NO_BREAK_SPACE.repeat(clamp(text.length, MIN_CHARACTER_COUNT, MAX_CHARACTER_COUNT))}
        </Text>
        <TextInput
          ref={inputRef}
          aria-label={input.unit ? `${input.label}, ${input.unit}` : input.label}
          variant="mono"
          value={text}
          selection={shouldSelectAll ? { start: 0, end: text.length } : undefined}
          inputMode="decimal"
          enterKeyHint="done"
          autoCorrect={false}
          onFocus={startEditing}
          onChangeText={changeText}
          // The caret event of the focusing tap can arrive in the same batch as `onFocus`, and must not end the selection.
          onSelectionChange={shouldSelectAll ? () => setShouldSelectAll(false) : undefined}
          onBlur={finishEditing}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      {input.unit !== '' && (
        <Text aria-hidden variant="monoCaption" color={colors.textTertiary}>
          {input.unit}
        </Text>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: sizes.readoutWidth,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
    borderRadius: radii.tile,
    borderWidth: sizes.border,
    borderColor: colors.transparent,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  number: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    marginVertical: -sizes.border,
    paddingLeft: spacing.xs,
  },
  input: { textAlign: 'right' },
});
