import { useState } from 'react';

import { useBreakpoints } from '@/components/breakpoints';
import { OVERVIEW_FRAMING, type Framing } from '@/features/scene/camera/framing';
import { getDevice, type Device } from '@/features/station/devices';
import type { Vector } from '@/utils/vector';

import { useLocateRequest } from './use-locate-request';
import { useViewState } from './view-store';

export interface Selection {
  device: Device | undefined;
  framing: Framing;
  isCardExpanded: boolean;
  setIsCardExpanded: (isExpanded: boolean) => void;
  /** Shows the device if it is hidden, opens its card and moves the camera to it. */
  selectDevice: (tag: string, tappedPoint?: Vector) => void;
  clearSelection: () => void;
  resetCamera: () => void;
}

export function useSelection(): Selection {
  const { isLandscape } = useBreakpoints();
  const setComponentsVisible = useViewState((state) => state.setComponentsVisible);
  const [device, setDevice] = useState<Device>();
  const [framing, setFraming] = useState(OVERVIEW_FRAMING);
  const [isCardExpanded, setIsCardExpanded] = useState(false);
  const isDeviceHidden = useViewState((state) => device && state.hiddenComponentIds.includes(device.componentId));
  if (isDeviceHidden) setDevice(undefined);

  function selectDevice(tag: string, tappedPoint?: Vector): void {
    const selectedDevice = getDevice(tag);
    setComponentsVisible([selectedDevice.componentId], true);
    setDevice(selectedDevice);
    setFraming({ tags: [tag], tappedPoint });
    // In landscape the card lies beside the device, so it can open at full height.
    setIsCardExpanded(isLandscape);
  }

  function clearSelection(): void {
    setDevice(undefined);
  }

  function resetCamera(): void {
    clearSelection();
    setFraming({ ...OVERVIEW_FRAMING });
  }

  useLocateRequest(selectDevice);
  return { device, framing, isCardExpanded, setIsCardExpanded, selectDevice, clearSelection, resetCamera };
}
