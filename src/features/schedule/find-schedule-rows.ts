import { getComponent } from '@/features/catalog/components';
import { createSearch } from '@/features/catalog/create-search';
import { onSiteDevices, type Device } from '@/features/station/devices';

const searchSchedule = createSearch(onSiteDevices, ({ tag, name, rating, componentId }) => {
  const component = getComponent(componentId);
  // A component's aliases can name one of its devices ("tie breaker"), so they rank below the device names.
  return { names: [tag, name], aliases: [component.name], details: [rating, ...component.aliases] };
});

/** Returns the on-site devices that match `query`, best first. An undefined `categoryId` selects every category. */
export function findScheduleRows(query: string, categoryId?: string): Device[] {
  return searchSchedule(query)
    .map(({ item }) => item)
    .filter(({ componentId }) => categoryId === undefined || getComponent(componentId).categoryId === categoryId);
}
