import { getCyclicValue, type NonEmptyList } from './random';
import {
  ACCENT_GRADIENT,
  drawCircle,
  drawElement,
  drawGlow,
  drawGroup,
  drawPath,
  drawRect,
  drawRepeated,
  type MotifContext,
} from './shapes';

const MOONS = [
  { orbitRadius: 58, angle: 5.2, radius: 5, color: 'accent1' },
  { orbitRadius: 80, angle: 2.5, radius: 7, color: 'accent2' },
  { orbitRadius: 106, angle: 0.1, radius: 4, color: 'tint' },
  { orbitRadius: 136, angle: 5.7, radius: 3, color: 'tint' },
] as const;

export function drawOrbits({ palette, random }: MotifContext): string[] {
  const rotation = -14 - random() * 20;
  const drawBand = (sweepFlag: number) =>
    drawElement('path', {
      d: `M-64 0A64 16 0 0 ${sweepFlag} 64 0`,
      fill: 'none',
      stroke: palette.tint,
      'stroke-width': 4,
      'stroke-linecap': 'round',
    });
  const orbits = MOONS.flatMap(({ orbitRadius, angle, radius, color }) => {
    const moonAngle = angle + random() * 0.35;
    return [
      drawElement('circle', {
        r: orbitRadius,
        fill: 'none',
        stroke: palette.text,
        'stroke-width': 0.8,
        opacity: 0.2,
      }),
      drawCircle(
        [Math.cos(moonAngle) * orbitRadius, Math.sin(moonAngle) * orbitRadius],
        radius,
        palette[color],
      ),
    ];
  });
  const planet = drawGroup(`rotate(${rotation})`, [
    drawBand(1),
    drawCircle([0, 0], 37, ACCENT_GRADIENT),
    drawPath('M0 -37A37 37 0 0 1 0 37A52 52 0 0 0 0 -37', palette.shade, 0.22),
    drawBand(0),
  ]);
  return [...orbits, planet];
}

export function drawRings({ palette, random }: MotifContext): string[] {
  const lineY = 46;
  const drawTangentCircle = (radius: number, fill: string, opacity?: number) =>
    drawCircle([0, lineY - radius], radius, fill, opacity);
  const fills = [palette.shade, palette.accent2, palette.accent1, palette.tint, palette.shade];
  return [
    drawGroup(`rotate(${-18 - random() * 26})`, [
      ...[104, 84, 66].map((radius) => drawTangentCircle(radius, palette.tint, 0.08)),
      ...fills.map((fill, index) => drawTangentCircle(50 - index * 10, fill)),
      drawRect([-300, lineY, 600, 200], ACCENT_GRADIENT, { opacity: 0.95 }),
      drawRect([-300, lineY - 0.6, 600, 2], palette.tint),
    ]),
  ];
}

type ShapeColor = 'accent1' | 'accent2' | 'tint' | 'shade';

const TILE_SIZE = 36;
const TILE_COLORS: NonEmptyList<[ShapeColor, ShapeColor]> = [
  ['shade', 'accent1'],
  ['accent2', 'tint'],
  ['tint', 'accent2'],
  ['accent1', 'shade'],
  ['shade', 'tint'],
];
const QUARTER_CIRCLE = 'M-18 -18H18A36 36 0 0 1 -18 18Z';
const TILE_SHAPES = [
  QUARTER_CIRCLE,
  'M-12 0A12 12 0 0 1 12 0A12 12 0 0 1 -12 0Z',
  'M-18 18A18 18 0 0 1 18 18ZM-18 0A18 18 0 0 1 18 0Z',
  'M-18 18A36 36 0 0 1 18 -18A36 36 0 0 1 -18 18',
] as const;

export function drawTiles({ palette, random, bounds, textBounds }: MotifContext): string[] {
  function drawTile(row: number, column: number): string {
    const x = bounds.right - (column + 1) * TILE_SIZE;
    const y = bounds.bottom - (row + 1) * TILE_SIZE;
    if (textBounds && x < textBounds.right && y < textBounds.bottom) return '';
    const [background, foreground] = getCyclicValue(TILE_COLORS, row * 2 + column);
    const transform = `translate(${x + TILE_SIZE / 2} ${y + TILE_SIZE / 2}) rotate(${Math.floor(random() * 4) * 90})`;
    if (random() >= 0.72) return drawGroup(transform, [drawPath(QUARTER_CIRCLE, palette.accent2)]);
    const shape = getCyclicValue(TILE_SHAPES, Math.floor(random() * TILE_SHAPES.length));
    return drawGroup(transform, [
      drawRect([-18.3, -18.3, 36.6, 36.6], palette[background]),
      drawPath(shape, palette[foreground]),
    ]);
  }
  const rowCount = Math.ceil((bounds.bottom - bounds.top) / TILE_SIZE);
  const columnCount = Math.ceil((bounds.right - bounds.left) / TILE_SIZE);
  return [
    drawRepeated(rowCount, (row) => drawRepeated(columnCount, (column) => drawTile(row, column))),
  ];
}

export function drawSteps({ palette, random, bounds }: MotifContext): string[] {
  const getStepX = (index: number) => -72 + index * 25;
  const getStepY = (index: number) => 46 - index * 19;
  const ballStepIndex = 2 + Math.floor(random() * 2);
  const ballCenter: [number, number] = [getStepX(ballStepIndex) + 9, getStepY(ballStepIndex) - 16];
  const fills = [palette.tint, palette.accent1, palette.accent2, palette.shade] as const;
  return [
    drawGlow(ballCenter, 24, palette),
    drawCircle(ballCenter, 16, ACCENT_GRADIENT),
    drawRepeated(8, (index) =>
      drawRect(
        [getStepX(index), getStepY(index), 400, bounds.bottom + 200],
        getCyclicValue(fills, index),
        { rx: 3 },
      ),
    ),
  ];
}

export function drawBalance({ palette, random, bounds }: MotifContext): string[] {
  const baseHeight = bounds.bottom - 23;
  return [
    drawGlow([22, -12], 30, palette),
    drawPath(`M0 24l${baseHeight} ${baseHeight}H${-baseHeight}Z`, palette.shade),
    drawGroup(`rotate(${-5 - random() * 7} 0 24)`, [
      drawRect([-60, 20, 120, 4.5], palette.text, { rx: 2.2 }),
      drawCircle([25, -10], 30, ACCENT_GRADIENT),
      drawCircle([-42, 8], 12, palette.tint),
      drawCircle([-42, -10.5], 6.5, palette.accent2),
    ]),
  ];
}

export function drawEye({ palette, random }: MotifContext): string[] {
  const pupilX = (random() - 0.5) * 10;
  const lashes = drawRepeated(16, (index) => {
    const [length, fill] = index % 2 ? [9, palette.accent2] : [15, palette.accent1];
    return drawGroup(`translate(0 4) rotate(${index * 22.5})`, [
      drawRect([-1.8, -53, 3.6, length], fill, { rx: 1.8 }),
    ]);
  });
  return [
    drawGlow([0, 4], 46, palette),
    lashes,
    drawPath('M-56 4A66 66 0 0 1 56 4A66 66 0 0 1 -56 4', palette.tint),
    drawCircle([pupilX, 4], 25, ACCENT_GRADIENT),
    drawCircle([pupilX, 4], 12, palette.shade),
    drawCircle([pupilX + 8, -4], 4.5, palette.tint),
  ];
}
