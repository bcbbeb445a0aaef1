import 'react-native-gesture-handler/jestSetup';

import { format } from 'node:util';

// A test that expects an error log replaces the implementation: jest.spyOn(console, 'error').mockImplementation().
let errorMessages: string[] = [];

beforeEach(() => {
  errorMessages = [];
  jest
    .spyOn(console, 'error')
    .mockClear()
    .mockImplementation((...values) => errorMessages.push(format(...values)));
});

afterEach(() => {
  if (errorMessages.length > 0) throw new Error(`Unexpected console.error:\n${errorMessages.join('\n\n')}`);
});
