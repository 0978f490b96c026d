/** Android can't read back an entry over 2 MB, and a Chinese character takes three bytes. */
const CACHE_CHARACTERS = 500_000;

interface CachedQuery {
  data?: unknown;
  fulfilledTimeStamp?: number;
}

type Queries<Query> = Record<string, Query | undefined>;

/** The newest replies that fit the cap, each saved as a finished request whatever its last refetch came to. */
export function repliesWorthSaving<Query extends CachedQuery>(queries: Queries<Query>, cap = CACHE_CHARACTERS) {
  let room = cap;
  const kept = Object.entries(queries)
    .flatMap(([key, query]) => (query?.data === undefined ? [] : [{ key, query }]))
    .sort((a, b) => (b.query.fulfilledTimeStamp ?? 0) - (a.query.fulfilledTimeStamp ?? 0))
    .filter(({ query }) => {
      const { length } = JSON.stringify(query);
      const fits = length <= room;
      if (fits) room -= length;
      return fits;
    });
  return Object.fromEntries(kept.map(({ key, query }) => [key, { ...query, status: 'fulfilled', error: undefined }]));
}

export function withoutMentionOf<Query extends CachedQuery>(queries: Queries<Query>, id: string): Queries<Query> {
  return Object.fromEntries(
    Object.entries(queries).filter(([key, query]) => !`${key}${JSON.stringify(query?.data)}`.includes(id)),
  );
}
