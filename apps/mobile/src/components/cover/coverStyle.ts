import type { PaletteName } from './palettes';
import { computeHash, createRandom, getCyclicValue, type NonEmptyList } from './random';
import type { MotifName } from './renderArtwork';

interface TopicStyle {
  topic: string;
  palettes: NonEmptyList<PaletteName>;
  motifs: NonEmptyList<MotifName>;
}

/** The first palette and motif of a topic form its own artwork. */
const TOPIC_STYLES: NonEmptyList<TopicStyle> = [
  {
    topic: 'philosophy',
    palettes: ['orange', 'violet', 'yellow', 'navy', 'green', 'pink'],
    motifs: ['arches', 'sunrise', 'rings', 'balance', 'peaks'],
  },
  {
    topic: 'science',
    palettes: ['navy', 'violet', 'blue', 'green', 'purple'],
    motifs: ['orbits', 'rings', 'waves', 'leaves', 'rays'],
  },
  {
    topic: 'history',
    palettes: ['yellow', 'orange', 'green', 'navy', 'purple'],
    motifs: ['rays', 'arches', 'peaks', 'waves', 'sunrise'],
  },
  {
    topic: 'mindset',
    palettes: ['pink', 'violet', 'purple', 'blue', 'orange'],
    motifs: ['sunrise', 'peaks', 'balance', 'steps', 'rings'],
  },
  {
    topic: 'productivity',
    palettes: ['blue', 'yellow', 'green', 'violet', 'orange'],
    motifs: ['steps', 'rays', 'rings', 'balance', 'peaks'],
  },
  {
    topic: 'psychology',
    palettes: ['purple', 'pink', 'violet', 'navy', 'lime'],
    motifs: ['eye', 'rings', 'waves', 'balance', 'orbits'],
  },
  {
    topic: 'self-improvement',
    palettes: ['green', 'lime', 'blue', 'yellow', 'violet'],
    motifs: ['leaves', 'peaks', 'sunrise', 'steps'],
  },
  {
    topic: 'art',
    palettes: ['pink', 'yellow', 'blue', 'purple', 'orange'],
    motifs: ['tiles', 'waves', 'rays', 'eye', 'rings'],
  },
  {
    topic: 'business',
    palettes: ['yellow', 'green', 'navy', 'blue', 'orange'],
    motifs: ['balance', 'steps', 'tiles', 'peaks', 'rings'],
  },
  {
    topic: 'health',
    palettes: ['blue', 'lime', 'navy', 'green', 'pink'],
    motifs: ['waves', 'balance', 'leaves', 'sunrise', 'peaks'],
  },
  {
    topic: 'culture',
    palettes: ['purple', 'orange', 'pink', 'yellow', 'green'],
    motifs: ['rays', 'tiles', 'arches', 'waves', 'leaves'],
  },
  {
    topic: 'technology',
    palettes: ['violet', 'navy', 'blue', 'green', 'lime'],
    motifs: ['steps', 'tiles', 'orbits', 'rings', 'eye'],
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
  const random = createRandom(computeHash(`${topic}:${item.id}`));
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
