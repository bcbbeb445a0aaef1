import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { ColorDot } from './color-dot';
import { Text } from './text';
import { spacing } from './theme';

interface SectionHeadingProps {
  title: string;
  dotColor?: string;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeading({ title, dotColor, trailing, style }: SectionHeadingProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      {dotColor !== undefined && <ColorDot color={dotColor} />}
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingTop: spacing.sm },
  title: { flex: 1 },
});
