import type { ReactElement, Ref } from 'react';
import { TextInput as NativeTextInput, StyleSheet, type TextInputProps as NativeTextInputProps } from 'react-native';

import { colors, sizes, typography, type TextVariant } from './theme';

export interface TextInputProps extends NativeTextInputProps {
  variant?: TextVariant;
  ref?: Ref<NativeTextInput>;
}

/** A themed input without a frame. The field around it shows focus. */
export function TextInput({ variant = 'body', style, ...props }: TextInputProps): ReactElement {
  // iOS misaligns a single-line input that has a lineHeight.
  const { lineHeight, ...font } = typography[variant];
  return (
    <NativeTextInput
      keyboardAppearance="dark"
      placeholderTextColor={colors.textTertiary}
      cursorColor={colors.accent}
      disableFullscreenUI
      style={[styles.input, font, props.multiline && { lineHeight }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: 0,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
