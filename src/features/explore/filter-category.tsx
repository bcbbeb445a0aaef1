import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColorDot } from '@/components/color-dot';
import { Divider } from '@/components/divider';
import { Icon } from '@/components/icon';
import { PressableSurface } from '@/components/pressable-surface';
import { Text } from '@/components/text';
import { colors, maxBarFontScale, sizes, spacing } from '@/components/theme';
import { ToggleSwitch } from '@/components/toggle-switch';
import type { CatalogComponent, Category } from '@/features/catalog/catalog-schema';
import { getCategoryComponents } from '@/features/catalog/components';
import { getCategoryColor } from '@/features/catalog/get-category-color';

import { useViewState } from './view-store';

function ComponentSwitch({ component: { id, name } }: { component: CatalogComponent }): ReactElement {
  const isVisible = useViewState((state) => !state.hiddenComponentIds.includes(id));
  const setComponentsVisible = useViewState((state) => state.setComponentsVisible);
  return (
    <View style={[styles.row, styles.componentRow]}>
      <Text color={isVisible ? colors.textSecondary : colors.textTertiary} style={styles.name}>
        {name}
      </Text>
      <ToggleSwitch label={name} value={isVisible} onChange={(value) => setComponentsVisible([id], value)} />
    </View>
  );
}

function useCategoryVisibility(category: Category): { memberIds: string[]; visibleCount: number } {
  const memberIds = getCategoryComponents(category.id).map((component) => component.id);
  const visibleCount = useViewState((state) => memberIds.filter((id) => !state.hiddenComponentIds.includes(id)).length);
  return { memberIds, visibleCount };
}

function CategorySwitch({ category }: { category: Category }): ReactElement {
  const { memberIds, visibleCount } = useCategoryVisibility(category);
  const setComponentsVisible = useViewState((state) => state.setComponentsVisible);
  const isMixed = visibleCount > 0 && visibleCount < memberIds.length;
  return (
    <ToggleSwitch
      label={category.name}
      value={isMixed ? 'mixed' : visibleCount > 0}
      onChange={(value) => setComponentsVisible(memberIds, value)}
    />
  );
}

interface CategoryDisclosureProps {
  category: Category;
  isExpanded: boolean;
  onPress: () => void;
}

function CategoryDisclosure({ category, isExpanded, onPress }: CategoryDisclosureProps): ReactElement {
  const { memberIds, visibleCount } = useCategoryVisibility(category);
  return (
    <PressableSurface
      aria-label={`${category.name}, ${visibleCount} of ${memberIds.length} shown`}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={[styles.row, styles.disclosure]}
    >
      <Icon icon={isExpanded ? ChevronDown : ChevronRight} size="sm" color={colors.textTertiary} />
      <ColorDot color={getCategoryColor(category.id)} />
      <Text variant="bodyMedium" style={styles.name}>
        {category.name}
      </Text>
      <Text variant="monoCaption" color={colors.textTertiary} maxFontSizeMultiplier={maxBarFontScale}>
        {`${visibleCount}/${memberIds.length}`}
      </Text>
    </PressableSurface>
  );
}

export function FilterCategory({ category }: { category: Category }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <View style={[styles.row, styles.categoryRow]}>
        <CategoryDisclosure category={category} isExpanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} />
        <CategorySwitch category={category} />
      </View>
      {isExpanded &&
        getCategoryComponents(category.id).map((component) => (
          <ComponentSwitch key={component.id} component={component} />
        ))}
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  categoryRow: { paddingVertical: spacing.xs },
  componentRow: { paddingLeft: spacing.xxl + spacing.sm },
  disclosure: { flex: 1, minHeight: sizes.touchTarget },
  name: { flex: 1 },
});
