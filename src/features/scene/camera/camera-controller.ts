import { orbitPose } from './camera-moves';
import type { CameraPose } from './camera-pose';
import { stepDamper, type Damper } from './damper';
import type { ScreenPoint, Viewport } from './viewport';

const GESTURE_DECAY_SECONDS = 0.022;
const INERTIA_DECAY_SECONDS = 0.2;
/** Settles a flight across the station in about 700 ms. */
const FLIGHT_DECAY_SECONDS = 0.085;

const POSITION_TOLERANCE_RATIO = 0.0004;
const ANGLE_TOLERANCE_DEG = 0.03;
const INSET_TOLERANCE_POINTS = 0.3;

/** One damped number of a camera view. */
interface Channel {
  value: number;
  tolerance: number;
}

export interface CameraView {
  pose: CameraPose;
  viewport: Viewport;
}

function toChannels({ pose, viewport: { insets } }: CameraView): Channel[] {
  const positionTolerance = pose.distance * POSITION_TOLERANCE_RATIO;
  return [
    ...[...pose.target, pose.distance].map((value) => ({ value, tolerance: positionTolerance })),
    ...[pose.azimuthDeg, pose.elevationDeg].map((value) => ({ value, tolerance: ANGLE_TOLERANCE_DEG })),
    ...[insets.top, insets.right, insets.bottom, insets.left].map((value) => ({
      value,
      tolerance: INSET_TOLERANCE_POINTS,
    })),
  ];
}

function toView(dampers: readonly Damper[], { width, height }: Viewport): CameraView {
  const [x, y, z, distance, azimuthDeg, elevationDeg, top, right, bottom, left] = dampers.map(({ value }) => value);
  return {
    pose: { target: [x, y, z], distance, azimuthDeg, elevationDeg },
    viewport: { width, height, insets: { top, right, bottom, left } },
  };
}

function createRestingDampers(view: CameraView): Damper[] {
  return toChannels(view).map(({ value }) => ({ value, velocity: 0 }));
}

/** Holds the camera outside the GL surface, and damps the drawn view toward the one that gestures and framings set. */
export class CameraController {
  private view: CameraView;
  private dampers: Damper[];
  private decaySeconds = FLIGHT_DECAY_SECONDS;
  private isDragActive = false;
  private readonly listeners = new Set<() => void>();

  constructor(private targetView: CameraView) {
    this.view = targetView;
    this.dampers = createRestingDampers(targetView);
  }

  /** True from the start of a drag until its release, also while the finger pauses. */
  isDragged(): boolean {
    return this.isDragActive;
  }

  /** Calls `listener` whenever the camera needs a frame. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Returns the view as drawn. It stays the same object while the camera rests. */
  getView(): CameraView {
    return this.view;
  }

  /** Keeps the pose. A new size applies at once, and new insets slide the picture. */
  setViewport(viewport: Viewport): void {
    this.setTargetView({ ...this.targetView, viewport }, FLIGHT_DECAY_SECONDS);
  }

  /** Flies along the shorter arc. */
  flyToPose(pose: CameraPose): void {
    const turnCount = Math.round((this.getView().pose.azimuthDeg - pose.azimuthDeg) / 360);
    const nearestPose = { ...pose, azimuthDeg: pose.azimuthDeg + turnCount * 360 };
    this.setTargetView({ ...this.targetView, pose: nearestPose }, FLIGHT_DECAY_SECONDS);
  }

  setDragged(isDragged: boolean): void {
    this.isDragActive = isDragged;
    this.requestFrame();
  }

  /** Applies one increment of a gesture. It takes over from a flight or from inertia where the camera is. */
  applyGesture(getNextPose: (view: CameraView) => CameraPose): void {
    const isFollowingGesture = this.decaySeconds === GESTURE_DECAY_SECONDS;
    const pose = getNextPose(isFollowingGesture ? this.targetView : this.getView());
    this.setTargetView({ ...this.targetView, pose }, GESTURE_DECAY_SECONDS);
  }

  /** Continues an orbit released at `velocity`, in points per second. */
  applyInertia(velocity: ScreenPoint): void {
    const offset = { x: velocity.x * INERTIA_DECAY_SECONDS, y: velocity.y * INERTIA_DECAY_SECONDS };
    this.setTargetView({ ...this.targetView, pose: orbitPose(this.targetView.pose, offset) }, INERTIA_DECAY_SECONDS);
  }

  /** Jumps to the end of the current motion. */
  finishMotion(): void {
    this.view = this.targetView;
    this.dampers = createRestingDampers(this.targetView);
  }

  /** Returns whether the camera is still moving afterwards. */
  advanceTime(elapsedSeconds: number): boolean {
    if (this.view === this.targetView) return false;
    const { decaySeconds } = this;
    const channels = toChannels(this.targetView);
    this.dampers = channels.map(({ value, tolerance }, index) =>
      stepDamper(this.dampers[index], value, { elapsedSeconds, decaySeconds, tolerance }),
    );
    const isMoving = channels.some(({ value }, index) => this.dampers[index].value !== value);
    this.view = isMoving ? toView(this.dampers, this.targetView.viewport) : this.targetView;
    return isMoving;
  }

  private setTargetView(view: CameraView, decaySeconds: number): void {
    this.targetView = view;
    this.decaySeconds = decaySeconds;
    this.requestFrame();
  }

  private requestFrame(): void {
    this.listeners.forEach((listener) => listener());
  }
}
