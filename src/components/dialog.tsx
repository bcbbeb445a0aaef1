import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { useBreakpoints } from './breakpoints';
import { Button } from './button';
import { DoubleTapOverlay } from './double-tap-guard';
import { Text } from './text';
import { colors, radii, sizes, spacing } from './theme';
import { ModalToastHost } from './toast/toast-host';

interface DialogProps {
  isOpen: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  isConfirmDisabled?: boolean;
  onConfirm: () => void;
  /** Also called for a press on the backdrop and for Android's back button. */
  onCancel: () => void;
  /** Form fields or other content. iOS presents a second dialog only if it is rendered here, inside the first. */
  children?: ReactNode;
}

function DialogPanel({
  title,
  message,
  confirmLabel,
  isDestructive,
  isConfirmDisabled,
  onConfirm,
  onCancel,
  children,
}: Omit<DialogProps, 'isOpen'>): ReactElement {
  // A landscape keyboard leaves about 150 points of height, so a form's buttons move beside its fields.
  const isSideBySide = useBreakpoints().isShort && children !== undefined;

  return (
    <View
      // VoiceOver's escape gesture reaches only the native ancestors of the focused view.
      collapsable={false}
      onAccessibilityEscape={onCancel}
      style={[styles.panel, isSideBySide && styles.sideBySidePanel]}
    >
      <ScrollView
        alwaysBounceVertical={false}
        indicatorStyle="white"
        persistentScrollbar
        keyboardShouldPersistTaps="handled"
        style={isSideBySide && styles.fill}
        contentContainerStyle={isSideBySide ? styles.sideBySideContent : styles.content}
      >
        <Text role="heading" variant={isSideBySide ? 'heading' : 'title'}>
          {title}
        </Text>
        {message !== undefined && <Text color={colors.textSecondary}>{message}</Text>}
        {children}
      </ScrollView>
      <View style={isSideBySide ? styles.sideBySideButtons : styles.buttons}>
        <Button label="Cancel" onPress={() => onCancel()} style={!isSideBySide && styles.rowButton} />
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          size="regular"
          disabled={isConfirmDisabled}
          onPress={() => onConfirm()}
          style={!isSideBySide && styles.rowButton}
        />
      </View>
    </View>
  );
}

/** A modal confirmation or short form. Its content scrolls, and its buttons stay above the keyboard. */
export function Dialog({ isOpen, ...panelProps }: DialogProps): ReactElement {
  return (
    <Modal
      visible={isOpen}
      aria-label={panelProps.title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={() => panelProps.onCancel()}
    >
      <SafeAreaProvider style={styles.backdrop}>
        <SafeAreaView style={styles.fill}>
          <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            <View style={styles.viewport}>
              <Pressable
                aria-hidden
                tabIndex={-1}
                onPress={() => panelProps.onCancel()}
                style={[StyleSheet.absoluteFill, styles.dismissTarget]}
              />
              <DialogPanel {...panelProps} />
            </View>
          </KeyboardAvoidingView>
        </SafeAreaView>
        {isOpen && <ModalToastHost />}
        {isOpen && <DoubleTapOverlay />}
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  backdrop: { backgroundColor: colors.backdrop },
  dismissTarget: { outlineStyle: 'solid', outlineWidth: 0 },
  viewport: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxDialogWidth,
    gap: spacing.screen,
    padding: spacing.screen,
    borderRadius: radii.sheet,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  rowButton: { flexGrow: 1, minWidth: '40%' },
  sideBySidePanel: { flexDirection: 'row', maxWidth: sizes.maxTextWidth, paddingVertical: spacing.md },
  sideBySideContent: { gap: spacing.xs },
  sideBySideButtons: { justifyContent: 'flex-end', gap: spacing.sm },
});
