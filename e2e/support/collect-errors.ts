import type { BrowserContext } from '@playwright/test';

/**
 * Returns a list that grows with each console error, uncaught exception and request to an origin other than that of
 * `baseUrl`. Such requests are aborted.
 */
export async function collectErrors(context: BrowserContext, baseUrl: string) {
  const errors: string[] = [];
  const appOrigin = new URL(baseUrl).origin;

  context.on('console', (message) => {
    if (message.type() === 'error') errors.push(`console.error: ${message.text()}`);
  });
  context.on('weberror', (webError) => errors.push(`Uncaught exception: ${webError.error().stack}`));
  await context.route(
    (url) => url.origin !== appOrigin,
    (route) => {
      errors.push(`External request: ${route.request().url()}`);
      return route.abort();
    },
  );
  return errors;
}
