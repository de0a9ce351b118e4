/** The list's background shows through the gap as a divider. */
export const ROW_GAP = 1;

export interface RowMove {
  fromIndex: number;
  toIndex: number;
  /** The dragged row's height with its gap, by which the rows that it passes move. */
  displacement: number;
}

function sumRowSpans(rowHeights: readonly number[]): number {
  return rowHeights.reduce((sum, height) => sum + height + ROW_GAP, 0);
}

/** Limits `offset` so that the row at `fromIndex` stays inside the list. */
export function clampDragOffset(
  rowHeights: readonly number[],
  fromIndex: number,
  offset: number,
): number {
  const minOffset = -sumRowSpans(rowHeights.slice(0, fromIndex));
  return Math.max(minOffset, Math.min(sumRowSpans(rowHeights.slice(fromIndex + 1)), offset));
}

/** The row at `fromIndex`, dragged by `offset`, passes each row of which it covers half. */
export function computeRowMove(
  rowHeights: readonly number[],
  fromIndex: number,
  offset: number,
): RowMove {
  const direction = offset < 0 ? -1 : 1;
  let remainingDistance = Math.abs(offset);
  let toIndex = fromIndex;
  for (;;) {
    const height = rowHeights[toIndex + direction];
    if (height === undefined || remainingDistance <= ROW_GAP + height / 2) break;
    remainingDistance -= ROW_GAP + height;
    toIndex += direction;
  }
  return { fromIndex, toIndex, displacement: (rowHeights[fromIndex] ?? 0) + ROW_GAP };
}

/** The vertical offset of the row at `index` while another row is dragged. */
export function getRowShift(move: RowMove | null, index: number): number {
  'worklet';
  if (!move) return 0;
  if (index > move.fromIndex && index <= move.toIndex) return -move.displacement;
  return index < move.fromIndex && index >= move.toIndex ? move.displacement : 0;
}
