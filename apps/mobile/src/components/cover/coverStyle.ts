import type { PaletteName } from './palettes';
import { computeHash, createRandom, getCyclicValue, type NonEmptyList } from './random';
import type { MotifName } from './renderArtwork';

interface TopicStyle {
  topic: string;
  palettes: NonEmptyList<PaletteName>;
  motifs: NonEmptyList<MotifName>;
}

/** The first palette and motif form a topic's own artwork. A repeated entry has more weight. */
const TOPIC_STYLES: NonEmptyList<TopicStyle> = [
  {
    topic: 'philosophy',
    palettes: ['orange', 'navy', 'pink', 'green', 'yellow', 'violet'],
    motifs: ['arches', 'peaks', 'sunrise', 'leaves', 'balance', 'rings'],
  },
  {
    topic: 'science',
    palettes: ['navy', 'blue', 'green', 'purple', 'violet'],
    motifs: ['orbits', 'peaks', 'rays', 'orbits', 'leaves', 'waves', 'sunrise', 'rings'],
  },
  {
    topic: 'history',
    palettes: ['yellow', 'navy', 'orange', 'purple', 'green'],
    motifs: ['rays', 'waves', 'peaks', 'sunrise', 'arches'],
  },
  {
    topic: 'mindset',
    palettes: ['pink', 'blue', 'violet', 'purple', 'orange'],
    motifs: ['sunrise', 'balance', 'peaks', 'rings', 'steps'],
  },
  {
    topic: 'productivity',
    palettes: ['blue', 'violet', 'orange', 'green', 'yellow'],
    motifs: ['steps', 'peaks', 'rings', 'balance', 'rays'],
  },
  {
    topic: 'psychology',
    palettes: ['purple', 'navy', 'lime', 'violet', 'pink'],
    motifs: ['eye', 'rings', 'orbits', 'balance', 'waves'],
  },
  {
    topic: 'self-improvement',
    palettes: ['green', 'violet', 'blue', 'yellow', 'lime'],
    motifs: ['leaves', 'steps', 'peaks', 'sunrise'],
  },
  {
    topic: 'art',
    palettes: ['pink', 'purple', 'orange', 'blue', 'yellow'],
    motifs: ['tiles', 'waves', 'rings', 'rays', 'eye'],
  },
  {
    topic: 'business',
    palettes: ['yellow', 'navy', 'blue', 'orange', 'green'],
    motifs: ['balance', 'peaks', 'tiles', 'steps', 'rings'],
  },
  {
    topic: 'health',
    palettes: ['blue', 'lime', 'navy', 'green', 'pink'],
    motifs: ['waves', 'sunrise', 'balance', 'peaks', 'leaves'],
  },
  {
    topic: 'culture',
    palettes: ['purple', 'green', 'pink', 'yellow', 'orange'],
    motifs: ['rays', 'waves', 'arches', 'leaves', 'tiles'],
  },
  {
    topic: 'technology',
    palettes: ['violet', 'blue', 'green', 'lime', 'navy'],
    motifs: ['steps', 'eye', 'tiles', 'rings', 'orbits'],
  },
];

export interface CoverStyle {
  paletteName: PaletteName;
  motifName: MotifName;
  /** Varies the details of the motif. */
  seed: number;
}

function getTopicStyle(topic: string): TopicStyle {
  return (
    TOPIC_STYLES.find((style) => style.topic === topic) ??
    getCyclicValue(TOPIC_STYLES, computeHash(topic))
  );
}

/** Depends only on the item's id and first topic. `paletteOffset` selects a later palette. */
export function selectCoverStyle(
  item: { id: string; topics: readonly string[] },
  paletteOffset = 0,
): CoverStyle {
  const topic = item.topics[0] ?? item.id;
  const { palettes, motifs } = getTopicStyle(topic);
  const random = createRandom(computeHash(`${item.id}:${topic}`));
  return {
    paletteName: getCyclicValue(palettes, Math.floor(random() * palettes.length) + paletteOffset),
    motifName: getCyclicValue(motifs, Math.floor(random() * motifs.length)),
    seed: computeHash(item.id),
  };
}

export function getTopicCoverStyle(topic: string): CoverStyle {
  const { palettes, motifs } = getTopicStyle(topic);
  return { paletteName: palettes[0], motifName: motifs[0], seed: computeHash(topic) };
}
