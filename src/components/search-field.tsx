import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput as NativeTextInput } from 'react-native';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextInput, type TextInputProps } from './text-input';
import { colors, radii, sizes, spacing } from './theme';

interface SearchFieldProps extends Pick<TextInputProps, 'autoFocus' | 'placeholder'> {
  /** The accessible name, and the default placeholder. */
  label: string;
  value: string;
  onChangeText: (value: string) => void;
}

export function SearchField({ label, value, onChangeText, ...props }: SearchFieldProps): ReactElement {
  const inputRef = useRef<NativeTextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  function clearValue(): void {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View style={[styles.field, isFocused && styles.focused]}>
      <Icon icon={Search} size="button" color={colors.textTertiary} />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...props}
      />
      {value !== '' && <IconButton icon={X} label="Clear search" variant="compact" onPress={clearValue} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.button,
    borderWidth: sizes.border,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  input: { flex: 1 },
});
