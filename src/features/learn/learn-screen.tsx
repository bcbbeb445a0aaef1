import BookA from 'lucide-react-native/icons/book-a';
import Gauge from 'lucide-react-native/icons/gauge';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBreakpoints } from '@/components/breakpoints';
import { ScrollContent } from '@/components/scroll-content';
import { TabScreen } from '@/components/tab-screen';
import { hues, spacing } from '@/components/theme';
import { loadHubCalculators } from '@/features/calculators/calculators';
import { faultScenarios } from '@/features/faults/fault-scenarios';
import { glossaryTerms } from '@/features/glossary/glossary-terms';
import { violations } from '@/features/violations/violations';

import { type LearnModule, ModuleTile } from './module-tile';
import { QuizTile } from './quiz-tile';
import { TourTile } from './tour-tile';

const MODULES: readonly LearnModule[] = [
  {
    title: 'Fault Simulator',
    countLabel: `${faultScenarios.length} scenarios`,
    summary: 'Watch the relays and breakers clear a fault, then restore the station.',
    icon: Zap,
    color: hues.pink,
    href: '/learn/faults',
  },
  {
    title: 'Glossary',
    countLabel: `${glossaryTerms.length} terms`,
    summary: 'The trade’s words in plain language, each with an example.',
    icon: BookA,
    color: hues.blue,
    href: '/learn/glossary',
  },
  {
    title: 'Load Calculator',
    countLabel: `${loadHubCalculators.length} tools`,
    summary: 'Work out loading, voltage drop, fault current and battery time.',
    icon: Gauge,
    color: hues.cyan,
    href: '/learn/load',
  },
  {
    title: 'Violations',
    countLabel: `${violations.length} common issues`,
    summary: 'See what inspectors find, why it matters and how to correct it.',
    icon: ShieldAlert,
    color: hues.green,
    href: '/learn/violations',
  },
];

export function LearnScreen(): ReactElement {
  const { isLandscape, isTablet } = useBreakpoints();
  return (
    <TabScreen tab="learn" title="Learn">
      <ScrollContent isWide contentContainerStyle={isLandscape && styles.columns}>
        <View style={isLandscape ? { flex: isTablet ? 3 : 1 } : styles.tourRow}>
          <TourTile />
        </View>
        <View style={[styles.modules, isLandscape && styles.moduleColumn]}>
          <QuizTile />
          <View style={styles.grid}>
            {MODULES.map((learnModule) => (
              <ModuleTile key={learnModule.title} {...learnModule} />
            ))}
          </View>
        </View>
      </ScrollContent>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row' },
  tourRow: { flexGrow: 1 },
  modules: { gap: spacing.md },
  moduleColumn: { flex: 2 },
  grid: { flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap', alignContent: 'stretch', gap: spacing.md },
});
