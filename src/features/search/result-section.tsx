import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { SectionHeading } from '@/components/section-heading';
import { Text } from '@/components/text';
import { colors, sizes, spacing } from '@/components/theme';
import { NumberBadge } from '@/features/device-numbers/number-badge';
import { DeviceTagChip } from '@/features/schedule/device-tag-chip';

import type { ResultGroup, SearchResult } from './search-all';

/** Limits the rows that one keystroke renders. */
export const COLLAPSED_ROW_COUNT = 4;

function ResultRow({
  title,
  subtitle,
  image,
  icon,
  iconColor,
  href,
  device,
  deviceNumber,
}: SearchResult): ReactElement {
  function openResult(): void {
    Keyboard.dismiss();
    if (href) router.navigate(href);
  }

  const leading = (
    <>
      {device && (
        <View style={styles.tag}>
          <DeviceTagChip device={device} />
        </View>
      )}
      {deviceNumber && <NumberBadge number={deviceNumber.number} isInStation={deviceNumber.deviceTags !== undefined} />}
    </>
  );
  return <ListRow {...{ title, subtitle, image, icon, iconColor, leading }} trailing={null} onPress={openResult} />;
}

export function ResultSection({ group }: { group: ResultGroup }): ReactElement {
  const { title, results } = group;
  // Groups are compared by identity, so a new query starts collapsed.
  const [expandedGroup, setExpandedGroup] = useState<ResultGroup>();
  const visibleResults = expandedGroup === group ? results : results.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenCount = results.length - visibleResults.length;
  return (
    <View style={styles.section}>
      <SectionHeading
        title={title}
        trailing={
          <Text variant="monoCaption" color={colors.textTertiary}>
            {results.length}
          </Text>
        }
      />
      <ListGroup>
        {visibleResults.map((result, index) => (
          <ResultRow key={index} {...result} />
        ))}
        {hiddenCount > 0 && (
          <Button
            label={`Show ${hiddenCount} more`}
            aria-label={`Show ${hiddenCount} more in ${title}`}
            variant="ghost"
            trailingIcon={ChevronDown}
            onPress={() => setExpandedGroup(group)}
          />
        )}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  tag: { minWidth: sizes.thumbnail, alignItems: 'flex-start' },
});
