import { applyEvent, type FaultEvent, type SwitchingState } from '@/features/faults/fault-events';
import { NORMAL_SWITCHING_STATE } from '@/features/faults/fault-state';
import { computePowerFlow } from '@/features/station/compute-power-flow';
import { getDevice } from '@/features/station/devices';

export const BLOCKED_BREAKERS_BY_LOCKOUT: Record<string, string[]> = {
  '86B-A': ['52-L1', '52-BT', '52-T1'],
  '86T-T1': ['52-T1', '52-M1'],
  '86BF-L2': ['52-BT', '52-T2', 'REMOTE-L2'],
};

function findEventViolations(event: FaultEvent, before: SwitchingState) {
  const { type, tag } = event;
  const flowBefore = computePowerFlow(before.openTags);
  const flowAfter = computePowerFlow(applyEvent(before, event).openTags);
  // An open breaker is not isolation, so this flow treats every breaker as closed.
  const unisolatedFlow = computePowerFlow(before.openTags.filter((openTag) => getDevice(openTag).role !== 'breaker'));
  const isSwitch = getDevice(tag).role === 'switch';
  const isClosing = type === 'close' || type === 'reclose';

  const resultsByViolation = {
    'opens under load': isSwitch && !isClosing && flowBefore.loadCarryingTags.has(tag),
    'picks up load': isSwitch && isClosing && flowAfter.loadCarryingTags.has(tag),
    'closes while grounds are applied': isClosing && before.groundedTags.length > 0,
    'closes through a tripped lockout':
      isClosing &&
      before.trippedLockoutTags.some((lockoutTag) => BLOCKED_BREAKERS_BY_LOCKOUT[lockoutTag].includes(tag)),
    'closes onto a fault':
      type === 'close' && before.faultedTags.some((faultedTag) => flowAfter.energizedTags.has(faultedTag)),
    'recloses while blocked': type === 'reclose' && before.blockedRecloserTags.includes(tag),
    'is grounded without visible isolation': type === 'apply-grounds' && unisolatedFlow.energizedTags.has(tag),
  };
  return Object.entries(resultsByViolation).flatMap(([violation, isFound]) => (isFound ? `${tag} ${violation}` : []));
}

/** Replays `events` one at a time from the normal state, and describes each that breaks a switching rule. */
export function findSwitchingViolations(events: FaultEvent[]) {
  return events.flatMap((event, index) =>
    findEventViolations(event, events.slice(0, index).reduce(applyEvent, NORMAL_SWITCHING_STATE)),
  );
}
