/** Returns the record with the later ISO time in `timeField`. `received` wins a tie. */
export function selectLatest<Field extends string, Value extends Record<Field, string>>(
  stored: Value | null | undefined,
  received: Value,
  timeField: Field,
): Value {
  return stored && Date.parse(stored[timeField]) > Date.parse(received[timeField])
    ? stored
    : received;
}
