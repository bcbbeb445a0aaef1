import { test as base, expect } from '@playwright/test';

import { collectErrors } from './collect-errors';
import { limitWebGl } from './webgl';

interface Fixtures {
  /** Errors that a test provokes on purpose: `test.use({ expectedErrorPattern: /.../ })`. */
  expectedErrorPattern: RegExp | undefined;
  phoneConstraints: void;
}

/** Fails a test on a call that expo-gl rejects, a console error, an uncaught exception or an external request. */
export const test = base.extend<Fixtures>({
  expectedErrorPattern: [undefined, { option: true }],
  phoneConstraints: [
    async ({ context, baseURL, expectedErrorPattern }, runTest) => {
      await limitWebGl(context);
      const errors = await collectErrors(context, baseURL!);
      await runTest();
      expect(errors.filter((error) => !expectedErrorPattern?.test(error))).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
