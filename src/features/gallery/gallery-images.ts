import breakerThumbnail from '@assets/gallery/breaker-thumbnail.webp';
import breaker from '@assets/gallery/breaker.webp';
import busArrangementsThumbnail from '@assets/gallery/bus-arrangements-thumbnail.webp';
import busArrangements from '@assets/gallery/bus-arrangements.webp';
import controlRoomThumbnail from '@assets/gallery/control-room-thumbnail.webp';
import controlRoom from '@assets/gallery/control-room.webp';
import groundGridThumbnail from '@assets/gallery/ground-grid-thumbnail.webp';
import groundGrid from '@assets/gallery/ground-grid.webp';
import lineEntranceThumbnail from '@assets/gallery/line-entrance-thumbnail.webp';
import lineEntrance from '@assets/gallery/line-entrance.webp';
import protectionZonesThumbnail from '@assets/gallery/protection-zones-thumbnail.webp';
import protectionZones from '@assets/gallery/protection-zones.webp';
import sf6InterrupterThumbnail from '@assets/gallery/sf6-interrupter-thumbnail.webp';
import sf6Interrupter from '@assets/gallery/sf6-interrupter.webp';
import stepTouchVoltageThumbnail from '@assets/gallery/step-touch-voltage-thumbnail.webp';
import stepTouchVoltage from '@assets/gallery/step-touch-voltage.webp';
import transformerThumbnail from '@assets/gallery/transformer-thumbnail.webp';
import transformer from '@assets/gallery/transformer.webp';
import transformerCutawayThumbnail from '@assets/gallery/transformer-cutaway-thumbnail.webp';
import transformerCutaway from '@assets/gallery/transformer-cutaway.webp';
import tripCircuitThumbnail from '@assets/gallery/trip-circuit-thumbnail.webp';
import tripCircuit from '@assets/gallery/trip-circuit.webp';
import yardThumbnail from '@assets/gallery/yard-thumbnail.webp';
import yard from '@assets/gallery/yard.webp';

import type { Illustration } from './illustration-schema';

/** Square images. The thumbnail has no callouts. */
interface IllustrationImages {
  picture: number;
  thumbnail: number;
}

const IMAGES_BY_ASSET: Record<string, IllustrationImages> = {
  'breaker.webp': { picture: breaker, thumbnail: breakerThumbnail },
  'bus-arrangements.webp': { picture: busArrangements, thumbnail: busArrangementsThumbnail },
  'control-room.webp': { picture: controlRoom, thumbnail: controlRoomThumbnail },
  'ground-grid.webp': { picture: groundGrid, thumbnail: groundGridThumbnail },
  'line-entrance.webp': { picture: lineEntrance, thumbnail: lineEntranceThumbnail },
  'protection-zones.webp': { picture: protectionZones, thumbnail: protectionZonesThumbnail },
  'sf6-interrupter.webp': { picture: sf6Interrupter, thumbnail: sf6InterrupterThumbnail },
  'step-touch-voltage.webp': { picture: stepTouchVoltage, thumbnail: stepTouchVoltageThumbnail },
  'transformer.webp': { picture: transformer, thumbnail: transformerThumbnail },
  'transformer-cutaway.webp': { picture: transformerCutaway, thumbnail: transformerCutawayThumbnail },
  'trip-circuit.webp': { picture: tripCircuit, thumbnail: tripCircuitThumbnail },
  'yard.webp': { picture: yard, thumbnail: yardThumbnail },
};

export const galleryCoverImage = transformerCutawayThumbnail;

export function getIllustrationImages({ asset }: Illustration): IllustrationImages {
  return IMAGES_BY_ASSET[asset];
}
