import Constants from 'expo-constants';
import BookOpen from 'lucide-react-native/icons/book-open';
import Database from 'lucide-react-native/icons/database';
import Scale from 'lucide-react-native/icons/scale';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBreakpoints } from '@/components/breakpoints';
import { CircuitDrawing } from '@/components/circuit-drawing';
import { Icon, type IconComponent } from '@/components/icon';
import { ListGroup } from '@/components/list-group';
import { ScrollContent } from '@/components/scroll-content';
import { SectionHeading } from '@/components/section-heading';
import { StackScreen } from '@/components/stack-screen';
import { TagChip } from '@/components/tag-chip';
import { Text } from '@/components/text';
import { colors, hues, spacing } from '@/components/theme';
import { DISCLAIMER } from '@/features/catalog/disclaimer';

import { Credits } from './credits';
import { DeleteAllDataButton } from './delete-all-data-button';

/** The year of the bundled content and its revision within that year. */
const CONTENT_VERSION = '2027.1';

export function AboutScreen(): ReactElement {
  const { isWide, isShort } = useBreakpoints();
  const columnStyle = [styles.column, isWide && styles.fill];

  return (
    <StackScreen title="About">
      <ScrollContent isWide>
        <View style={[styles.identity, isShort && styles.shortIdentity]}>
          <CircuitDrawing icon={Zap} />
          <Text variant="title">Switchyard</Text>
          <View style={styles.versions}>
            <TagChip label={`App ${Constants.expoConfig?.version}`} />
            <TagChip label={`Content ${CONTENT_VERSION}`} />
          </View>
        </View>
        <View style={isWide ? styles.columns : styles.column}>
          <View style={columnStyle}>
            <SectionHeading title="Disclaimer" />
            <ListGroup>
              <Statement icon={Scale} color={hues.amber} title="For study only">
                {DISCLAIMER}
              </Statement>
              <Statement icon={BookOpen} color={hues.amber} title="Model-written content">
                An AI model wrote this content for study. It has not been reviewed by a licensed engineer. Do not use it
                to design, set, switch or work on real equipment.
              </Statement>
            </ListGroup>
          </View>
          <View style={columnStyle}>
            <SectionHeading title="Your data" />
            <ListGroup>
              <Statement icon={Database} color={hues.cyan} title="What is stored">
                Your bookmarks, notes and their drafts, calculator scenarios, quiz attempts, tour progress and 3D view
                settings.
              </Statement>
              <Statement icon={Smartphone} color={hues.cyan} title="Where it is stored">
                On this device, and in its backup if you have that turned on. Switchyard has no account or ads, and
                collects and sends nothing.
              </Statement>
            </ListGroup>
            <DeleteAllDataButton />
          </View>
        </View>
        <SectionHeading title="Fonts and open source" />
        <Credits />
      </ScrollContent>
    </StackScreen>
  );
}

interface StatementProps {
  icon: IconComponent;
  color: string;
  title: string;
  children: string;
}

function Statement({ icon, color, title, children }: StatementProps): ReactElement {
  return (
    <View accessible style={styles.statement}>
      <Icon icon={icon} color={color} />
      <View style={styles.statementText}>
        <Text variant="bodyMedium">{title}</Text>
        <Text color={colors.textSecondary}>{children}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  identity: { alignItems: 'center', justifyContent: 'center', gap: spacing.md, paddingBottom: spacing.sm },
  shortIdentity: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl, paddingBottom: 0 },
  versions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
  columns: { flexDirection: 'row', gap: spacing.screen },
  column: { gap: spacing.md },
  statement: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  statementText: { flex: 1, gap: spacing.xs },
});
