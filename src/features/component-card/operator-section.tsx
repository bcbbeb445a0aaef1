import type { ReactElement } from 'react';

import { SectionHeading } from '@/components/section-heading';
import { Text } from '@/components/text';
import { colors } from '@/components/theme';

const LEAD_COLORS: Record<string, string> = {
  'Normal:': colors.success,
  'Alarm:': colors.warning,
  'Do:': colors.textPrimary,
  'Never:': colors.danger,
};

/** The lead word stays in the paragraph's text, because without "Never" a screen reader would say the opposite. */
function OperatorParagraph({ paragraph }: { paragraph: string }): ReactElement {
  const [leadWord] = paragraph.split(' ', 1);
  return (
    <Text color={colors.textSecondary}>
      <Text variant="bodySemibold" color={LEAD_COLORS[leadWord]}>
        {leadWord}
      </Text>
      {paragraph.slice(leadWord.length)}
    </Text>
  );
}

export function OperatorSection({ notes }: { notes: string }): ReactElement {
  return (
    <>
      <SectionHeading title="Operator notes" />
      {notes.split('\n\n').map((paragraph) => (
        <OperatorParagraph key={paragraph} paragraph={paragraph} />
      ))}
    </>
  );
}
