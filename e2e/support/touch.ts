import type { CDPSession, Locator, Page } from '@playwright/test';

const MOVE_STEP_COUNT = 8;
const STEP_DURATION_MS = 16;
const HOLD_DURATION_MS = 400;

/** In points from the top left corner of the window. */
export interface Point {
  x: number;
  y: number;
}

/**
 * One multi-touch gesture, sent as real touch events. The events carry synthetic timestamps, so the velocity that the
 * app measures does not depend on the machine's load.
 */
export class TouchGesture {
  private timeMs = Date.now();

  private constructor(
    private readonly session: CDPSession,
    private fingers: (Point & { id: number })[],
  ) {}

  static async start(page: Page, ...points: Point[]) {
    const fingers = points.map(({ x, y }, id) => ({ x, y, id }));
    const gesture = new TouchGesture(await page.context().newCDPSession(page), fingers);
    await gesture.dispatchEvent('touchStart', fingers);
    return gesture;
  }

  /** Moves the fingers that are down in straight lines, one to each of `targets`. */
  async moveTo(...targets: Point[]) {
    const origins = this.fingers;
    for (let step = 1; step <= MOVE_STEP_COUNT; step++) {
      const fraction = step / MOVE_STEP_COUNT;
      const points = origins.map(({ x, y }, index) => ({
        x: x + (targets[index].x - x) * fraction,
        y: y + (targets[index].y - y) * fraction,
      }));
      await this.stepTo(...points);
    }
  }

  /** Like `moveTo`, in a single touch event. */
  async stepTo(...targets: Point[]) {
    this.fingers = this.fingers.map(({ id }, index) => ({ id, x: targets[index].x, y: targets[index].y }));
    await this.dispatchEvent('touchMove', this.fingers);
  }

  /** Brings the velocity to zero. Chromium drops a move of no distance, so the fingers shift by a point and return. */
  async holdStill() {
    for (const offset of [1, 0]) {
      this.timeMs += HOLD_DURATION_MS;
      await this.dispatchEvent(
        'touchMove',
        this.fingers.map((finger) => ({ ...finger, x: finger.x + offset })),
      );
    }
  }

  /** Lifts the finger at `index` among those that are down. */
  async liftFinger(index: number) {
    await this.dispatchEvent('touchEnd', this.fingers.splice(index, 1));
  }

  async liftAllFingers() {
    await this.dispatchEvent('touchEnd', []);
  }

  private async dispatchEvent(type: 'touchStart' | 'touchMove' | 'touchEnd', touchPoints: Point[]) {
    this.timeMs += STEP_DURATION_MS;
    await this.session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp: this.timeMs / 1000 });
  }
}

export async function getCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** A screen ignores touches just after a route change. `locator.tap` waits for that, but a touch at a point does not. */
export async function waitUntilTouchable(locator: Locator) {
  await locator.hover({ trial: true });
}

/** Two points on a horizontal line, `distance` apart. */
export function getFingerPair({ x, y }: Point, distance: number): [Point, Point] {
  return [
    { x: x - distance / 2, y },
    { x: x + distance / 2, y },
  ];
}

export async function tapPoint(page: Page, { x, y }: Point) {
  await page.touchscreen.tap(x, y);
}

/** Queues both taps at once, so that a slow frame cannot separate them. */
export async function doubleTapPoint(page: Page, point: Point) {
  await Promise.all([tapPoint(page, point), tapPoint(page, point)]);
}

/** Moves one finger and lifts it at rest. */
export async function dragFinger(page: Page, from: Point, to: Point) {
  const gesture = await TouchGesture.start(page, from);
  await gesture.moveTo(to);
  await gesture.holdStill();
  await gesture.liftAllFingers();
}

/** Moves one finger and lifts it at speed. */
export async function swipeFinger(page: Page, from: Point, to: Point) {
  const gesture = await TouchGesture.start(page, from);
  await gesture.moveTo(to);
  await gesture.liftAllFingers();
}

export async function pinchFingers(page: Page, center: Point, fromDistance: number, toDistance: number) {
  const gesture = await TouchGesture.start(page, ...getFingerPair(center, fromDistance));
  await gesture.moveTo(...getFingerPair(center, toDistance));
  await gesture.liftAllFingers();
}

export async function panTwoFingers(page: Page, from: Point, to: Point, fingerDistance = 80) {
  const gesture = await TouchGesture.start(page, ...getFingerPair(from, fingerDistance));
  await gesture.moveTo(...getFingerPair(to, fingerDistance));
  await gesture.holdStill();
  await gesture.liftAllFingers();
}
