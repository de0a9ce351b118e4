/** 32-bit FNV-1a over the UTF-16 code units of `text`. */
export function computeHash(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

/** Mulberry32. Returns a function that yields values in [0, 1). */
export function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let value = Math.imul(state ^ (state >>> 15), 1 | state);
    value = (value + Math.imul(value ^ (value >>> 7), 61 | value)) ^ value;
    return ((value ^ (value >>> 14)) >>> 0) / 2 ** 32;
  };
}

export type NonEmptyList<Value> = readonly [Value, ...Value[]];

/** Returns the value at `index`, wrapping around at the end of `values`. */
export function getCyclicValue<Value>(values: NonEmptyList<Value>, index: number): Value {
  return values[index % values.length] ?? values[0];
}
