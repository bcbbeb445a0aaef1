import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';
import { getFingerPair, TouchGesture } from './touch';
import { getGlStatistics } from './webgl';

// Every other spec relies on these checks, so a check that detected nothing would go unnoticed.

function createGl(page: Page) {
  return page.evaluateHandle(() => document.body.appendChild(document.createElement('canvas')).getContext('webgl2')!);
}

test.describe('the limited WebGL context', () => {
  test.use({ expectedErrorPattern: /expo-gl/ });

  test('has no multisampling and no float color buffers', async ({ page }) => {
    const glHandle = await createGl(page);

    expect(await glHandle.evaluate((gl) => gl.getParameter(gl.SAMPLES))).toBe(0);
    expect(await glHandle.evaluate((gl) => gl.getExtension('EXT_color_buffer_float'))).toBeNull();
  });

  test('logs an error for each call that expo-gl rejects', async ({ page }) => {
    const errors: string[] = [];
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    const glHandle = await createGl(page);

    await glHandle.evaluate((gl) => {
      gl.fenceSync(gl.SYNC_GPU_COMMANDS_COMPLETE, 0);
      gl.getParameter(gl.FRAMEBUFFER_BINDING);
      gl.bufferSubData(gl.ARRAY_BUFFER, 0, new Float32Array(4), 1, 2);
      gl.pixelStorei(gl.UNPACK_ROW_LENGTH, 8);
      gl.texImage2D(gl.TEXTURE_2D, 0, gl.RGBA, gl.RGBA, gl.UNSIGNED_BYTE, new ImageData(1, 1));
    });

    expect(errors).toEqual([
      'expo-gl: fenceSync is not implemented',
      'expo-gl: getParameter does not support DRAW_FRAMEBUFFER_BINDING',
      'expo-gl: bufferSubData does not support 5 arguments',
      'expo-gl: pixelStorei ignores UNPACK_ROW_LENGTH = 8',
      'expo-gl: texImage2D does not support the source type ImageData',
    ]);
  });

  test('counts the calls and triangles of a frame', async ({ page }) => {
    const glHandle = await createGl(page);

    await glHandle.evaluate((gl) => {
      gl.isEnabled(gl.BLEND);
      gl.drawArrays(gl.TRIANGLES, 0, 6);
      gl.drawArraysInstanced(gl.TRIANGLE_STRIP, 0, 4, 10);
    });

    expect(await getGlStatistics(page)).toMatchObject({
      frameCount: 1,
      lastFrame: { callCount: 3, blockingCallCount: 1, drawCallCount: 2, triangleCount: 22 },
    });
  });

  test('counts the resources that were not deleted', async ({ page }) => {
    const glHandle = await createGl(page);

    await glHandle.evaluate((gl) => {
      gl.createTexture();
      gl.deleteBuffer(gl.createBuffer());
    });

    expect(await getGlStatistics(page)).toMatchObject({ mountedContextCount: 1, liveResourceCount: 1 });
  });
});

test('a touch gesture lifts one finger and keeps the other down', async ({ page }) => {
  const remainingXs = await page.evaluateHandle(() => {
    const xs: number[] = [];
    addEventListener('touchend', ({ touches }) => xs.push(...Array.from(touches, (touch) => touch.clientX)));
    return xs;
  });

  const gesture = await TouchGesture.start(page, ...getFingerPair({ x: 200, y: 200 }, 100));
  await gesture.liftFinger(0);

  await expect.poll(() => remainingXs.jsonValue()).toEqual([250]);
});
