import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Divider } from '@/components/divider';
import { Text } from '@/components/text';
import { colors, sizes, spacing } from '@/components/theme';
import { BookmarkButton } from '@/features/bookmarks/bookmark-button';
import type { CatalogComponent } from '@/features/catalog/catalog-schema';
import { AddNoteButton } from '@/features/notes/add-note-button';

/** The card's actions, voltage level and classification. */
export function CardSummary({
  component,
  onLocate,
}: {
  component: CatalogComponent;
  onLocate: () => void;
}): ReactElement {
  return (
    <View style={styles.summary}>
      <View style={styles.actions}>
        <Button label="Locate in 3D" icon={LocateFixed} onPress={onLocate} style={styles.action} />
        <BookmarkButton targetType="component" targetId={component.id} style={styles.action} />
        <AddNoteButton componentId={component.id} style={styles.action} />
      </View>
      <Divider />
      <View style={styles.facts}>
        <View accessible style={styles.voltage}>
          <Text variant="caption" color={colors.textTertiary}>
            Voltage level
          </Text>
          <Text variant="mono">{component.voltageLevel}</Text>
        </View>
        <View accessible style={styles.classification}>
          <Text variant="caption" color={colors.textTertiary}>
            Classification
          </Text>
          <Text variant="bodyMedium">{component.classification}</Text>
        </View>
      </View>
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, paddingHorizontal: spacing.sm },
  facts: { flexDirection: 'row', gap: spacing.lg },
  voltage: { maxWidth: '48%' },
  classification: { flex: 1, paddingLeft: spacing.lg, borderLeftWidth: sizes.border, borderLeftColor: colors.divider },
});
