import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionHeading } from '@/components/section-heading';
import { Text } from '@/components/text';
import { colors, spacing } from '@/components/theme';
import { getComponent } from '@/features/catalog/components';
import { getComponentDevices, STATION_NAME } from '@/features/station/devices';
import { joinTags } from '@/features/station/join-tags';

import { DeviceTags, type DeviceSelection } from './card-heading';
import { OutlinedCard } from './outlined-card';

/** What the component does, followed by the tags and ratings of its devices. */
export function FunctionSection(selection: DeviceSelection): ReactElement {
  const { componentId, tag, name, rating } = selection.device;
  const deviceCount = getComponentDevices(componentId).length;
  return (
    <>
      <SectionHeading title="Function" />
      <Text color={colors.textSecondary}>{joinTags(getComponent(componentId).function)}</Text>
      <OutlinedCard>
        <View accessible style={styles.nameplate}>
          <Text variant="caption" color={colors.textTertiary}>
            {deviceCount > 1 ? `One of ${deviceCount} at ${STATION_NAME}` : `At ${STATION_NAME}`}
          </Text>
          <Text variant="bodyMedium">
            <Text variant="mono" color={colors.selection}>
              {tag}{' '}
            </Text>
            {name}
          </Text>
          <Text variant="monoCaption" color={colors.textSecondary}>
            {rating}
          </Text>
        </View>
        {deviceCount > 1 && <DeviceTags {...selection} style={styles.tags} />}
      </OutlinedCard>
    </>
  );
}

const styles = StyleSheet.create({
  nameplate: { gap: spacing.xs },
  tags: { columnGap: spacing.sm, marginBottom: -spacing.sm },
});
