import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Callout } from '@/components/callout';
import { STATUS_TONES } from '@/components/status-tones';
import { Text } from '@/components/text';
import { colors, spacing } from '@/components/theme';

export function SafetySection({ precautions }: { precautions: readonly string[] }): ReactElement {
  return (
    <Callout tone="danger" icon={STATUS_TONES.warning.icon} title="Safety precautions">
      {precautions.map((precaution) => (
        <View key={precaution} style={styles.item}>
          <Text aria-hidden color={colors.danger}>
            •
          </Text>
          <Text style={styles.text}>{precaution}</Text>
        </View>
      ))}
    </Callout>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: spacing.md, paddingLeft: spacing.sm },
  text: { flex: 1 },
});
