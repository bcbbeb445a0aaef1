import { components } from '@/features/catalog/components';
import type { SceneLabel } from '@/features/scene/labels/scene-label';
import { onSiteDevices } from '@/features/station/devices';

const AREAS: Pick<SceneLabel, 'tag' | 'text' | 'position' | 'prefersBelow'>[] = [
  { tag: 'T2', text: 'Transformers', position: [23.5, 8, -12] },
  { tag: 'BLDG-1', text: 'Control building', position: [8.5, 4.2, 26.5], prefersBelow: true },
  { tag: 'BUS-B', text: '230 kV bus', position: [-9, 9, -9] },
  // Line 2 lies nearer the header, with fewer positions for its label, so it goes first.
  { tag: 'L2', text: 'Line 2', position: [-62, 21, -19.2] },
  { tag: 'L1', text: 'Line 1', position: [-62, 21, 19.2] },
  { tag: 'F3', text: 'Feeders' },
];

/** These stand on or beside a transformer or breaker, whose own label matters more. */
const ACCESSORY_COMPONENT_IDS = [
  'transformer-bushing',
  'load-tap-changer',
  'surge-arrester',
  'oil-containment',
  'current-transformer',
  'disconnect-switch',
];

/** With no more components than this, the filters have isolated a system and hidden most of the areas. */
const MAX_ISOLATED_COMPONENT_COUNT = 17;

const EXPLORE_LABELS: readonly SceneLabel[] = [
  ...AREAS.map((area): SceneLabel => ({ ...area, id: area.text, kind: 'area' })),
  ...onSiteDevices.map(({ tag, name, componentId }): SceneLabel => ({
    id: tag,
    tag,
    tagText: tag,
    text: name,
    kind: 'device',
    isMinor: ACCESSORY_COMPONENT_IDS.includes(componentId),
  })),
];

/** An isolated system also has its components named from afar, where small ones could not be found otherwise. */
export function getExploreLabels(hiddenComponentIds: readonly string[]): readonly SceneLabel[] {
  const visibleComponents = components.filter(({ id }) => !hiddenComponentIds.includes(id));
  const isSystemIsolated = visibleComponents.length > 0 && visibleComponents.length <= MAX_ISOLATED_COMPONENT_COUNT;
  if (!isSystemIsolated) return EXPLORE_LABELS;
  return [
    ...visibleComponents.map(({ id, tag, name }): SceneLabel => ({ id, tag, text: name, kind: 'area' })),
    ...EXPLORE_LABELS.filter(({ kind }) => kind === 'device'),
  ];
}
