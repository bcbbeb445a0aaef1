import { calculators, getCalculatorHref } from '@/features/calculators/calculators';
import { getCalculatorIconProps } from '@/features/calculators/hub/appearances';
import { components } from '@/features/catalog/components';
import { createSearch, type SearchMatch } from '@/features/catalog/create-search';
import { getCardHref } from '@/features/catalog/get-card-href';
import { formatCitation } from '@/features/catalog/standards';
import type { DeviceNumber } from '@/features/device-numbers/device-number-schema';
import { searchDeviceNumbers } from '@/features/device-numbers/device-numbers';
import { getTermSummary } from '@/features/glossary/glossary-terms';
import { searchTerms } from '@/features/glossary/search-terms';
import { getComponentSource, getTermSource, getViolationSource, type RowSource } from '@/features/saved/row-sources';
import { devices, type Device } from '@/features/station/devices';
import { violations } from '@/features/violations/violations';

export interface SearchResult extends RowSource {
  /** Shown as a tag chip in place of an image or icon. */
  device?: Device;
  /** Shown as a number badge in place of an image or icon. */
  deviceNumber?: DeviceNumber;
}

export interface ResultGroup {
  title: string;
  /** The rank of the group's best match. */
  rank: number;
  results: SearchResult[];
}

const searchComponents = createSearch(components, ({ name, aliases, classification, maintenance, codeRefs }) => ({
  names: [name],
  aliases,
  details: [
    classification,
    ...maintenance.map(({ task }) => task),
    ...codeRefs.map((codeRef) => `${formatCitation(codeRef)}: ${codeRef.governs}`),
    ...maintenance.flatMap((entry) => ('source' in entry ? `${entry.source}: ${entry.task}` : [])),
  ],
}));

const searchDevices = createSearch(devices, ({ tag, name }) => ({ names: [tag], aliases: [name] }));

const searchCalculators = createSearch(calculators, ({ title, aliases, summary, standard }) => ({
  names: [title],
  aliases,
  details: [summary, standard],
}));

const searchViolations = createSearch(violations, ({ title, remedy, ref, issue }) => ({
  names: [title],
  details: [remedy, ref, issue],
}));

function createGroup<Item>(
  title: string,
  matches: readonly SearchMatch<Item>[],
  getResult: (item: Item, detail?: string) => SearchResult,
): ResultGroup[] {
  if (matches.length === 0) return [];
  return [{ title, rank: matches[0].rank, results: matches.map(({ item, detail }) => getResult(item, detail)) }];
}

/** Returns the groups that have a match for `query`, ordered by their best match. */
export function searchAll(query: string): ResultGroup[] {
  return [
    ...createGroup('Components', searchComponents(query), ({ id, classification }, detail) => ({
      ...getComponentSource(id),
      subtitle: detail ?? classification,
    })),
    ...createGroup('Devices', searchDevices(query), (device) => ({
      title: device.name,
      subtitle: device.rating,
      href: getCardHref(device.componentId, device.tag),
      device,
    })),
    ...createGroup('Glossary', searchTerms(query), (term) => ({
      ...getTermSource(term.id),
      subtitle: getTermSummary(term),
    })),
    ...createGroup('Device numbers', searchDeviceNumbers(query), (deviceNumber) => ({
      title: deviceNumber.name,
      subtitle: deviceNumber.description,
      href: `/library/device-numbers?query=${encodeURIComponent(deviceNumber.number)}`,
      deviceNumber,
    })),
    ...createGroup('Calculators', searchCalculators(query), (calculator, detail) => ({
      title: calculator.title,
      subtitle: detail ?? calculator.summary,
      href: getCalculatorHref(calculator.id),
      ...getCalculatorIconProps(calculator),
    })),
    ...createGroup('Violations', searchViolations(query), ({ id, remedy }, detail) => ({
      ...getViolationSource(id),
      subtitle: detail ?? remedy,
    })),
  ].sort((first, second) => first.rank - second.rank);
}

/** Any query that is not blank builds the indexes that do not exist yet. */
export function buildSearchIndexes(): void {
  searchAll('relay');
}
