import { Vector3 } from 'three';

import { connections, getConnectionId } from '@/features/station/connections';
import { getDevice, onSiteDevices } from '@/features/station/devices';
import { getDistance } from '@/utils/vector';
import { CONTACT_TOLERANCE, findNets, findPairsWithin, getConductorPaths } from '@test/conductor-paths';

import { createStation } from './create-station';
import { toWorldPoints } from './placement';

const SERIES_ROLES = ['line', 'bus', 'feeder', 'switch', 'breaker'];

const station = createStation();
const paths = getConductorPaths(station);

function isOnTerminal(point, tag) {
  return station.placements.some((placement) =>
    Object.values(placement.prototype.terminals ?? {})
      .filter(({ slot }) => placement.tags[slot] === tag)
      .flatMap(({ points }) => toWorldPoints(placement, points))
      .some((terminalPoint) => getDistance(point, terminalPoint) < CONTACT_TOLERANCE),
  );
}

function isOnRun(point, tag) {
  const position = new Vector3(...point);
  return paths
    .filter(({ name }) => name === tag)
    .flatMap(({ segments }) => segments)
    .some(
      (segment) => segment.closestPointToPoint(position, true, new Vector3()).distanceTo(position) < CONTACT_TOLERANCE,
    );
}

test('there is one jumper for each on-site connection, and no other', () => {
  const expectedIds = connections
    .filter(({ fromTag, toTag }) => !getDevice(fromTag).isOffSite && !getDevice(toTag).isOffSite)
    .map(({ id }) => id);

  expect(station.jumpers.map(({ fromTag, toTag }) => getConnectionId(fromTag, toTag)).sort()).toEqual(
    expectedIds.sort(),
  );
});

test('there is one run for each line, bus, feeder, switch and breaker, and no other', () => {
  const expectedTags = onSiteDevices.filter(({ role }) => SERIES_ROLES.includes(role)).map(({ tag }) => tag);

  expect(station.runs.map(({ tag }) => tag).sort()).toEqual(expectedTags.sort());
});

test('each jumper belongs to one of the devices that it joins', () => {
  expect(station.jumpers.filter(({ fromTag, toTag, ownerTag }) => ![fromTag, toTag].includes(ownerTag))).toEqual([]);
});

test('each jumper end lies on a terminal or on the run of its device', () => {
  const ends = station.jumpers.flatMap((jumper) =>
    jumper.paths.flatMap((points) => [
      { tag: jumper.fromTag, point: points[0] },
      { tag: jumper.toTag, point: points.at(-1) },
    ]),
  );

  expect(ends.filter(({ tag, point }) => !isOnTerminal(point, tag) && !isOnRun(point, tag))).toEqual([]);
});

test('conductors touch only where they share a device', () => {
  const unintendedContacts = findPairsWithin(paths, CONTACT_TOLERANCE)
    .filter(([first, second]) => !first.tags.some((tag) => second.tags.includes(tag)))
    .map(([first, second]) => `${first.name} and ${second.name}`);

  expect(unintendedContacts).toEqual([]);
});

test.each([230, 34.5])('the runs at %d kV form three continuous phases that never meet', (voltageKv) => {
  const netsByPath = findNets(paths);
  const runPaths = paths.filter((path) => path.voltageKv === voltageKv && path.tags.length === 1);
  const runTags = [...new Set(runPaths.map(({ name }) => name))];

  const nets = [...new Set(runPaths.map((path) => netsByPath.get(path)))];
  const runTagsByNet = nets.map((net) => runPaths.filter((path) => net.has(path)).map(({ name }) => name));

  expect(runTagsByNet).toEqual([runTags, runTags, runTags]);
});
