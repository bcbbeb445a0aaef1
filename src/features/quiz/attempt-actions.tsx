import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { spacing } from '@/components/theme';

interface AttemptActionsProps {
  /** Without it, "New attempt" is the main action. */
  mainAction?: { label: string; onPress: () => void };
  onNewAttempt: () => void;
}

export function AttemptActions({ mainAction, onNewAttempt }: AttemptActionsProps): ReactElement {
  return (
    <View style={styles.row}>
      <Button
        label="New attempt"
        variant={mainAction ? 'secondary' : 'primary'}
        size="large"
        onPress={onNewAttempt}
        style={styles.button}
      />
      {mainAction && <Button {...mainAction} variant="primary" style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});
