import { format } from 'node:util';

// A test that expects an error replaces this function with
// `jest.spyOn(console, 'error').mockImplementation()`.
let errorMessages: string[] = [];

beforeEach(() => {
  errorMessages = [];
  // Recorded instead of thrown, because the code under test could catch an exception.
  console.error = (...parameters) => {
    errorMessages.push(format(...parameters));
  };
});

afterEach(() => {
  if (errorMessages.length > 0) {
    throw new Error(`Unexpected console.error call:\n\n${errorMessages.join('\n\n')}`);
  }
});
