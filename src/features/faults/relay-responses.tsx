import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBreakpoints } from '@/components/breakpoints';
import { Icon } from '@/components/icon';
import { PressableSurface } from '@/components/pressable-surface';
import { Text } from '@/components/text';
import { colors, radii, sizes, spacing } from '@/components/theme';
import { joinTags } from '@/features/station/join-tags';
import { openDeviceCard } from '@/features/station/open-device-card';

import type { RelayResponse } from './fault-schema';

const STATUS_APPEARANCES: Record<RelayResponse['status'], { label: string; color: string }> = {
  measuring: { label: 'Measuring', color: colors.selection },
  timing: { label: 'Timing', color: colors.warning },
  operates: { label: 'Operates', color: colors.fault },
  restrains: { label: 'Does not trip', color: colors.success },
  resets: { label: 'Resets', color: colors.success },
  blocks: { label: 'Blocks closing', color: colors.warning },
  permits: { label: 'Permits closing', color: colors.success },
  idle: { label: 'No action', color: colors.textSecondary },
};

function RelayRow({ tag, status, reason }: RelayResponse): ReactElement {
  const { isTablet } = useBreakpoints();
  const { label, color } = STATUS_APPEARANCES[status];
  return (
    <PressableSurface
      role="link"
      aria-label={`${tag}, ${label}. ${reason}`}
      onPress={() => openDeviceCard(tag)}
      style={styles.row}
    >
      <View style={styles.text}>
        <View style={styles.heading}>
          <Text variant={isTablet ? 'mono' : 'monoCaption'}>{tag}</Text>
          <Text variant={isTablet ? 'bodyMedium' : 'captionMedium'} color={color}>
            {label}
          </Text>
        </View>
        <Text variant={isTablet ? 'body' : 'caption'} color={colors.textSecondary}>
          {joinTags(reason)}
        </Text>
      </View>
      <Icon icon={ChevronRight} size="sm" color={colors.textTertiary} />
    </PressableSurface>
  );
}

/** What each relay does in a step, and why. A row opens the relay's card. */
export function RelayResponses({ relays }: { relays: readonly RelayResponse[] }): ReactElement {
  return (
    <View style={styles.list}>
      {relays.map((relay, index) => (
        // Index keys let the next step reuse the rows' native views.
        <RelayRow key={index} {...relay} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
  text: { flex: 1 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
});
