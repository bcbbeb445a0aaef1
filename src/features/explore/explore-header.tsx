import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import List from 'lucide-react-native/icons/list';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBreakpoints } from '@/components/breakpoints';
import { IconButton } from '@/components/icon-button';
import { useResumeStack } from '@/components/navigation/suspended-stack';
import { Text } from '@/components/text';
import { colors, maxBarFontScale, spacing } from '@/components/theme';
import { useAndroidBack } from '@/components/use-android-back';
import { HIGH_VOLTAGE_KV, MEDIUM_VOLTAGE_KV, STATION_NAME } from '@/features/station/devices';

function TitleAndActions({ isCompact }: { isCompact: boolean }): ReactElement {
  return (
    <>
      <View style={styles.titles}>
        <Text role="heading" variant={isCompact ? 'heading' : 'title'} maxFontSizeMultiplier={maxBarFontScale}>
          {STATION_NAME}
        </Text>
        <Text variant="caption" color={colors.textSecondary} maxFontSizeMultiplier={maxBarFontScale}>
          {`${HIGH_VOLTAGE_KV} / ${MEDIUM_VOLTAGE_KV} kV substation`}
        </Text>
      </View>
      <IconButton
        variant="floating"
        icon={List}
        label="All components"
        onPress={() => router.navigate('/components')}
      />
      <IconButton variant="floating" icon={Search} label="Search" onPress={() => router.navigate('/search')} />
    </>
  );
}

/** After "Locate in 3D" it has a Back button, whatever `hasTitle` is, that resumes the suspended stack. */
export function ExploreHeader({ hasTitle = true }: { hasTitle?: boolean }): ReactElement {
  const { isNarrow } = useBreakpoints();
  const resumeStack = useResumeStack();
  const canGoBack = resumeStack !== undefined;
  useAndroidBack(canGoBack, () => resumeStack?.());

  return (
    <View style={styles.header}>
      {canGoBack && <IconButton variant="floating" icon={ChevronLeft} label="Go back" onPress={resumeStack} />}
      {hasTitle && <TitleAndActions isCompact={canGoBack && isNarrow} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.screen,
    pointerEvents: 'box-none',
  },
  titles: { flex: 1, pointerEvents: 'none' },
});
