import type { LabelTone } from '@/features/scene/labels/scene-label';

import type { FaultAction, FaultStep } from './fault-schema';

/** What the steps record about the station. Everything else is computed from it. */
export interface SwitchingState {
  /** The complete set, including the normally open devices. */
  openTags: readonly string[];
  faultedTags: readonly string[];
  failedBreakerTags: readonly string[];
  trippedLockoutTags: readonly string[];
  groundedTags: readonly string[];
  blockedRecloserTags: readonly string[];
}

export type EventType = FaultAction['type'] | 'trip';

/** One change to one device. */
export interface FaultEvent {
  type: EventType;
  tag: string;
}

interface EventDefinition {
  field: keyof SwitchingState;
  /** Whether the event adds its tag to `field` or removes it. */
  isAdded: boolean;
  /** Follows the tag, in a label and in the sequence of events. */
  text: string;
  tone: LabelTone;
}

export const EVENT_DEFINITIONS: Record<EventType, EventDefinition> = {
  'start-fault': { field: 'faultedTags', isAdded: true, text: 'fault', tone: 'fault' },
  'end-fault': { field: 'faultedTags', isAdded: false, text: 'fault gone', tone: 'neutral' },
  'fail-breaker': { field: 'failedBreakerTags', isAdded: true, text: 'failed', tone: 'fault' },
  trip: { field: 'openTags', isAdded: true, text: 'open', tone: 'open' },
  open: { field: 'openTags', isAdded: true, text: 'open', tone: 'open' },
  close: { field: 'openTags', isAdded: false, text: 'closed', tone: 'neutral' },
  reclose: { field: 'openTags', isAdded: false, text: 'reclosed', tone: 'neutral' },
  'trip-lockout': { field: 'trippedLockoutTags', isAdded: true, text: 'tripped', tone: 'warning' },
  'reset-lockout': { field: 'trippedLockoutTags', isAdded: false, text: 'reset', tone: 'neutral' },
  'apply-grounds': { field: 'groundedTags', isAdded: true, text: 'grounded', tone: 'warning' },
  'remove-grounds': { field: 'groundedTags', isAdded: false, text: 'grounds removed', tone: 'neutral' },
  'block-reclosing': { field: 'blockedRecloserTags', isAdded: true, text: 'reclosing off', tone: 'warning' },
  'enable-reclosing': { field: 'blockedRecloserTags', isAdded: false, text: 'reclosing on', tone: 'neutral' },
};

/** Returns the events of `step` in the order in which they happen. */
export function getStepEvents({ trippedIds, actions }: FaultStep): FaultEvent[] {
  return [
    ...trippedIds.map((tag): FaultEvent => ({ type: 'trip', tag })),
    ...actions.flatMap(({ type, tags }) => tags.map((tag) => ({ type, tag }))),
  ];
}

/** Equal for two events when the later one supersedes the earlier, as closing a breaker does its trip. */
export function getEventKey({ type, tag }: FaultEvent): string {
  return `${EVENT_DEFINITIONS[type].field} ${tag}`;
}

export function applyEvent(state: SwitchingState, { type, tag }: FaultEvent): SwitchingState {
  const { field, isAdded } = EVENT_DEFINITIONS[type];
  const otherTags = state[field].filter((otherTag) => otherTag !== tag);
  return { ...state, [field]: isAdded ? [...otherTags, tag] : otherTags };
}
