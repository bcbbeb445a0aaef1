import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/components/theme';
import { TitleBlock } from '@/components/title-block';
import { ComponentLink } from '@/features/catalog/component-link';
import { getDevice } from '@/features/station/devices';

import type { DeviceNumber } from './device-number-schema';
import { NumberBadge } from './number-badge';

export const DeviceNumberRow = memo(function DeviceNumberRow({
  number,
  name,
  description,
  deviceTags,
}: DeviceNumber): ReactElement {
  return (
    <View role="listitem" style={styles.row}>
      <NumberBadge number={number} isInStation={deviceTags !== undefined} />
      <TitleBlock title={name} subtitle={description} subtitleColor={colors.textSecondary} style={styles.text}>
        {deviceTags && (
          <View style={styles.links}>
            {deviceTags.map((tag) => (
              <ComponentLink key={tag} componentId={getDevice(tag).componentId} deviceTag={tag} />
            ))}
          </View>
        )}
      </TitleBlock>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1, alignSelf: 'center' },
  links: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
});
