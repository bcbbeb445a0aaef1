import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useToast } from '@/components/toast/toast-store';
import { findComponent } from '@/features/catalog/components';
import { onSiteDevices } from '@/features/station/devices';

/** Calls `onLocate` for the route's `?deviceTag=` or `?componentId=`, then clears them so that a repeat works too. */
export function useLocateRequest(onLocate: (tag: string) => void): void {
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
