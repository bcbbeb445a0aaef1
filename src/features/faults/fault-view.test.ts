import { canLabelHighlights, selectDiagramContent } from '@/features/diagram/diagram-content';
import { createDiagramState } from '@/features/diagram/diagram-state';
import { createDiagramLayout } from '@/features/diagram/layout/diagram-layout';
import { getFramingTransform } from '@/features/diagram/zoom/view-transform';

import { getStepEvents } from './fault-events';
import { faultScenarios } from './fault-scenarios';
import { getFaultView } from './fault-view';

// The sizes are those of the diagram's uncovered area. The smallest phone's is too short for the whole cable feeder.
test.each([
  { sizeName: 'phone', orientation: 'portrait', width: 390, height: 291 },
  { sizeName: 'phoneLandscape', orientation: 'landscape', width: 409, height: 265 },
  { sizeName: 'tabletLandscape', orientation: 'landscape', width: 794, height: 439 },
] as const)(
  'the diagram labels every device that a step changes at size $sizeName',
  ({ sizeName, orientation, ...size }) => {
    const layout = createDiagramLayout(orientation);
    const missingLabels = faultScenarios.flatMap((scenario) =>
      scenario.steps.flatMap((step, stepIndex) => {
        const { diagram } = getFaultView(scenario, stepIndex, sizeName === 'tabletLandscape');
        const state = createDiagramState(diagram);
        const framing = getFramingTransform(layout, { x: 0, y: 0, ...size }, diagram.framedTags, (scale) =>
          canLabelHighlights(layout, state, scale),
        );
        const labeledTags = selectDiagramContent(layout, state, framing.scale).labels.map(({ symbol }) => symbol.tag);
        return getStepEvents(step)
          .filter(({ tag }) => !labeledTags.includes(tag))
          .map(({ tag }) => `${scenario.id} step ${step.order}: ${tag}`);
      }),
    );

    expect(missingLabels).toEqual([]);
  },
);
