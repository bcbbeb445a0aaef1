import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CircuitDrawing } from '@/components/circuit-drawing';
import { Text } from '@/components/text';
import { colors, spacing } from '@/components/theme';

import type { ViewportInsets } from './camera/viewport';

const MESSAGE = 'Loading the substation';

export function SceneLoading({ insets }: { insets: ViewportInsets }): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.cover]}>
      <View accessible role="progressbar" aria-label={MESSAGE} style={[styles.content, insets]}>
        <CircuitDrawing icon={Zap} />
        <Text color={colors.textSecondary}>{MESSAGE}…</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { backgroundColor: colors.background },
  content: { position: 'absolute', alignItems: 'center', justifyContent: 'center', gap: spacing.screen },
});
