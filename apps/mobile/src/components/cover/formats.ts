import type { ContentType } from '../contentTypes';
import type { Anchor, ArtworkLayout } from './renderArtwork';

export interface TitleBox {
  x: number;
  y: number;
  width: number;
  height: number;
  maxFontSize: number;
}

interface CoverFormat {
  layout: ArtworkLayout;
  /** The title is omitted below `minDisplayWidth` points. `anchor` moves the motif clear of it. */
  title?: { box: TitleBox; anchor: Anchor; minDisplayWidth: number };
}

export const COVER_FORMATS: Record<ContentType, CoverFormat> = {
  podcast: {
    layout: { width: 200, height: 200, canMirror: true },
    title: {
      box: { x: 16, y: 16, width: 150, height: 56, maxFontSize: 27 },
      anchor: { x: 122, y: 138, radius: 55 },
      minDisplayWidth: 64,
    },
  },
  book: {
    layout: { width: 140, height: 200, canMirror: true, decoration: 'spine' },
    title: {
      box: { x: 20, y: 16, width: 110, height: 54, maxFontSize: 25 },
      anchor: { x: 72, y: 146, radius: 46 },
      minDisplayWidth: 48,
    },
  },
  video: {
    layout: { width: 320, height: 180 },
    title: {
      box: { x: 20, y: 20, width: 142, height: 84, maxFontSize: 26 },
      anchor: { x: 238, y: 98, radius: 62 },
      minDisplayWidth: 160,
    },
  },
  wiki: {
    layout: { width: 320, height: 160, canMirror: true, decoration: 'foldedCorner' },
  },
};
