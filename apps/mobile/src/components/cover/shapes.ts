import type { Palette } from './palettes';

interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Motifs use local coordinates: the origin is the anchor and 50 units equal its radius. */
export interface MotifContext {
  palette: Palette;
  random: () => number;
  bounds: Bounds;
  /** The top-left area that the title occupies. */
  textBounds?: Pick<Bounds, 'right' | 'bottom'>;
}

export const ACCENT_GRADIENT = 'url(#accent)';

type Attributes = Record<string, string | number>;

export function drawElement(name: string, attributes: Attributes, children: string[] = []): string {
  const attributeText = Object.entries(attributes)
    .map(
      ([key, value]) =>
        ` ${key}="${typeof value === 'number' ? Math.round(value * 100) / 100 : value}"`,
    )
    .join('');
  return `<${name}${attributeText}>${children.join('')}</${name}>`;
}

export function drawCircle(
  [cx, cy]: [number, number],
  r: number,
  fill: string,
  opacity = 1,
): string {
  return drawElement('circle', { cx, cy, r, fill, opacity });
}

export function drawRect(
  [x, y, width, height]: [number, number, number, number],
  fill: string,
  attributes: Attributes = {},
): string {
  return drawElement('rect', { x, y, width, height, fill, ...attributes });
}

export function drawPath(pathData: string, fill: string, opacity = 1): string {
  return drawElement('path', { d: pathData, fill, opacity });
}

export function drawGroup(transform: string, children: string[]): string {
  return drawElement('g', { transform }, children);
}

export function drawRepeated(count: number, drawItem: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawItem(index)).join('');
}

export function drawGlow(center: [number, number], radius: number, palette: Palette): string {
  const opacity = palette.isLight ? 0.2 : 0.05;
  return [1.3, 1.65, 2.1]
    .map((factor) => drawCircle(center, radius * factor, palette.tint, opacity))
    .join('');
}

/** Fills `bounds` from `top` downwards. */
export function drawGround(top: number, bounds: Bounds, fill: string): string {
  return drawRect(
    [bounds.left - 1, top, bounds.right - bounds.left + 2, Math.max(0, bounds.bottom - top + 1)],
    fill,
  );
}
