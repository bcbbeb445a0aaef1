import Activity from 'lucide-react-native/icons/activity';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Shield from 'lucide-react-native/icons/shield';
import ToggleRight from 'lucide-react-native/icons/toggle-right';

import type { IconComponent } from '@/components/icon';
import { hues } from '@/components/theme';

import type { QuizTopic } from './quiz-schema';

interface TopicPresentation {
  name: string;
  summary: string;
  color: string;
  icon: IconComponent;
}

export const QUIZ_TOPICS: Record<QuizTopic, TopicPresentation> = {
  operations: { name: 'Operations', summary: 'Loading, voltage and alarms', color: hues.cyan, icon: Activity },
  protection: { name: 'Relay protection', summary: 'Zones, backup and fault current', color: hues.pink, icon: Shield },
  switching: { name: 'Switching', summary: 'Isolation and restoration', color: hues.blue, icon: ToggleRight },
  safety: { name: 'Electrical safety', summary: 'Approach, grounds and arc flash', color: hues.green, icon: HardHat },
};
