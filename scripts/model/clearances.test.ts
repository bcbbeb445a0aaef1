import { Box3 } from 'three';

import { getDevice } from '@/features/station/devices';
import { getDistance, interpolateVectors } from '@/utils/vector';
import { findNets, findPairsWithin, getClearance, getConductorPaths } from '@test/conductor-paths';

import { createStation } from './create-station';
import { getConsecutivePairs, getSpacedValues } from './geometry/spacing';
import { materials } from './materials';
import { buildShapes } from './placement';
import { ACCESS_ROAD, PARKING_APRON } from './site/site-layout';
import { CROSS_ROAD, FENCE } from './site-plan';

// Design figures of RUS Bulletin 1724E-300, in meters.
const MINIMUM_CLEARANCES = [
  { voltageKv: 230, phaseSpacing: 3.35, metalToMetal: 2.26, aboveGrade: 4.57, aboveRoad: 8.23, toFence: 4.9 },
  { voltageKv: 34.5, phaseSpacing: 0.914, metalToMetal: 0.457, aboveGrade: 3.05, aboveRoad: 6.71, toFence: 3.1 },
];
const MINIMUM_INSULATOR_HEIGHT = 2.6;
const SAMPLE_SPACING = 0.1;

const station = createStation();
const paths = getConductorPaths(station);
const netsByPath = findNets(paths);

/** A breaker's run is inside its tank, and an underground feeder's is a shielded cable. */
function isBare({ tags }) {
  const { role, componentId } = getDevice(tags[0]);
  return tags.length > 1 || (role !== 'breaker' && componentId !== 'underground-feeder');
}

function isOverRoad([x, , z]) {
  const isOverCrossRoad = Math.abs(x - CROSS_ROAD.centerX) <= CROSS_ROAD.width / 2;
  const isOverAccessRoad = x <= ACCESS_ROAD.endX && Math.abs(z) <= ACCESS_ROAD.width / 2;
  const isOverApron =
    x >= CROSS_ROAD.centerX && x <= PARKING_APRON.maxX && z >= PARKING_APRON.minZ && z <= PARKING_APRON.maxZ;
  return isOverCrossRoad || isOverAccessRoad || isOverApron;
}

/** Negative outside the fence. */
function getFenceSetback([x, , z]) {
  return Math.min(x - FENCE.minX, FENCE.maxX - x, FENCE.halfWidth - Math.abs(z));
}

function samplePath({ points }) {
  return getConsecutivePairs(points).flatMap(([start, end]) => {
    const sampleCount = Math.ceil(getDistance(start, end) / SAMPLE_SPACING) + 1;
    return getSpacedValues(0, 1, sampleCount).map((fraction) => interpolateVectors(start, end, fraction));
  });
}

describe.each(MINIMUM_CLEARANCES)('at $voltageKv kV', (minimum) => {
  const barePaths = paths.filter((path) => path.voltageKv === minimum.voltageKv && isBare(path));

  /** Returns the first point of each bare conductor that is in the area and below `height`. */
  function findLowPoints(height, isInArea) {
    return barePaths.flatMap((path) => {
      const point = samplePath(path).find((sample) => isInArea(sample) && sample[1] - path.radius < height);
      return point ? [`${path.name} at ${point.map((coordinate) => coordinate.toFixed(2))}`] : [];
    });
  }

  test('the phases of each bus and switch are at least the standard spacing apart', () => {
    const narrowRuns = station.runs
      .filter(
        ({ tag }) => ['bus', 'switch'].includes(getDevice(tag).role) && getDevice(tag).voltageKv === minimum.voltageKv,
      )
      .filter((run) =>
        getConsecutivePairs(run.paths).some(([[first], [second]]) => getDistance(first, second) < minimum.phaseSpacing),
      );

    expect(narrowRuns.map(({ tag }) => tag)).toEqual([]);
  });

  test('bare conductors of different phases keep the metal-to-metal clearance', () => {
    const violations = findPairsWithin(barePaths, minimum.metalToMetal)
      .filter(([first, second]) => netsByPath.get(first) !== netsByPath.get(second))
      .map(([first, second]) => `${first.name} to ${second.name}: ${getClearance(first, second).toFixed(2)} m`);

    expect(violations).toEqual([]);
  });

  test('bare conductors are high enough above grade', () => {
    expect(findLowPoints(minimum.aboveGrade, () => true)).toEqual([]);
  });

  test('bare conductors are high enough above the roads', () => {
    expect(findLowPoints(minimum.aboveRoad, isOverRoad)).toEqual([]);
  });

  test('bare conductors keep their distance from the fence, unless they pass over it at road clearance', () => {
    expect(findLowPoints(minimum.aboveRoad, (point) => getFenceSetback(point) < minimum.toFence)).toEqual([]);
  });
});

test('the bottom of every insulator is out of reach', () => {
  const lowPlacements = station.placements.filter(({ prototype, position }) =>
    buildShapes(prototype, 'coarse')
      .solids.filter(({ material }) => material === materials.porcelain || material === materials.polymer)
      .map(({ geometry }) => new Box3().setFromBufferAttribute(geometry.getAttribute('position')))
      .some(({ min }) => position[1] + min.y < MINIMUM_INSULATOR_HEIGHT),
  );

  expect(lowPlacements.map(({ prototype }) => prototype.name)).toEqual([]);
});
