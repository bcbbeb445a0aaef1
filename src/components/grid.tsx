import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from './theme';

/** Keeps the cells of a row from totaling more than 100% after rounding, which would wrap the last one. */
const ROUNDING_MARGIN_PERCENT = 0.01;

interface GridProps {
  columnCount: number;
  columnGap: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Lays out `children` in rows of equally wide cells. */
export function Grid({ columnCount, columnGap, style, children }: GridProps): ReactElement {
  const cellStyle: ViewStyle = {
    width: `${100 / columnCount - ROUNDING_MARGIN_PERCENT}%`,
    paddingHorizontal: columnGap / 2,
  };
  return (
    <View style={[styles.grid, { marginHorizontal: -columnGap / 2 }, style]}>
      {Children.map(children, (child) => (
        <View style={cellStyle}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.lg },
});
