import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { Icon, type IconComponent } from './icon';
import { colors, iconStrokeWidth } from './theme';

const DRAWING_SIZE = { width: 212, height: 74 };
const DEVICE_RECT = { x: 70, y: 1, width: 72, height: 72, rx: 20 };
const OPEN_SWITCH_PATH = 'M2 37h24l24-14M52 37h18';
const GROUND_PATH = 'M142 37h44M186 25v24M194 29v16M202 34v6';

/** `icon` as a device on a single-line diagram, between an open switch and ground. */
export function CircuitDrawing({ icon, color = colors.accent }: { icon: IconComponent; color?: string }): ReactElement {
  return (
    <View aria-hidden>
      <Svg {...DRAWING_SIZE} fill="none" stroke={colors.borderStrong} strokeWidth={iconStrokeWidth}>
        <Path d={OPEN_SWITCH_PATH + GROUND_PATH} strokeLinecap="round" strokeLinejoin="round" />
        <Rect {...DEVICE_RECT} fill={colors.surface} />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.centered]}>
        <Icon icon={icon} size="xl" color={color} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
});
