import fc from 'fast-check';

import { components } from '@/features/catalog/components';
import { computePowerFlow } from '@/features/station/compute-power-flow';
import { normallyOpenTags, onSiteDevices } from '@/features/station/devices';
import { readStationModel } from '@test/station-model';

import { getFramingPose, OVERVIEW_FRAMING } from '../camera/framing';
import { NO_INSETS } from '../camera/viewport';
import { NORMAL_RENDER_STATE } from '../scene-render-state';
import { createSceneRenderer } from './create-scene-renderer';

const PHONE = { width: 390, height: 844, insets: NO_INSETS };
const TABLET = { width: 1366, height: 1024, insets: NO_INSETS };
const flow = computePowerFlow(normallyOpenTags);
const tags = onSiteDevices.map(({ tag }) => tag);

const stateArbitrary = fc.record({
  hiddenComponentIds: fc.subarray(
    components.map(({ id }) => id),
    { maxLength: 3 },
  ),
  highlightedTags: fc.subarray(tags, { maxLength: 8 }),
  faultedTags: fc.constantFrom([], ['BUS-A']),
  isXray: fc.boolean(),
  flow: fc.constantFrom(null, flow),
});

let model;

beforeAll(async () => {
  model = await readStationModel();
});

/** Drives a scene renderer whose WebGLRenderer only records the meshes submitted to it. */
function createHarness(viewport = PHONE) {
  const meshes = [];
  const recordMeshes = (root) => root.traverseVisible((object) => object.isMesh && meshes.push(object));
  const renderer = { render: jest.fn(recordMeshes), setRenderTarget: jest.fn(), getPixelRatio: () => 3 };
  const sceneRenderer = createSceneRenderer({ renderer, renderOffscreen: recordMeshes, model });
  const overviewPose = getFramingPose(model.manifest, OVERVIEW_FRAMING, viewport);
  return {
    renderer,
    dispose: sceneRenderer.dispose,
    setState: (state) => sceneRenderer.setRenderState({ ...NORMAL_RENDER_STATE, ...state }),
    drawFrame(frame) {
      const isAnimating = sceneRenderer.drawFrame({
        pose: overviewPose,
        viewport,
        timeMs: 0,
        isMotionReduced: false,
        ...frame,
      });
      return { isAnimating, meshes: meshes.splice(0) };
    },
  };
}

function countTriangles(meshes) {
  return meshes.reduce((sum, { geometry }) => sum + (geometry.drawRange.count / 3) * geometry.instanceCount, 0);
}

function getPrograms(meshes) {
  return new Set(meshes.map(({ material }) => material.vertexShader + material.fragmentShader));
}

test('the overview has at most 125,000 triangles in any state', () => {
  const harness = createHarness(TABLET);
  const property = fc.property(stateArbitrary, (state) => {
    harness.setState(state);
    expect(countTriangles(harness.drawFrame({ isMotionReduced: true }).meshes)).toBeLessThanOrEqual(125_000);
  });
  fc.assert(property, { seed: 1 });
});

test('any view has at most 60 draw calls and 300,000 triangles, during transitions too', () => {
  const harness = createHarness(TABLET);
  const property = fc.property(
    stateArbitrary,
    fc.constantFrom(...tags),
    fc.integer({ min: 2, max: 140 }),
    fc.boolean(),
    (state, tag, distance, isMotionReduced) => {
      harness.setState(state);
      const pose = { ...getFramingPose(model.manifest, { tags: [tag] }, TABLET), distance };
      const { meshes } = harness.drawFrame({ pose, isMotionReduced });
      expect(meshes.length).toBeLessThanOrEqual(60);
      expect(countTriangles(meshes)).toBeLessThanOrEqual(300_000);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 200 });
});

test('the first frame uses every shader program that a later state needs', () => {
  const harness = createHarness();
  const firstPrograms = getPrograms(harness.drawFrame().meshes);
  harness.setState({
    hiddenComponentIds: ['recloser'],
    highlightedTags: ['T1'],
    faultedTags: ['T1'],
    isXray: true,
    flow,
  });
  const pose = getFramingPose(model.manifest, { tags: ['T1'] }, PHONE);
  expect(getPrograms(harness.drawFrame({ pose }).meshes)).toEqual(firstPrograms);
});

test('a frame with offscreen passes is presented once', () => {
  const harness = createHarness();
  harness.setState({ highlightedTags: ['T1'] });
  harness.drawFrame();
  expect(harness.renderer.render).toHaveBeenCalledTimes(1);
  expect(harness.renderer.setRenderTarget).toHaveBeenLastCalledWith(null);
});

test('frames are requested only until a transition ends', () => {
  const harness = createHarness();
  expect(harness.drawFrame().isAnimating).toBe(false);
  harness.setState({ isXray: true });
  expect(harness.drawFrame({ timeMs: 5000 }).isAnimating).toBe(true);
  expect(harness.drawFrame({ timeMs: 6000 }).isAnimating).toBe(false);
});

test('hiding a component needs one frame', () => {
  const harness = createHarness();
  harness.drawFrame();
  harness.setState({ hiddenComponentIds: ['power-transformer'] });
  expect(harness.drawFrame().isAnimating).toBe(false);
});

test('with reduced motion, any change needs one frame', () => {
  const harness = createHarness();
  harness.drawFrame();
  harness.setState({ isXray: true, openTags: ['89-L1A'] });
  expect(harness.drawFrame({ isMotionReduced: true }).isAnimating).toBe(false);
});

test('dispose releases every geometry, material, texture and render target that was drawn', () => {
  const harness = createHarness();
  const { meshes } = harness.drawFrame({ pose: getFramingPose(model.manifest, { tags: ['T1'] }, PHONE) });
  const uniformValues = meshes.flatMap(({ material }) => Object.values(material.uniforms).map(({ value }) => value));
  const liveResources = new Set([
    ...meshes.flatMap(({ geometry, material }) => [geometry, material]),
    ...uniformValues.filter((value) => value.isDataTexture),
    ...harness.renderer.setRenderTarget.mock.calls.flat().filter(Boolean),
  ]);
  liveResources.forEach((resource) => resource.addEventListener('dispose', () => liveResources.delete(resource)));
  harness.dispose();
  expect(liveResources.size).toBe(0);
});
