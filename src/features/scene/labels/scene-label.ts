import { colors } from '@/components/theme';
import type { Vector } from '@/utils/vector';

export type LabelTone = 'neutral' | 'fault' | 'open' | 'warning';

export const LABEL_TONE_COLORS: Record<LabelTone, string> = {
  neutral: colors.textPrimary,
  fault: colors.fault,
  open: colors.deviceOpen,
  warning: colors.warning,
};

/** A caption attached to a device. Where labels compete for room, the earlier one in the list wins. */
export interface SceneLabel {
  id: string;
  /** The device that the label points at, hides with and selects. A label of an off-site device is not shown. */
  tag: string;
  text: string;
  /** Set in the monospaced font before `text`. */
  tagText?: string;
  tone?: LabelTone;
  /**
   * - `area`: shown from afar.
   * - `device`: shown from close by, while the device is large enough on screen and unobstructed.
   * - `pinned`: shown at any distance and through obstructions, moving along its leader line to find room.
   */
  kind: 'area' | 'device' | 'pinned';
  /** A minor device label appears only from closer by, and yields to the others. */
  isMinor?: boolean;
  /** Replaces the device's anchor. */
  position?: Vector;
  /** Tries the row below the anchor first, for a device with equipment behind it. */
  prefersBelow?: boolean;
}
