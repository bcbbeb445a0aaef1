import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import Flame from 'lucide-react-native/icons/flame';
import FoldHorizontal from 'lucide-react-native/icons/fold-horizontal';
import Footprints from 'lucide-react-native/icons/footprints';
import Gauge from 'lucide-react-native/icons/gauge';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Magnet from 'lucide-react-native/icons/magnet';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Timer from 'lucide-react-native/icons/timer';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TriangleRight from 'lucide-react-native/icons/triangle-right';
import UtilityPole from 'lucide-react-native/icons/utility-pole';
import Zap from 'lucide-react-native/icons/zap';

import type { IconComponent } from '@/components/icon';
import { hues } from '@/components/theme';

import type { Calculator } from '../calculator-schema';
import {
  DAILY_LOAD,
  GRID_POTENTIAL,
  LAGGING_CURRENT,
  LIGHTNING_IMPULSE,
  OFFSET_FAULT,
  type Waveform,
} from './waveforms';

export const SECTION_APPEARANCES: Record<string, { color: string; waveform: Waveform }> = {
  'Transformers and loading': { color: hues.amber, waveform: DAILY_LOAD },
  'Faults and protection': { color: hues.pink, waveform: OFFSET_FAULT },
  'Grounding and safety': { color: hues.green, waveform: GRID_POTENTIAL },
  'Voltage and reactive power': { color: hues.cyan, waveform: LAGGING_CURRENT },
  'Bus, insulation and DC': { color: hues.violet, waveform: LIGHTNING_IMPULSE },
};

const CALCULATOR_ICONS: Record<string, IconComponent> = {
  'transformer-loading': Gauge,
  'feeder-capacity': UtilityPole,
  'transformer-aging': Thermometer,
  'short-circuit-current': Zap,
  'ct-saturation': Magnet,
  'overcurrent-trip-time': Timer,
  'grid-resistance': Grid3x3,
  'touch-step-voltage': Footprints,
  'arc-flash-boundary': Flame,
  'voltage-drop': TrendingDown,
  'capacitor-sizing': TriangleRight,
  'reactor-sizing': AudioWaveform,
  'battery-backup': BatteryMedium,
  'bus-force': FoldHorizontal,
  'arrester-margin': CloudLightning,
};

/** Returns the `ListRow` props that mark a calculator in any list. */
export function getCalculatorIconProps({ id, section }: Calculator): { icon: IconComponent; iconColor: string } {
  return { icon: CALCULATOR_ICONS[id], iconColor: SECTION_APPEARANCES[section].color };
}
