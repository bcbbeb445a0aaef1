import { createLookup } from '@/utils/create-lookup';

import illustrationRecords from './content/illustrations.json';
import type { Illustration } from './illustration-schema';

/** In display order. */
export const illustrations = illustrationRecords as readonly Illustration[];

export const { get: getIllustration } = createLookup(
  illustrations,
  (illustration) => illustration.id,
  'illustration id',
);

export function getIllustrationHref({ id }: Illustration): string {
  return `/library/gallery/${id}`;
}

/** The picture's text alternative. */
export function getAltText({ title, parts }: Illustration): string {
  return `${title}. Labeled parts: ${parts.map(({ label }) => label).join('; ')}.`;
}
