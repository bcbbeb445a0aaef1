import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { colors, sizes, spacing } from '@/components/theme';

import licenses from './content/licenses.json';

const MAX_NAMED_PROJECT_COUNT = 2;

function summarizeProjects(projects: readonly { name: string }[]): string {
  const names = projects.slice(0, MAX_NAMED_PROJECT_COUNT).map(({ name }) => name);
  const omittedCount = projects.length - names.length;
  return omittedCount > 0 ? `${names.join(', ')} and ${omittedCount} more` : names.join(', ');
}

/** The bundled fonts and libraries, grouped by license. A group expands to its attributions and license text. */
export function Credits(): ReactElement {
  return (
    <ListGroup>
      {licenses.map((license) => (
        <LicenseGroup key={license.spdxId} {...license} />
      ))}
    </ListGroup>
  );
}

function LicenseGroup({ name, projects, paragraphs }: (typeof licenses)[number]): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <ListRow
        title={name}
        subtitle={summarizeProjects(projects)}
        aria-expanded={isExpanded}
        trailing={<Icon icon={isExpanded ? ChevronUp : ChevronDown} size="sm" color={colors.textTertiary} />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.details}>
          {projects.map((project) => (
            <View key={project.name}>
              <Text variant="captionMedium">{project.name}</Text>
              <Text variant="caption" color={colors.textSecondary}>
                {project.attribution}
              </Text>
            </View>
          ))}
          <Text variant="caption" color={colors.textTertiary}>
            {paragraphs.join('\n\n')}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { maxWidth: sizes.maxTextWidth, gap: spacing.md, paddingBottom: spacing.lg },
});
