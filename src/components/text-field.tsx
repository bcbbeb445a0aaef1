import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBreakpoints } from './breakpoints';
import { Icon } from './icon';
import { Text } from './text';
import { TextInput, type TextInputProps } from './text-input';
import { colors, radii, sizes, spacing } from './theme';
import { useAnnouncement } from './use-announcement';

interface TextFieldProps extends Omit<TextInputProps, 'maxLength' | 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  error?: string;
  /** Shown as "count / limit". Input past the limit is kept, so that pasted text is never truncated. */
  counter?: { count: number; limit: number };
}

export function TextField({ label, error, counter, style, ...props }: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const { isShort } = useBreakpoints();
  useAnnouncement(error);

  return (
    <View style={styles.field}>
      <View style={styles.row}>
        <Text variant="captionMedium" color={colors.textSecondary} style={styles.rowText}>
          {label}
        </Text>
        {counter && (
          <Text
            aria-label={`${counter.count} of ${counter.limit} characters`}
            variant="monoTag"
            color={counter.count > counter.limit ? colors.danger : colors.textTertiary}
          >
            {`${counter.count} / ${counter.limit}`}
          </Text>
        )}
      </View>
      <TextInput
        aria-label={label}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          props.multiline && isShort && styles.shortMultiline,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
          style,
        ]}
        {...props}
      />
      {error !== undefined && (
        <View style={styles.row}>
          <Icon icon={CircleAlert} size="sm" color={colors.danger} />
          <Text role="alert" variant="caption" color={colors.danger} style={styles.rowText}>
            {error}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  rowText: { flex: 1 },
  input: {
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  // A multiline input scrolls its own text, which keeps the caret in view above the keyboard.
  multiline: { height: sizes.multilineField, textAlignVertical: 'top' },
  shortMultiline: { height: sizes.multilineField / 2 },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
});
