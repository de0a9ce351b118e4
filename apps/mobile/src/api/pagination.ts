/** The `infiniteQueryOptions` of a list route that returns `nextCursor`. */
export const CURSOR_PAGINATION = {
  initialPageParam: null,
  getNextPageParam: (lastPage: { nextCursor: string | null }) => lastPage.nextCursor,
};
