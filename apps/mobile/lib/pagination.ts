interface PagedQuery {
  hasNextPage: boolean;
  isFetching: boolean;
  fetchNextPage: () => Promise<unknown>;
}

/** Does nothing during a fetch, which `fetchNextPage` would cancel. */
export function loadNextPage(query: PagedQuery): void {
  if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
}
