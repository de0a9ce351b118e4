import * as v from 'valibot';

import type { Card, InteractionRecord, SavedHighlight } from './generated/schema';

/**
 * Builds a schema for a stored API response. It checks the fields in `entries` and passes the
 * others through, so a field added to the API does not discard stored data.
 */
export function defineShape<Value>(entries: {
  [Field in keyof Value]?: v.GenericSchema;
}): v.GenericSchema<unknown, Value> {
  const schema = v.object(entries as v.ObjectEntries);
  return v.custom<Value>((value) => v.is(schema, value));
}

export const cardShape = defineShape<Card>({
  id: v.string(),
  type: v.picklist(['podcast', 'book', 'video', 'wiki']),
  title: v.string(),
  topics: v.array(v.string()),
});

export const cardListShape = v.object({ items: v.array(cardShape) });

export const interactionShape = defineShape<InteractionRecord>({
  itemId: v.string(),
  kind: v.string(),
  active: v.boolean(),
  at: v.string(),
});

export const highlightShape = v.union([
  defineShape<SavedHighlight>({
    id: v.string(),
    itemId: v.string(),
    text: v.string(),
    createdAt: v.string(),
    updatedAt: v.string(),
  }),
  v.object({ id: v.string(), deleted: v.literal(true), updatedAt: v.string() }),
]);
