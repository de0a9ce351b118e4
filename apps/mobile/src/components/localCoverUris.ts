import { createContext } from 'react';

/** File URIs by item id. */
export type LocalCoverUris = Partial<Record<string, string>>;

/** Cover images stored on the device, which replace an item's `coverUrl`. */
export const LocalCoverUrisContext = createContext<LocalCoverUris>({});
