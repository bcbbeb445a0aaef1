import { materials } from './materials';
import { addLabel } from './parts/labels';
import { getTextWidth } from './parts/text';
import type { Placement } from './placement';

const TRIANGLES_PER_PLATE = { coarse: 2, detailed: 90 };
/** Clears the surface at the depth resolution of the overview. */
const COARSE_LIFT = 0.02;

/**
 * Returns the plates that show the tag of each of `placements` whose prototype has a `tagPlate`. A shared prototype
 * cannot carry them, and one placement for all of them costs a single draw call.
 */
export function placeTagPlates(placements: readonly Placement[]): Placement {
  const plates = placements.flatMap(({ prototype, position, rotationDeg = 0, tags }) =>
    prototype.tagPlate ? { ...prototype.tagPlate, position, rotationDeg, tag: tags.main } : [],
  );
  return {
    prototype: {
      name: 'tag-plates',
      triangleBudget: {
        coarse: plates.length * TRIANGLES_PER_PLATE.coarse,
        detailed: plates.length * TRIANGLES_PER_PLATE.detailed,
      },
      addShapes(builder) {
        const material = materials.yellow;
        for (const { position, rotationDeg, center, textHeight, tag } of plates) {
          const plate = builder
            .withPart({ slot: tag })
            .withTransform(position, [0, rotationDeg, 0])
            .withTransform(center);
          if (builder.isDetailed) addLabel(plate, { text: tag, center: [0, 0, 0], textHeight, background: material });
          else {
            plate.addQuad({
              center: [0, 0, COARSE_LIFT],
              width: getTextWidth(tag, textHeight),
              height: textHeight,
              material,
            });
          }
        }
      },
    },
    position: [0, 0, 0],
    tags: Object.fromEntries(plates.map(({ tag }) => [tag, tag])),
  };
}
