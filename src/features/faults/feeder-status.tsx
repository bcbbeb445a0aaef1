import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBreakpoints } from '@/components/breakpoints';
import { FloatingPanel } from '@/components/floating-panel';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { colors, maxBarFontScale, radii, sizes, spacing } from '@/components/theme';
import type { PowerFlow } from '@/features/station/compute-power-flow';

import { getFeederService } from './feeder-service';

export function FeederStatus({ flow }: { flow: PowerFlow }): ReactElement {
  const { isNarrow } = useBreakpoints();
  const { feederCount, inServiceCount, outageTags } = getFeederService(flow);
  const hasOutage = outageTags.length > 0;
  const color = hasOutage ? colors.warning : colors.mediumVoltage;
  return (
    <FloatingPanel accessible style={styles.panel}>
      {!isNarrow && <Icon icon={hasOutage ? ZapOff : Zap} size="button" color={color} />}
      <View style={styles.text}>
        <Text variant="captionMedium" maxFontSizeMultiplier={maxBarFontScale}>
          {`Feeders in service: ${inServiceCount} of ${feederCount}`}
        </Text>
        <Text variant="label" color={color} maxFontSizeMultiplier={maxBarFontScale}>
          {hasOutage ? `${outageTags.join(', ')} without supply` : 'All load supplied'}
        </Text>
      </View>
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
    pointerEvents: 'none',
  },
  text: { flexShrink: 1 },
});
