import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { colors, spacing } from '@/components/theme';
import { useScreenReaderFocus } from '@/components/use-screen-reader-focus';
import { categories } from '@/features/catalog/categories';
import { components } from '@/features/catalog/components';

import { FilterCategory } from './filter-category';
import { useViewState } from './view-store';

function VisibleCount(): ReactElement {
  const hiddenCount = useViewState((state) => state.hiddenComponentIds.length);
  return (
    <Text accessibilityLiveRegion="polite" variant="caption" color={colors.textSecondary}>
      {`${components.length - hiddenCount} of ${components.length} components shown`}
    </Text>
  );
}

interface FilterPanelProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Memoized, with each row subscribed to its own count, so that a toggle renders only what it changes. */
export const FilterPanel = memo(function FilterPanel({ isOpen, onClose }: FilterPanelProps): ReactElement {
  const { top, left, bottom } = useSafeAreaInsets();
  const setAllVisible = useViewState((state) => state.setAllVisible);
  const titleRef = useScreenReaderFocus(isOpen ? 'filters' : undefined);
  return (
    <ScrollView
      indicatorStyle="white"
      onAccessibilityEscape={onClose}
      style={{ marginTop: top, marginLeft: left }}
      contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.md }]}
    >
      <View style={styles.row}>
        <View style={styles.fill}>
          <Text ref={titleRef} role="heading" variant="title">
            Filters
          </Text>
          <VisibleCount />
        </View>
        <IconButton variant="compact" icon={X} label="Close filters" onPress={onClose} />
      </View>
      <View style={[styles.row, styles.actions]}>
        <Button label="Show all" onPress={() => setAllVisible(true)} style={styles.fill} />
        <Button label="Hide all" onPress={() => setAllVisible(false)} style={styles.fill} />
      </View>
      {categories.map((category) => (
        <FilterCategory key={category.id} category={category} />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  content: { paddingTop: spacing.md, paddingHorizontal: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.sm },
  actions: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  fill: { flex: 1 },
});
