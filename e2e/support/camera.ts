import type { Page } from '@playwright/test';
import { Matrix4, Vector3 } from 'three';

import { getBoundsCenter } from '@/utils/bounds';
import type { Vector } from '@/utils/vector';
import { readStationModel } from '@test/station-model';

declare global {
  interface Window {
    /** The value last sent for each matrix uniform. */
    matrixUniforms: Record<string, number[]>;
  }
}

/** Records the matrices that the app sends to WebGL, so that tests read the camera from what is drawn. */
export async function recordCamera(page: Page) {
  await page.addInitScript(() => {
    const prototype = WebGL2RenderingContext.prototype;
    const { getUniformLocation, uniformMatrix4fv } = prototype;
    const namesByLocation = new Map();
    window.matrixUniforms = {};
    prototype.getUniformLocation = function (program, name) {
      const location = getUniformLocation.call(this, program, name);
      namesByLocation.set(location, name);
      return location;
    };
    prototype.uniformMatrix4fv = function (location, transpose, values) {
      window.matrixUniforms[namesByLocation.get(location)] = [...values];
      uniformMatrix4fv.call(this, location, transpose, values);
    };
  });
}

async function getMatrices(page: Page) {
  const { viewMatrix, projectionMatrix } = await page.evaluate(() => window.matrixUniforms);
  return { view: new Matrix4().fromArray(viewMatrix), projection: new Matrix4().fromArray(projectionMatrix) };
}

/** Returns the camera's world position, rounded to centimeters. */
export async function getCameraPosition(page: Page) {
  const { view } = await getMatrices(page);
  return new Vector3().setFromMatrixPosition(view.invert()).multiplyScalar(100).round().divideScalar(100).toArray();
}

/** Returns where a world point is drawn, for a canvas at the top left corner of the window. */
export async function getScreenPoint(page: Page, worldPoint: Vector) {
  const { view, projection } = await getMatrices(page);
  const { width, height } = (await page.locator('canvas').boundingBox())!;
  const { x, y } = new Vector3(...worldPoint).applyMatrix4(view).applyMatrix4(projection);
  return { x: Math.round(((1 + x) * width) / 2), y: Math.round(((1 - y) * height) / 2) };
}

export async function getDeviceCenter(page: Page, tag: string) {
  const { manifest } = await readStationModel();
  return getScreenPoint(page, getBoundsCenter(manifest.devicesByTag[tag].focusBounds));
}

/** Returns a square of the window around the center of a device. */
export async function getDeviceClip(page: Page, tag: string, size = 40) {
  const { x, y } = await getDeviceCenter(page, tag);
  return { x: x - size / 2, y: y - size / 2, width: size, height: size };
}
