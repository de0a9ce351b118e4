import {
  ACCENT_GRADIENT,
  drawCircle,
  drawGlow,
  drawGround,
  drawGroup,
  drawPath,
  drawRect,
  drawRepeated,
  type MotifContext,
} from './shapes';

export function drawSunrise({ palette, random, bounds }: MotifContext): string[] {
  const horizonY = 10 + random() * 8;
  const reflection = drawRepeated(7, (index) => {
    const width = 80 - index * 11;
    const x = -width / 2 + (random() - 0.5) * 12;
    const fill = index < 3 ? palette.accent2 : palette.accent1;
    return drawRect([x, horizonY + 4 + index * 7, width, 3.4], fill, {
      opacity: 1 - index * 0.1,
      rx: 1.7,
    });
  });
  return [
    drawGlow([0, 0], 44, palette),
    drawCircle([0, 0], 44, ACCENT_GRADIENT),
    drawGround(horizonY, bounds, palette.shade),
    reflection,
  ];
}

export function drawArches({ palette, random, bounds }: MotifContext): string[] {
  const floorY = bounds.bottom + 1;
  const drawArch = (x: number, y: number, radius: number, fill: string) =>
    drawPath(
      `M${x - radius} ${floorY}V${y}a${radius} ${radius} 0 0 1 ${radius * 2} 0V${floorY}Z`,
      fill,
    );
  const wallY = 12 + random() * 12;
  const sideArches = [68, 104, 140, 176]
    .flatMap((x) => [-x, x])
    .map((x) => drawArch(x, wallY + 20, 11, palette.shade));
  const stairs = drawRepeated(5, (index) =>
    drawRect([-11 - index * 4, floorY - 30 + index * 6, 22 + index * 8, 4], palette.tint, {
      opacity: 0.45 + index * 0.13,
    }),
  );
  return [
    drawGlow([0, -2], 48, palette),
    drawGround(wallY - 3, bounds, palette.accent1),
    drawGround(wallY + 1, bounds, palette.accent2),
    ...sideArches,
    drawArch(0, -2, 48, ACCENT_GRADIENT),
    drawArch(0, -2, 37, palette.tint),
    drawArch(0, -2, 27, palette.shade),
    drawCircle([(random() - 0.5) * 12, -2], 11, palette.accent1),
    stairs,
  ];
}

export function drawWaves({ palette, random, bounds }: MotifContext): string[] {
  const pointSpacing = 3;
  const pointCount = Math.ceil((bounds.right - bounds.left) / pointSpacing) + 2;
  const waves = [palette.tint, palette.accent2, palette.end, palette.shade].map(
    (fill, waveIndex) => {
      const phase = random() * 2 + waveIndex * 1.4;
      const crest = drawRepeated(pointCount, (pointIndex) => {
        const x = bounds.left + pointIndex * pointSpacing;
        const y = 10 + waveIndex * 12 + Math.sin(x / 21 + phase) * 7;
        return `L${x.toFixed(1)} ${y.toFixed(2)}`;
      });
      return drawPath(`M${bounds.left} 300${crest}V300Z`, fill);
    },
  );
  return [drawGlow([6, -14], 32, palette), drawCircle([6, -14], 32, palette.accent1), ...waves];
}

export function drawRays({ palette, random, bounds }: MotifContext): string[] {
  const rayCount = 9 + Math.floor(random() * 3) * 2;
  const centerY = 32;
  const getPoint = (index: number, radius: number) => {
    const angle = Math.PI * (1 + index / rayCount);
    return `${(Math.cos(angle) * radius).toFixed(2)} ${(centerY + Math.sin(angle) * radius).toFixed(2)}`;
  };
  const getSector = (index: number, radius: number) =>
    `M0 ${centerY}L${getPoint(index, radius)}A${radius} ${radius} 0 0 1 ${getPoint(index + 1, radius)}Z`;
  return [
    drawRepeated(Math.ceil(rayCount / 2), (index) =>
      drawPath(getSector(index * 2, 320), palette.tint, 0.1),
    ),
    drawRepeated(rayCount, (index) =>
      index % 2
        ? drawPath(getSector(index, 64), palette.accent2)
        : drawPath(getSector(index, 74), palette.accent1),
    ),
    drawCircle([0, centerY], 33, palette.tint),
    drawCircle([0, centerY], 21, ACCENT_GRADIENT),
    drawGround(centerY, bounds, palette.shade),
    drawRepeated(25, (index) =>
      drawCircle([(index - 12) * 14, centerY + 11], 2, palette.tint, 0.6),
    ),
  ];
}

export function drawLeaves({ palette, random }: MotifContext): string[] {
  function drawPlant(x: number, y: number, size: number, alternateFill: string): string {
    const leaf = `M1 0A${size} ${size} 0 0 1 ${size + 1} ${-size}A${size} ${size} 0 0 1 1 0`;
    const leaves = drawRepeated(4, (index) => {
      const position = `translate(${x} ${y + size * (1.25 + index * 0.92)})`;
      const leftFill = index % 2 ? alternateFill : palette.accent2;
      const rightFill = index % 2 ? palette.accent2 : alternateFill;
      return (
        drawGroup(`${position} scale(-1 1)`, [drawPath(leaf, leftFill)]) +
        drawGroup(position, [drawPath(leaf, rightFill)])
      );
    });
    return (
      drawRect([x - 0.9, y, 1.8, 200], palette.text) +
      leaves +
      drawCircle([x, y - size * 0.2], size * 0.46, palette.accent1)
    );
  }
  return [
    drawGlow([0, -28], 26, palette),
    ...[-112, -56, 56, 112].map((x) => drawPlant(x, 14 + random() * 12, 16, palette.accent2)),
    drawPlant(0, -28, 31, palette.tint),
  ];
}

export function drawPeaks({ palette, random }: MotifContext): string[] {
  const drawPeak = (x: number, y: number, fill: string) =>
    drawPath(`M${x} ${y}l110 130h-220Z`, fill) + drawPath(`M${x} ${y}l110 130h-84Z`, palette.shade);
  const sunX = 20 + random() * 10;
  return [
    drawGlow([sunX, -20], 27, palette),
    drawCircle([sunX, -20], 27, palette.accent1),
    drawPeak(112, 6, palette.accent2),
    drawPeak(-112, 20, palette.tint),
    drawPeak(38 + random() * 22, random() * 16, palette.accent2),
    drawPeak(-26 + random() * 20, -36 + random() * 20, palette.tint),
    drawPeak(-84 + random() * 14, 2 + random() * 12, palette.accent2),
  ];
}
