import type { ReactElement } from 'react';

import { TagChip } from '@/components/tag-chip';
import { getComponent } from '@/features/catalog/components';
import { getCategoryColor } from '@/features/catalog/get-category-color';
import type { Device } from '@/features/station/devices';

/** A device's tag in the color of its category. */
export function DeviceTagChip({ device }: { device: Device }): ReactElement {
  return <TagChip label={device.tag} color={getCategoryColor(getComponent(device.componentId).categoryId)} />;
}
