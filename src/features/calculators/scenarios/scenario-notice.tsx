import type { ReactElement } from 'react';

import { Callout } from '@/components/callout';
import { Text } from '@/components/text';
import { colors } from '@/components/theme';

/** Names the opened scenario, and lists the inputs that could not be restored as saved. */
export function ScenarioNotice({ name, adjustments }: { name: string; adjustments: readonly string[] }): ReactElement {
  return (
    <>
      <Text variant="caption" color={colors.textTertiary}>
        {`Opened from “${name}”`}
      </Text>
      {adjustments.length > 0 && (
        <Callout tone="warning" title="Adjusted to the valid range" message={adjustments.join(' ')} />
      )}
    </>
  );
}
