import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { EmptyState } from './empty-state';
import { useAnnouncement } from './use-announcement';

const TITLE = 'No matches';

interface NoMatchesProps {
  /** One sentence that suggests another query. */
  message: string;
  /** Defaults to "Show all". */
  resetLabel?: string;
  onReset: () => void;
}

/** The state of a search without results. */
export function NoMatches({ message, resetLabel = 'Show all', onReset }: NoMatchesProps): ReactElement {
  useAnnouncement(TITLE);
  return <EmptyState icon={SearchX} title={TITLE} message={message} action={{ label: resetLabel, onPress: onReset }} />;
}
