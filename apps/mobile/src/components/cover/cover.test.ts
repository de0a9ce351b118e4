import { getTopicCoverStyle, selectCoverStyle } from './coverStyle';
import { COVER_FORMATS } from './formats';
import { layoutTitle } from './layoutTitle';
import { computeHash } from './random';
import { renderArtwork } from './renderArtwork';

const { layout, title } = COVER_FORMATS.book;
const renderItem = (id, topics = ['science']) =>
  renderArtwork(selectCoverStyle({ id, topics }), layout);

test('the hash matches the FNV-1a test vector', () => {
  expect(computeHash('foobar')).toBe(0xbf9cf968);
});

test('artwork depends only on the item', () => {
  expect(renderItem('walden')).toBe(renderItem('walden'));
  expect(renderItem('walden')).not.toBe(renderItem('relativity'));
});

test.each(Object.entries(COVER_FORMATS))(
  '%s artwork has valid values for any topic',
  (_type, format) => {
    const styles = Array.from({ length: 200 }, (_, index) =>
      selectCoverStyle({ id: `項目-${index}`, topics: index % 2 ? [`topic-${index}`] : [] }),
    );
    expect(new Set(styles.map(({ motifName }) => motifName)).size).toBe(12);
    for (const style of styles) {
      // `btoa` accepts only single-byte characters.
      expect(renderArtwork(style, format.layout)).not.toMatch(/NaN|undefined|Infinity|[^ -~]/);
    }
  },
);

test('a topic has its own artwork', () => {
  expect(getTopicCoverStyle('self-improvement')).toMatchObject({
    paletteName: 'green',
    motifName: 'leaves',
  });
});

test.each([
  ['Walden', 25],
  ['On the Origin of Species', 17],
  ['Word '.repeat(100), 13],
])('a title shrinks to fit, down to the minimum size (%#)', (text, expectedFontSize) => {
  expect(layoutTitle(text, title.box).fontSize).toBe(expectedFontSize);
});
