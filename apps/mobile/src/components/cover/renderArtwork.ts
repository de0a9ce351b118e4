import type { CoverStyle } from './coverStyle';
import {
  drawBalance,
  drawEye,
  drawOrbits,
  drawRings,
  drawSteps,
  drawTiles,
} from './geometricMotifs';
import {
  drawArches,
  drawLeaves,
  drawPeaks,
  drawRays,
  drawSunrise,
  drawWaves,
} from './landscapeMotifs';
import { PALETTES, type Palette } from './palettes';
import { createRandom } from './random';
import { drawElement, drawGroup, drawPath, drawRect } from './shapes';

const MOTIFS = {
  arches: drawArches,
  balance: drawBalance,
  eye: drawEye,
  leaves: drawLeaves,
  orbits: drawOrbits,
  peaks: drawPeaks,
  rays: drawRays,
  rings: drawRings,
  steps: drawSteps,
  sunrise: drawSunrise,
  tiles: drawTiles,
  waves: drawWaves,
};

export type MotifName = keyof typeof MOTIFS;

const MOTIF_RADIUS = 50;

/** Mirrored, these motifs would run under the title. */
const DIRECTIONAL_MOTIFS: readonly MotifName[] = ['tiles', 'steps', 'rings'];

export interface Anchor {
  x: number;
  y: number;
  radius: number;
}

export interface ArtworkLayout {
  width: number;
  height: number;
  /** The centre and size of the motif. Defaults to the middle of the artwork. */
  anchor?: Anchor;
  /** The top-left area to keep clear for text. */
  textArea?: { right: number; bottom: number };
  canMirror?: boolean;
  decoration?: 'spine' | 'foldedCorner';
}

function drawGradient(id: string, endX: number, colors: [string, string]): string {
  const stops = colors.map((color, offset) => drawElement('stop', { offset, 'stop-color': color }));
  return drawElement('linearGradient', { id, x1: 0, y1: 0, x2: endX, y2: 1 }, stops);
}

function drawMotif({ motifName, paletteName, seed }: CoverStyle, layout: ArtworkLayout): string {
  const { width, height, textArea } = layout;
  const anchor = layout.anchor ?? {
    x: width / 2,
    y: height * 0.56,
    radius: Math.min(width, height) * 0.38,
  };
  const scale = anchor.radius / MOTIF_RADIUS;
  const toLocalX = (x: number) => (x - anchor.x) / scale;
  const toLocalY = (y: number) => (y - anchor.y) / scale;
  const shapes = MOTIFS[motifName]({
    palette: PALETTES[paletteName],
    random: createRandom(seed),
    bounds: {
      left: toLocalX(0),
      top: toLocalY(0),
      right: toLocalX(width),
      bottom: toLocalY(height),
    },
    textBounds: textArea && { right: toLocalX(textArea.right), bottom: toLocalY(textArea.bottom) },
  });
  const placement = `translate(${anchor.x} ${anchor.y}) scale(${scale})`;
  const isMirrored = layout.canMirror && seed % 2 === 1 && !DIRECTIONAL_MOTIFS.includes(motifName);
  return drawGroup(
    isMirrored ? `translate(${width} 0) scale(-1 1) ${placement}` : placement,
    shapes,
  );
}

function addSpine(shapes: string[], palette: Palette, { height }: ArtworkLayout): string[] {
  const spine = palette.isLight
    ? drawRect([0, 0, 9, height], palette.accent2)
    : drawRect([0, 0, 9, height], palette.shade, { opacity: 0.6 });
  return [...shapes, spine, drawRect([9, 0, 1.6, height], '#ffffff', { opacity: 0.3 })];
}

function addFoldedCorner(
  shapes: string[],
  palette: Palette,
  { width, height }: ArtworkLayout,
): string[] {
  const foldX = width - 38;
  const outline = drawPath(`M0 0H${foldX}L${width} 38V${height}H0Z`, '#000000');
  return [
    drawElement('clipPath', { id: 'outline' }, [outline]),
    drawElement('g', { 'clip-path': 'url(#outline)' }, [
      ...shapes,
      drawPath(`M${foldX} 0V30q0 10 10 12l28 6V38Z`, '#000000', 0.2),
      drawPath(`M${foldX} 0V28q0 10 10 10h28Z`, palette.tint),
    ]),
  ];
}

const DECORATIONS = { spine: addSpine, foldedCorner: addFoldedCorner };

/** Returns an SVG document. It holds no text, so it needs no fonts and no escaping. */
export function renderArtwork(style: CoverStyle, layout: ArtworkLayout): string {
  const { width, height, decoration } = layout;
  const palette = PALETTES[style.paletteName];
  const definitions = drawElement('defs', {}, [
    drawGradient('background', 0.6, [palette.start, palette.end]),
    drawGradient('accent', 0.3, [palette.accent1, palette.gradientEnd ?? palette.accent2]),
  ]);
  const shapes = [drawRect([0, 0, width, height], 'url(#background)'), drawMotif(style, layout)];
  return drawElement(
    'svg',
    { xmlns: 'http://www.w3.org/2000/svg', width, height, viewBox: `0 0 ${width} ${height}` },
    [definitions, ...(decoration ? DECORATIONS[decoration](shapes, palette, layout) : shapes)],
  );
}
