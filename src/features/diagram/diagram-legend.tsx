import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColorDot } from '@/components/color-dot';
import { iconStrokeWidth, sizes } from '@/components/theme';
import { LegendEntry, VoltageLegend } from '@/features/station/voltage-legend';

import { STATUS_COLORS } from './drawing/diagram-colors';

export function DiagramLegend({ hasFaultStates }: { hasFaultStates?: boolean }): ReactElement {
  return (
    <VoltageLegend>
      <LegendEntry symbol={<View style={styles.openBreaker} />} label="Open" />
      {hasFaultStates && (
        <>
          <LegendEntry symbol={<ColorDot color={STATUS_COLORS.faulted} />} label="Fault" />
          <LegendEntry symbol={<ColorDot color={STATUS_COLORS['de-energized']} />} label="De-energized" />
        </>
      )}
    </VoltageLegend>
  );
}

const styles = StyleSheet.create({
  openBreaker: {
    width: sizes.dot + iconStrokeWidth,
    aspectRatio: 1,
    borderRadius: iconStrokeWidth,
    borderWidth: iconStrokeWidth,
    borderColor: STATUS_COLORS.open,
  },
});
