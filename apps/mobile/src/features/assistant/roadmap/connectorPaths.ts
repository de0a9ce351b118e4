export const ROW_GAP = 34;
export const MARKER_COLUMN_WIDTH = 80;

const CORNER_RADIUS = 36;

/**
 * Returns one SVG path per pair of adjacent rows. Markers alternate between the left and the right
 * column, so a path leaves one marker downward, crosses in the row gap and enters the next marker.
 */
export function buildConnectorPaths(rowHeights: number[], width: number): string[] {
  const leftX = MARKER_COLUMN_WIDTH / 2;
  const rightX = width - leftX;
  const paths: string[] = [];
  let rowTop = 0;
  for (const [index, height] of rowHeights.slice(0, -1).entries()) {
    const [startX, endX] = index % 2 === 0 ? [leftX, rightX] : [rightX, leftX];
    const cornerWidth = Math.sign(endX - startX) * CORNER_RADIUS;
    const gapY = rowTop + height + ROW_GAP / 2;
    const nextRowTop = rowTop + height + ROW_GAP;
    paths.push(
      [
        `M${startX} ${rowTop + height / 2}`,
        `V${gapY - CORNER_RADIUS}`,
        `Q${startX} ${gapY} ${startX + cornerWidth} ${gapY}`,
        `H${endX - cornerWidth}`,
        `Q${endX} ${gapY} ${endX} ${gapY + CORNER_RADIUS}`,
        `V${nextRowTop + (rowHeights[index + 1] ?? 0) / 2}`,
      ].join(' '),
    );
    rowTop = nextRowTop;
  }
  return paths;
}
