// Runs in the page before the app. It restricts WebGL 2 to what expo-gl implements, and counts the calls.

import limits from './expo-gl-limits.json';
import { findExpoGlViolation, findIgnoredPixelStoreName } from './find-expo-gl-violation';
import type { GlCounters, GlStatistics } from './webgl';

type Gl = WebGL2RenderingContext;
type GlMethod = (this: Gl, ...args: unknown[]) => unknown;

/** The argument indices of each draw method's vertex count and instance count. */
const DRAW_ARGUMENT_INDICES: Partial<Record<string, { vertexCount: number; instanceCount?: number }>> = {
  drawArrays: { vertexCount: 2 },
  drawElements: { vertexCount: 1 },
  drawRangeElements: { vertexCount: 3 },
  drawArraysInstanced: { vertexCount: 2, instanceCount: 3 },
  drawElementsInstanced: { vertexCount: 1, instanceCount: 4 },
};

const prototype = WebGL2RenderingContext.prototype;
const { getError } = prototype;
const reportedViolations = new Set<string>();
const contexts: { canvas: WeakRef<HTMLCanvasElement>; resources: Set<unknown> }[] = [];
const resourcesByContext = new WeakMap<Gl, Set<unknown>>();
const total = createCounters();
let currentTask: GlCounters | undefined;
let lastFrame = createCounters();
let frameCount = 0;
let maxMountedContextCount = 0;

function createCounters(): GlCounters {
  return { callCount: 0, blockingCallCount: 0, drawCallCount: 0, triangleCount: 0 };
}

function reportViolation(message: string) {
  if (reportedViolations.has(message)) return;
  reportedViolations.add(message);
  console.error(`expo-gl: ${message}`);
}

function countTriangles(methodName: string, args: unknown[]) {
  const indices = DRAW_ARGUMENT_INDICES[methodName];
  if (!indices) return 0;
  const [mode] = args;
  const vertexCount = Number(args[indices.vertexCount]);
  const instanceCount = indices.instanceCount === undefined ? 1 : Number(args[indices.instanceCount]);
  if (mode === prototype.TRIANGLES) return (vertexCount / 3) * instanceCount;
  if (mode === prototype.TRIANGLE_STRIP || mode === prototype.TRIANGLE_FAN) return (vertexCount - 2) * instanceCount;
  return 0;
}

/** A frame is one synchronous run of GL calls that draws, whatever its number of passes. */
function startTask(gl: Gl) {
  const counters = createCounters();
  queueMicrotask(() => {
    currentTask = undefined;
    if (counters.drawCallCount === 0) return;
    frameCount += 1;
    lastFrame = counters;
    const errorCode = getError.call(gl);
    if (errorCode !== gl.NO_ERROR) reportViolation(`getError returned 0x${errorCode.toString(16)} after a frame`);
  });
  return counters;
}

function countCall(gl: Gl, methodName: string, args: unknown[]) {
  currentTask ??= startTask(gl);
  for (const counters of [total, currentTask]) {
    counters.callCount += 1;
    if (limits.blockingMethods.includes(methodName)) counters.blockingCallCount += 1;
    if (methodName in DRAW_ARGUMENT_INDICES) counters.drawCallCount += 1;
    counters.triangleCount += countTriangles(methodName, args);
  }
}

function wrapMethod(methodName: string, method: GlMethod): GlMethod {
  return function (...args) {
    countCall(this, methodName, args);
    const violation = findExpoGlViolation(methodName, args);
    if (violation) reportViolation(`${methodName} ${violation}`);

    if (methodName === 'getSupportedExtensions') return limits.extensions;
    if (methodName === 'getExtension') return limits.extensions.includes(String(args[0])) ? {} : null;
    if (methodName === 'pixelStorei' && findIgnoredPixelStoreName(args[0])) return undefined;

    const result = method.apply(this, args);
    if (methodName.startsWith('create')) resourcesByContext.get(this)?.add(result);
    if (methodName.startsWith('delete')) resourcesByContext.get(this)?.delete(args[0]);
    return result;
  };
}

function getMountedContexts() {
  return contexts.filter(({ canvas }) => canvas.deref()?.isConnected);
}

function getStatistics(): GlStatistics {
  const mountedContexts = getMountedContexts();
  const unmountedContexts = contexts.filter((context) => !mountedContexts.includes(context));
  return {
    frameCount,
    total,
    lastFrame,
    mountedContextCount: mountedContexts.length,
    maxMountedContextCount,
    liveResourceCount: mountedContexts.reduce((sum, { resources }) => sum + resources.size, 0),
    undisposedResourceCounts: unmountedContexts.map(({ resources }) => resources.size),
  };
}

for (const name of limits.missingMembers) Reflect.deleteProperty(prototype, name);

for (const [name, { value }] of Object.entries(Object.getOwnPropertyDescriptors(prototype))) {
  if (typeof value === 'function' && name !== 'constructor') Reflect.set(prototype, name, wrapMethod(name, value));
}

HTMLCanvasElement.prototype.getContext = new Proxy(HTMLCanvasElement.prototype.getContext, {
  apply(getContext, canvas, [contextType, attributes]) {
    // Android has no multisampling.
    const context = Reflect.apply(getContext, canvas, [contextType, { ...attributes, antialias: false }]);
    if (context instanceof WebGL2RenderingContext && !resourcesByContext.has(context)) {
      const resources = new Set();
      resourcesByContext.set(context, resources);
      contexts.push({ canvas: new WeakRef(canvas), resources });
      maxMountedContextCount = Math.max(maxMountedContextCount, getMountedContexts().length);
    }
    return context;
  },
});

window.getGlStatistics = getStatistics;
