import { parseTimestamp, validateSegmentFields } from './segmentForm';

test.each([
  ['45', 45],
  ['7:02', 422],
  ['1:07:02', 4022],
  ['7:2', undefined],
  ['7:60', undefined],
  ['-5', undefined],
  ['', undefined],
])('parseTimestamp(%j) is %s', (text, expected) => {
  expect(parseTimestamp(text)).toBe(expected);
});

test.each([
  ['key_moment', {}, ['title', 'startTime']],
  ['key_moment', { title: 'Tides', startTime: '0:10' }, []],
  ['insight', { body: 'Text', startTime: 'soon' }, ['startTime']],
  ['chapter', { title: 'Economy' }, ['body']],
  ['section', { title: 'History' }, []],
  ['section', {}, ['body']],
])('a %s with %j has errors in %j', (kind, fields, expectedNames) => {
  const errors = validateSegmentFields(kind, { title: '', startTime: '', body: '', ...fields });
  expect(Object.keys(errors)).toEqual(expectedNames);
});
