import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path, Rect } from 'react-native-svg';

import { useBreakpoints } from './breakpoints';
import { Button } from './button';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { colors, iconStrokeWidth, sizes, spacing } from './theme';

const OPEN_SWITCH_PATH = 'M2 37h24l24-14M52 37h18';
const GROUND_PATH = 'M142 37h44M186 25v24M194 29v16M202 34v6';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  /** One sentence that says what to do next. */
  message: string;
  action?: { label: string; icon?: IconComponent; onPress: () => void };
  isError?: boolean;
}

/** `icon` as a device on a single-line diagram, between an open switch and ground. */
export function CircuitDrawing({ icon, color = colors.accent }: { icon: IconComponent; color?: string }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={212} height={74} fill="none" stroke={colors.borderStrong} strokeWidth={iconStrokeWidth}>
        <Path d={OPEN_SWITCH_PATH + GROUND_PATH} strokeLinecap="round" strokeLinejoin="round" />
        <Rect x={70} y={1} width={72} height={72} rx={20} fill={colors.surface} />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.centered]}>
        <Icon icon={icon} size="xl" color={color} />
      </View>
    </View>
  );
}

/** The empty, no-match, failed and not-found state. It fills its parent, and scrolls when it does not fit. */
export function EmptyState({ icon, title, message, action, isError }: EmptyStateProps): ReactElement {
  const { isShort } = useBreakpoints();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.screen;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.centered, styles.content, isShort && styles.shortContent, { paddingBottom }]}
    >
      <CircuitDrawing icon={icon} color={isError ? colors.danger : colors.accent} />
      <View style={styles.message}>
        <Text role="heading" variant="title" style={styles.text}>
          {title}
        </Text>
        <Text color={colors.textSecondary} style={styles.text}>
          {message}
        </Text>
        {action && <Button {...action} style={styles.action} />}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  content: { flexGrow: 1, gap: spacing.xxl, padding: spacing.screen },
  shortContent: { flexDirection: 'row', flexWrap: 'wrap', alignContent: 'center', rowGap: spacing.lg },
  message: { width: '100%', maxWidth: sizes.maxMessageWidth, gap: spacing.sm },
  text: { textAlign: 'center' },
  action: { alignSelf: 'center', marginTop: spacing.md, paddingHorizontal: spacing.screen },
});
