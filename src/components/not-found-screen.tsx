import Box from 'lucide-react-native/icons/box';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';

import { EmptyState } from './empty-state';
import { StackScreen } from './stack-screen';
import { useOpenTab } from './use-open-tab';

/** For an unknown route or id. `subject` names what is missing, as in "Calculator". */
export function NotFoundScreen({ subject = 'Page' }: { subject?: string }): ReactElement {
  const openTab = useOpenTab();
  return (
    <StackScreen>
      <EmptyState
        icon={Unplug}
        title={`${subject} not found`}
        message="This link doesn't lead to anything in this version of Switchyard."
        action={{ label: 'Explore the substation', icon: Box, onPress: () => openTab('/') }}
      />
    </StackScreen>
  );
}
