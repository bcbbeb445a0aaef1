import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useBreakpoints } from '@/components/breakpoints';
import { ListRow } from '@/components/list-row';
import { ScrollContent } from '@/components/scroll-content';
import { StackScreen } from '@/components/stack-screen';
import { Text } from '@/components/text';
import { colors, iconStrokeWidth, radii, sizes, spacing } from '@/components/theme';
import { getDevice } from '@/features/station/devices';
import { openDeviceCard } from '@/features/station/open-device-card';
import { groupBy } from '@/utils/group-by';
import { clamp } from '@/utils/math';

import { createDiagramState, type DiagramState } from './diagram-state';
import { drawPolyline } from './drawing/circuit-paths';
import { getVoltageColor } from './drawing/diagram-colors';
import { DiagramDrawing } from './drawing/diagram-drawing';
import { createDiagramLayout, type DiagramSymbol } from './layout/diagram-layout';
import { getBoxSize, movePoint } from './layout/geometry';
import { symbolShapes, type SymbolKind } from './layout/symbol-shapes';

const MIN_SAMPLE_SCALE = 1;
const MAX_SAMPLE_SCALE = 2;
const SAMPLE_SIZE = sizes.thumbnail;

/** The symbols that are recognizable only on a conductor. */
const KINDS_WITH_LEADS: readonly SymbolKind[] = ['switch', 'currentTransformer', 'lineTrap', 'capacitor', 'line'];
/** In diagram units from the symbol's center. */
const LEAD_END_DISTANCE = 11;

function drawLeads({ kind, position, yAxis }: DiagramSymbol): string {
  const startDistance = kind === 'currentTransformer' ? 0 : symbolShapes[kind].box.bottom;
  return [-1, 1]
    .map((sign) =>
      drawPolyline([startDistance, LEAD_END_DISTANCE].map((distance) => movePoint(position, yAxis, sign * distance))),
    )
    .join('');
}

function getEntryName({ kind, tag }: DiagramSymbol, { openTags }: DiagramState): string {
  const { name, openPaths } = symbolShapes[kind];
  return openPaths ? `${name}, ${openTags.includes(tag) ? 'open' : 'closed'}` : name;
}

/** Groups the symbols by appearance, in the order of `symbolShapes`. */
function groupSymbols(state: DiagramState): [string, DiagramSymbol[]][] {
  const { symbols } = createDiagramLayout('portrait');
  const orderedSymbols = Object.keys(symbolShapes).flatMap((kind) => symbols.filter((symbol) => symbol.kind === kind));
  return [...groupBy(orderedSymbols, (symbol) => getEntryName(symbol, state))];
}

function SymbolSample({ symbol, state }: { symbol: DiagramSymbol; state: DiagramState }): ReactElement {
  const { box } = symbol;
  const size = getBoxSize(box);
  const scale = clamp(
    (SAMPLE_SIZE - spacing.lg) / Math.max(size.width, size.height),
    MIN_SAMPLE_SCALE,
    MAX_SAMPLE_SCALE,
  );
  const left = ((box.left + box.right) * scale - SAMPLE_SIZE) / 2;
  const top = ((box.top + box.bottom) * scale - SAMPLE_SIZE) / 2;
  const content = { ...size, symbols: [symbol], conductors: [], wires: [], labels: [], scale, fontScale: 1 };
  return (
    <View aria-hidden style={styles.sample}>
      <Svg width={SAMPLE_SIZE} height={SAMPLE_SIZE} viewBox={`${left} ${top} ${SAMPLE_SIZE} ${SAMPLE_SIZE}`}>
        {KINDS_WITH_LEADS.includes(symbol.kind) && (
          <Path
            d={drawLeads(symbol)}
            transform={`scale(${scale})`}
            stroke={getVoltageColor(getDevice(symbol.tag).voltageKv)}
            strokeWidth={iconStrokeWidth / scale}
          />
        )}
        <DiagramDrawing content={content} state={state} />
      </Svg>
    </View>
  );
}

export function SymbolKeyScreen(): ReactElement {
  const state = useMemo(() => createDiagramState(), []);
  const { isWide } = useBreakpoints();
  return (
    <StackScreen title="Symbol key">
      <ScrollContent isWide>
        <Text color={colors.textSecondary} style={styles.introduction}>
          One line stands for all three phases. Zoom in on the diagram for ratings, CTs and relays. Solid violet lines
          are CT and VT circuits; dashed ones are trip and control signals. Wiring to the breakers and most VT circuits
          are left out.
        </Text>
        <View style={styles.grid}>
          {groupSymbols(state).map(([name, symbols]) => {
            const symbol = symbols.find(({ tag }) => !getDevice(tag).isOffSite) ?? symbols[0];
            return (
              <View key={name} style={isWide ? styles.halfRow : styles.fullRow}>
                <ListRow
                  title={name}
                  subtitle={`Example: ${symbol.tag}`}
                  leading={<SymbolSample symbol={symbol} state={state} />}
                  onPress={() => openDeviceCard(symbol.tag)}
                  style={styles.row}
                />
              </View>
            );
          })}
        </View>
      </ScrollContent>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { maxWidth: sizes.maxTextWidth },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  fullRow: { width: '100%' },
  halfRow: { width: '47%' },
  row: { paddingVertical: spacing.sm },
  sample: { borderRadius: radii.tile, borderWidth: sizes.border, borderColor: colors.border, overflow: 'hidden' },
});
