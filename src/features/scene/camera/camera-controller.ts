import { orbitPose } from './camera-moves';
import type { CameraPose } from './camera-pose';
import { stepDamper, type Damper } from './damper';
import type { ScreenPoint, Viewport, ViewportInsets } from './viewport';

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

function fromChannelValues(values: readonly number[]): { pose: CameraPose; insets: ViewportInsets } {
  const [x, y, z, distance, azimuthDeg, elevationDeg, top, right, bottom, left] = values;
  return { pose: { target: [x, y, z], distance, azimuthDeg, elevationDeg }, insets: { top, right, bottom, left } };
}

/** Holds the camera outside the GL surface, and damps the drawn view toward the one that gestures and framings set. */
export class CameraController {
  private dampers: Damper[];
  private decaySeconds = FLIGHT_DECAY_SECONDS;
  private readonly listeners = new Set<() => void>();

  constructor(private targetView: CameraView) {
    this.dampers = toChannels(targetView).map(({ value }) => ({ value, velocity: 0 }));
  }

  /** Calls `listener` whenever the camera needs a frame. Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Returns the view as drawn. */
  getView(): CameraView {
    const { pose, insets } = fromChannelValues(this.dampers.map((damper) => damper.value));
    return { pose, viewport: { ...this.targetView.viewport, insets } };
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

  /** Returns whether the camera is still moving afterwards. */
  advanceTime(elapsedSeconds: number): boolean {
    const { decaySeconds } = this;
    const channels = toChannels(this.targetView);
    this.dampers = channels.map(({ value, tolerance }, index) =>
      stepDamper(this.dampers[index], value, { elapsedSeconds, decaySeconds, tolerance }),
    );
    return channels.some(({ value }, index) => this.dampers[index].value !== value);
  }

  private setTargetView(view: CameraView, decaySeconds: number): void {
    this.targetView = view;
    this.decaySeconds = decaySeconds;
    this.listeners.forEach((listener) => listener());
  }
}
