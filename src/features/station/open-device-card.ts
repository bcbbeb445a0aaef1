import { router } from 'expo-router';

import { getCardHref } from '@/features/catalog/get-card-href';

import { getDevice } from './devices';

export function openDeviceCard(tag: string): void {
  router.navigate(getCardHref(getDevice(tag).componentId, tag));
}
