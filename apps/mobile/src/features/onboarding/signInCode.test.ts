import { extractCode } from './signInCode';

test.each([
  ['appends a typed digit', '48', '482', '482'],
  ['removes a deleted digit', '482917', '48291', '48291'],
  ['ignores a letter', '48', '48x', '48'],
  ['accepts a pasted code with a space', '', '482 917', '482917'],
  ['finds the code in a pasted sentence', '', 'Valid for 10 minutes: 482917.', '482917'],
  ['replaces a partial code with an autofilled one', '12', '12482917', '482917'],
  ['starts again when typing after a complete code', '482917', '4829175', '5'],
])('%s', (_name, previousCode, text, expectedCode) => {
  expect(extractCode(text, previousCode)).toBe(expectedCode);
});
