import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useBreakpoints } from '@/components/breakpoints';
import { ScrollContent } from '@/components/scroll-content';
import { SplitLayout } from '@/components/split-layout';
import { StackScreen } from '@/components/stack-screen';
import { Text } from '@/components/text';
import { colors } from '@/components/theme';
import { BookmarkButton } from '@/features/bookmarks/bookmark-button';

import { ViolationDetail } from './violation-detail';
import { ViolationRow } from './violation-row';
import type { Violation } from './violation-schema';
import { violations } from './violations';

export function ViolationListScreen(): ReactElement {
  const { isWide } = useBreakpoints();
  const [selectedViolation, setSelectedViolation] = useState(violations[0]);

  function openViolation(violation: Violation): void {
    setSelectedViolation(violation);
    if (!isWide) router.navigate(`/learn/violations/${violation.id}`);
  }

  return (
    <StackScreen
      title="Violations"
      action={isWide && <BookmarkButton targetType="violation" targetId={selectedViolation.id} isIconOnly />}
    >
      <SplitLayout
        list={
          <ScrollContent>
            <Text color={colors.textSecondary}>What inspectors find, and the fix.</Text>
            {violations.map((violation) => (
              <ViolationRow
                key={violation.id}
                violation={violation}
                isSelected={isWide ? violation === selectedViolation : undefined}
                onPress={() => openViolation(violation)}
              />
            ))}
          </ScrollContent>
        }
        detail={<ViolationDetail key={selectedViolation.id} violation={selectedViolation} />}
      />
    </StackScreen>
  );
}
