import type { Page } from '@playwright/test';

/** `label` is the readout's label without its unit. */
export function getReadout(page: Page, label: string) {
  return page.getByRole('textbox', { name: new RegExp(`^${label}(,|$)`) });
}

export function getResultCard(page: Page) {
  return page.getByRole('region', { name: 'Result' });
}

export async function typeInputs(page: Page, textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await getReadout(page, label).fill(text);
    await getReadout(page, label).blur();
  }
}
