import BookCheck from 'lucide-react-native/icons/book-check';
import Scale from 'lucide-react-native/icons/scale';
import Wrench from 'lucide-react-native/icons/wrench';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/divider';
import { Icon } from '@/components/icon';
import { SectionHeading } from '@/components/section-heading';
import { Text } from '@/components/text';
import { colors, hues, spacing } from '@/components/theme';
import { useIsTextLarge } from '@/components/use-is-text-large';
import type { MaintenanceTask } from '@/features/catalog/catalog-schema';

const BASES = {
  mandatory: { label: 'Mandatory', icon: Scale, color: colors.warning },
  consensus: { label: 'Consensus standard', icon: BookCheck, color: hues.blue },
  practice: { label: 'Typical practice', icon: Wrench, color: colors.textTertiary },
};

function TaskRow({ task }: { task: MaintenanceTask }): ReactElement {
  const { label, icon, color } = BASES[task.basis];
  const hasColumns = !useIsTextLarge();
  return (
    <View accessible style={styles.row}>
      <View style={hasColumns && styles.titleLine}>
        <Text style={hasColumns && styles.fill}>{task.task}</Text>
        <Text variant="monoCaption" style={hasColumns && styles.interval}>
          {task.interval}
        </Text>
      </View>
      <View style={styles.basisLine}>
        <Icon icon={icon} size="sm" color={color} />
        <Text variant="captionMedium" color={color} style={styles.fill}>
          {task.basis === 'practice' ? label : `${label}, ${task.source}`}
        </Text>
      </View>
      {task.note !== undefined && (
        <Text variant="caption" color={colors.textSecondary}>
          {task.note}
        </Text>
      )}
    </View>
  );
}

export function MaintenanceSection({ tasks }: { tasks: readonly MaintenanceTask[] }): ReactElement {
  return (
    <>
      <SectionHeading title="Maintenance and testing" />
      {tasks.map((task) => (
        <Fragment key={task.task}>
          <TaskRow task={task} />
          <Divider />
        </Fragment>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.xs },
  titleLine: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.lg },
  basisLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  interval: { maxWidth: '36%', textAlign: 'right' },
});
