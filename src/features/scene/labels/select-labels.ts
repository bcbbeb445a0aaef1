import type { CameraView } from '../camera/camera-controller';
import { createProjection, getNearDistance, projectPoint } from '../camera/projection';
import type { ScreenRect } from '../camera/viewport';
import { castRay } from '../picking/cast-ray';
import type { VisibleGroups } from '../picking/pick-groups';
import { createRay, intersectBox } from '../picking/ray';
import type { LabelCandidate } from './label-candidates';
import { findLabelPosition, type LabelPosition } from './position-labels';
import type { SceneLabel } from './scene-label';

/** The orbit distance in meters at which area labels give way to device labels. */
const AREA_DISTANCE = 115;
const MIN_DEVICE_SIZE_POINTS = 48;
/** Beyond this multiple of the orbit distance, the scene fades into the background. */
const MAX_DEPTH_RATIO = 1.35;
/** The area in square points that allows one device label. */
const AREA_PER_DEVICE_LABEL = 40_000;
const MAX_DEVICE_LABEL_COUNT = 9;
/** Bounds the number of obstruction rays that one selection casts. */
const MAX_DEVICE_CANDIDATE_COUNT = 14;
/** In meters. Wires and bus tubes are thinner, and hide nothing. */
const MIN_OBSTRUCTION_RADIUS = 0.12;
/** In meters. Keeps a device's own outermost face from counting as an obstruction. */
const BOUNDS_MARGIN = 0.05;
/** A minor label's device counts as this fraction of its size. */
const MINOR_SIZE_RATIO = 0.3;

/** Returns the device labels worth showing, favoring large devices near the center of the view. */
function rankDeviceCandidates(candidates: readonly LabelCandidate[], { pose, viewport }: CameraView): LabelCandidate[] {
  const projection = createProjection(pose, viewport);
  const entries: { candidate: LabelCandidate; rank: number }[] = [];
  for (const candidate of candidates) {
    const { x, y, depth } = projectPoint(projection, candidate.anchor);
    const sizeRatio = candidate.label.isMinor ? MINOR_SIZE_RATIO : 1;
    const sizePoints = (candidate.deviceSize * sizeRatio * projection.focalLength) / depth;
    if (depth > pose.distance * MAX_DEPTH_RATIO || sizePoints < MIN_DEVICE_SIZE_POINTS) continue;
    const centerDistance = Math.hypot(x - projection.center.x, y - projection.center.y);
    entries.push({ candidate, rank: (centerDistance + viewport.width / 2) / Math.sqrt(sizePoints * sizeRatio) });
  }
  return entries.sort((a, b) => a.rank - b.rank).map((entry) => entry.candidate);
}

/** Chooses the labels for a view. It casts rays, so it runs when the camera rests and not on every frame. */
export function selectLabels(
  candidates: readonly LabelCandidate[],
  view: CameraView,
  area: ScreenRect,
  { opaqueGroups }: VisibleGroups,
): LabelCandidate[] {
  const { pose, viewport } = view;
  const getCandidates = (kind: SceneLabel['kind']): LabelCandidate[] =>
    candidates.filter(({ label }) => label.kind === kind);
  if (pose.distance >= AREA_DISTANCE) return [...getCandidates('pinned'), ...getCandidates('area')];

  const projection = createProjection(pose, viewport);
  const deviceCandidates: LabelCandidate[] = [];
  const positions: LabelPosition[] = [];
  const maxLabelCount = Math.min((area.width * area.height) / AREA_PER_DEVICE_LABEL, MAX_DEVICE_LABEL_COUNT);
  let rayCount = 0;
  for (const candidate of rankDeviceCandidates(getCandidates('device'), view)) {
    if (deviceCandidates.length >= maxLabelCount || rayCount === MAX_DEVICE_CANDIDATE_COUNT) break;
    const position = findLabelPosition(candidate, projection, area, positions);
    if (!position) continue;
    rayCount += 1;
    const ray = createRay(projection.position, candidate.anchor, getNearDistance(pose));
    const deviceDistance = intersectBox(ray, candidate.bounds.min, candidate.bounds.max, BOUNDS_MARGIN);
    if (castRay(opaqueGroups, ray, MIN_OBSTRUCTION_RADIUS).distance < deviceDistance) continue;
    deviceCandidates.push(candidate);
    positions.push(position);
  }
  return [...getCandidates('pinned'), ...deviceCandidates];
}
