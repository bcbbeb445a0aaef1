import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBreakpoints } from './breakpoints';
import { colors, sizes } from './theme';

/** Shows `list` beside `detail` at the `isWide` breakpoint, and alone otherwise. Rotation does not remount `list`. */
export function SplitLayout({ list, detail }: { list: ReactNode; detail: ReactNode }): ReactElement {
  const { isWide } = useBreakpoints();
  return (
    <View style={styles.row}>
      <View style={isWide ? styles.sidePane : styles.mainPane}>{list}</View>
      {isWide && <View style={styles.mainPane}>{detail}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  sidePane: {
    width: '42%',
    maxWidth: sizes.sidePanelWidth,
    borderRightWidth: sizes.border,
    borderRightColor: colors.divider,
  },
  mainPane: { flex: 1 },
});
