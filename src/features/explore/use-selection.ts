import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { useBreakpoints } from '@/components/breakpoints';
import { useToast } from '@/components/toast/toast-store';
import { findComponent } from '@/features/catalog/components';
import { OVERVIEW_FRAMING, type Framing } from '@/features/scene/camera/framing';
import { getDevice, onSiteDevices, type Device } from '@/features/station/devices';
import type { Vector } from '@/utils/vector';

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

/** Calls `onLocate` for the route's `?deviceTag=` or `?componentId=`, then clears them so that a repeat works too. */
function useLocateRequest(onLocate: (tag: string) => void): void {
  const { componentId, deviceTag } = useLocalSearchParams<{ componentId?: string; deviceTag?: string }>();
  const navigation = useNavigation<{ setParams: (params: Record<string, undefined>) => void }>();
  const { showToast } = useToast();
  const request = deviceTag ?? componentId;

  const handleRequest = useEffectEvent((key: string) => {
    const tag = findComponent(key)?.tag ?? key.toUpperCase();
    if (onSiteDevices.some((device) => device.tag === tag)) onLocate(tag);
    else showToast({ message: `“${key}” is not in this substation` });
    navigation.setParams({ componentId: undefined, deviceTag: undefined });
  });

  useEffect(() => {
    if (request) handleRequest(String(request));
  }, [request]);
}

export function useSelection(): Selection {
  const { isLandscape } = useBreakpoints();
  const setComponentsVisible = useViewState((state) => state.setComponentsVisible);
  const [device, setDevice] = useState<Device>();
  const [framing, setFraming] = useState(OVERVIEW_FRAMING);
  const [isCardExpanded, setIsCardExpanded] = useState(false);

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
