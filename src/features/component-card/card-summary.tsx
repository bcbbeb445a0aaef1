import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/button';
import { Divider } from '@/components/divider';
import { Text } from '@/components/text';
import { colors, radii, sizes, spacing } from '@/components/theme';
import { BookmarkButton } from '@/features/bookmarks/bookmark-button';
import { getComponent } from '@/features/catalog/components';
import { AddNoteButton } from '@/features/notes/add-note-button';
import { useSceneStatus } from '@/features/scene/scene-status-store';
import { getComponentDevices, type Device } from '@/features/station/devices';

/** In a narrower window, three labeled actions do not fit one row. */
const MIN_LABELED_ACTIONS_WIDTH = 370;

/** The card's actions, voltage level and classification. */
export function CardSummary({ device, onLocate }: { device: Device; onLocate: () => void }): ReactElement {
  const component = getComponent(device.componentId);
  const noteDeviceTag = getComponentDevices(component.id).length > 1 ? device.tag : undefined;
  const isSceneAvailable = useSceneStatus().isAvailable;
  const isIconOnly = useWindowDimensions().width < MIN_LABELED_ACTIONS_WIDTH;
  const recordProps = { isIconOnly, style: isIconOnly ? styles.iconAction : styles.action };
  return (
    <View style={styles.summary}>
      <View style={styles.actions}>
        {isSceneAvailable && (
          <Button label="Locate in 3D" icon={LocateFixed} onPress={onLocate} style={styles.action} />
        )}
        <BookmarkButton targetType="component" targetId={component.id} {...recordProps} />
        <AddNoteButton componentId={component.id} deviceTag={noteDeviceTag} {...recordProps} />
      </View>
      <Divider />
      <View style={styles.factClip}>
        <View style={styles.facts}>
          <View accessible style={styles.fact}>
            <Text variant="caption" color={colors.textTertiary}>
              Voltage level
            </Text>
            <Text variant="mono">{component.voltageLevel}</Text>
          </View>
          <View accessible style={[styles.fact, styles.classification]}>
            <Text variant="caption" color={colors.textTertiary}>
              Classification
            </Text>
            <Text variant="bodyMedium">{component.classification}</Text>
          </View>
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
  iconAction: { borderRadius: radii.button, backgroundColor: colors.surfaceRaised },
  // The first column's border lies outside the clip, also when large text stacks the facts.
  factClip: { overflow: 'hidden' },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.sm,
    marginLeft: -spacing.lg - sizes.border,
  },
  fact: { maxWidth: '100%', paddingLeft: spacing.lg, borderLeftWidth: sizes.border, borderLeftColor: colors.divider },
  classification: { flexGrow: 1, flexBasis: '48%' },
});
