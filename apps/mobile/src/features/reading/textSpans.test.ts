import { splitSentences } from './sentences';
import { buildTextSpans } from './textSpans';

const listSentences = (text) =>
  splitSentences(text).map(({ start, end }) => text.slice(start, end).trim());

test.each([
  ['One. Two! Three?', ['One.', 'Two!', 'Three?']],
  ['He said “Stop.” She did.', ['He said “Stop.”', 'She did.']],
  [
    'Dr. J. Smith paid 3.5 pounds. It was c. 1900.',
    ['Dr. J. Smith paid 3.5 pounds.', 'It was c. 1900.'],
  ],
  ['“Why?” he asked.', ['“Why?” he asked.']],
  ['静けさ。心の平和。', ['静けさ。', '心の平和。']],
  ['', []],
])('splits %j into sentences', (text, expectedSentences) => {
  expect(listSentences(text)).toEqual(expectedSentences);
});

test.each([
  ['at a word boundary', 'word '.repeat(300), [999, 499]],
  ['at the limit without one', 'x'.repeat(1_500), [1_000, 500]],
])('a sentence over 1,000 characters is split %s', (_name, text, expectedLengths) => {
  expect(listSentences(text).map(({ length }) => length)).toEqual(expectedLengths);
});

test('a sentence that crosses runs belongs to each of their spans', () => {
  const spans = buildTextSpans([{ text: 'One. A ' }, { text: 'bold' }, { text: ' word.' }], []);
  expect(spans.map(({ text, sentence }) => [text, sentence])).toEqual([
    ['One. ', 'One.'],
    ['A ', 'A bold word.'],
    ['bold', 'A bold word.'],
    [' word.', 'A bold word.'],
  ]);
});

test('only the quoted text of a highlight is marked', () => {
  const spans = buildTextSpans(
    [{ text: 'One. Two. Three.' }],
    [{ text: 'Two.' }, { text: 'Ten.' }],
  );
  expect(spans.filter(({ highlight }) => highlight).map(({ text }) => text)).toEqual(['Two.']);
});
