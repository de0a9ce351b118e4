import { buildPosition } from '@/features/assistant/testing/assistantFixtures';

import { formatPosition } from './position';

jest.mock('expo-router', () => ({}));

test.each([
  ['podcast', { startSec: 95, sectionTitle: 'Two lists' }, 'Play from 1:35'],
  ['video', { startSec: 0 }, 'Watch from 0:00'],
  ['book', { chapterNumber: 2, sectionTitle: 'Mornings' }, 'Open chapter 2'],
  ['book', { segmentKind: 'takeaway' }, 'Key takeaways'],
  ['wiki', { segmentKind: 'section', sectionTitle: 'The painted porch' }, 'The painted porch'],
  ['wiki', {}, 'Introduction'],
  ['video', {}, 'Summary'],
])('a %s position %j reads "%s"', (type, fields, expectedText) => {
  expect(formatPosition(type, buildPosition(fields))).toBe(expectedText);
});
