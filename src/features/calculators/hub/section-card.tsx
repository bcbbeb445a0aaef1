import { memo, useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { Card } from '@/components/card';
import { ListGroup } from '@/components/list-group';
import { Text } from '@/components/text';
import { iconStrokeWidth, opacities, sizes, spacing } from '@/components/theme';

import type { Trace, Waveform } from './waveforms';

/** The drawing is sampled at every unit of this width, and stretched to the card. */
const VIEW_WIDTH = 360;

interface SectionCardProps {
  title: string;
  color: string;
  waveform: Waveform;
  /** The rows. */
  children: ReactNode;
}

function formatTrace(trace: Trace): string {
  const amplitude = sizes.waveformHeight - spacing.sm;
  const points = Array.from(
    { length: VIEW_WIDTH + 1 },
    (_, x) => `${x} ${(sizes.waveformHeight - spacing.xs - amplitude * trace(x / VIEW_WIDTH)).toFixed(2)}`,
  );
  return `M${points.join('L')}`;
}

const WaveformDrawing = memo(function WaveformDrawing({
  color,
  waveform,
}: Pick<SectionCardProps, 'color' | 'waveform'>): ReactElement {
  const gradientId = useId();
  const signalPath = formatTrace(waveform.signal);
  const strokeProps = { fill: 'none', stroke: color, strokeLinejoin: 'round' } as const;
  return (
    <Svg
      width="100%"
      height={sizes.waveformHeight}
      viewBox={`0 0 ${VIEW_WIDTH} ${sizes.waveformHeight}`}
      preserveAspectRatio="none"
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={color} stopOpacity={opacities.faint} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={`${signalPath}V${sizes.waveformHeight}H0Z`} fill={`url(#${gradientId})`} />
      <Path
        {...strokeProps}
        d={formatTrace(waveform.reference)}
        strokeDasharray={[spacing.xs, spacing.xs]}
        opacity={opacities.faint}
      />
      <Path {...strokeProps} d={signalPath} strokeWidth={iconStrokeWidth} />
    </Svg>
  );
});

export function SectionCard({ title, color, waveform, children }: SectionCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      <View aria-hidden>
        <WaveformDrawing color={color} waveform={waveform} />
      </View>
      <ListGroup>{children}</ListGroup>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, flexBasis: sizes.minColumnWidth, padding: 0 },
  title: { padding: spacing.lg, paddingBottom: spacing.xs },
});
