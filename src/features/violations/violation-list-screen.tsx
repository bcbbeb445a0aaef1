import type { ReactElement } from 'react';

import { useBreakpoints } from '@/components/breakpoints';
import { RetainedScrollContent } from '@/components/navigation/retained-scroll-content';
import { SplitLayout } from '@/components/split-layout';
import { StackScreen } from '@/components/stack-screen';
import { Text } from '@/components/text';
import { colors } from '@/components/theme';
import { useListSelection } from '@/components/use-list-selection';
import { BookmarkButton } from '@/features/bookmarks/bookmark-button';

import { ViolationDetail } from './violation-detail';
import { ViolationRow } from './violation-row';
import { getViolationHref, violations } from './violations';

export function ViolationListScreen(): ReactElement {
  const { isWide } = useBreakpoints();
  const { selectedItem: selectedViolation, getRowProps } = useListSelection(violations, getViolationHref);

  return (
    <StackScreen
      title="Violations"
      action={
        isWide &&
        selectedViolation && <BookmarkButton targetType="violation" targetId={selectedViolation.id} isIconOnly />
      }
    >
      <SplitLayout
        list={
          <RetainedScrollContent name="violations">
            <Text color={colors.textSecondary}>What inspectors find, and the fix.</Text>
            {violations.map((violation) => (
              <ViolationRow key={violation.id} violation={violation} {...getRowProps(violation)} />
            ))}
          </RetainedScrollContent>
        }
        detail={selectedViolation && <ViolationDetail key={selectedViolation.id} violation={selectedViolation} />}
      />
    </StackScreen>
  );
}
