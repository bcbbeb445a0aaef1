import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBreakpoints } from './breakpoints';
import { Button } from './button';
import { CircuitDrawing } from './circuit-drawing';
import type { IconComponent } from './icon';
import { Text } from './text';
import { colors, sizes, spacing } from './theme';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  /** One sentence that says what to do next. */
  message: string;
  action?: { label: string; icon?: IconComponent; onPress: () => void };
  isError?: boolean;
}

/** The empty, no-match, failed and not-found state. It fills its parent, and scrolls when it does not fit. */
export function EmptyState({ icon, title, message, action, isError }: EmptyStateProps): ReactElement {
  const { isShort } = useBreakpoints();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.screen;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, isShort && styles.shortContent, { paddingBottom }]}
    >
      <CircuitDrawing icon={icon} color={isError ? colors.danger : colors.accent} />
      <View style={styles.message}>
        <Text role="heading" variant="title" style={styles.text}>
          {title}
        </Text>
        <Text color={colors.textSecondary} style={styles.text}>
          {message}
        </Text>
        {action && <Button {...action} style={styles.action} />}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxl, padding: spacing.screen },
  shortContent: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'center', rowGap: spacing.lg },
  message: { width: '100%', maxWidth: sizes.maxMessageWidth, gap: spacing.sm },
  text: { textAlign: 'center' },
  action: { alignSelf: 'center', marginTop: spacing.md, paddingHorizontal: spacing.screen },
});
