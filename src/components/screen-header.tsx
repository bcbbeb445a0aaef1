import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './icon-button';
import { useGoBack } from './navigation/use-go-back';
import { Text } from './text';
import { sizes, spacing } from './theme';

const LEADING_BUTTONS = {
  back: { icon: ChevronLeft, label: 'Go back' },
  close: { icon: X, label: 'Close' },
};

export interface ScreenHeaderProps {
  title?: string;
  /** Replaces `title` with a heading that has scrolled out of view. It is not a second heading to a screen reader. */
  pinnedTitle?: string;
  leadingButton?: keyof typeof LEADING_BUTTONS;
  /** Shown at the end of the row. */
  action?: ReactNode;
}

/** A transparent header row. It applies no safe-area inset, so it can also be placed over a scene. */
export function ScreenHeader({ title, pinnedTitle, leadingButton = 'back', action }: ScreenHeaderProps): ReactElement {
  const goBack = useGoBack();
  return (
    <View style={styles.header}>
      <IconButton {...LEADING_BUTTONS[leadingButton]} onPress={goBack} />
      {title !== undefined && (
        <Text
          role={pinnedTitle === undefined ? 'heading' : undefined}
          variant="heading"
          numberOfLines={2}
          style={styles.title}
        >
          {pinnedTitle ?? title}
        </Text>
      )}
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    minHeight: sizes.header,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  title: { flex: 1, textAlign: 'center' },
  action: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', minWidth: sizes.touchTarget },
});
