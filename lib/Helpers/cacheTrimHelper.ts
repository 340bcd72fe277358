import type {DehydratedState} from '@tanstack/react-query';
import type {PagedData} from '../../types/Paging';
import {hasErrorCode} from './errorHelper';
import {trimPages} from './pagingHelper';

const MAX_QUERIES_PER_KIND = 8;
const MAX_PAGES_PER_QUERY = 3;

type DehydratedQuery = DehydratedState['queries'][number];

function isPagedData(data: unknown): data is PagedData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Keeps the query's data, without its last error, and marks it for a refetch. */
function trimQuery(query: DehydratedQuery): DehydratedQuery {
  const {data} = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: isPagedData(data) ? trimPages(data, MAX_PAGES_PER_QUERY) : data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

/** Bounds the persisted cache to the first pages of each kind's newest queries. */
export function trimQueries(queries: DehydratedQuery[]): DehydratedQuery[] {
  const queryCountByKind = new Map<string, number>();
  return queries
    .filter(({state}) => !hasErrorCode(state.error, 'not_found'))
    .sort(
      (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
    )
    .filter(({queryKey}) => {
      const kind = queryKey.slice(0, 2).join();
      const queryCount = (queryCountByKind.get(kind) ?? 0) + 1;
      queryCountByKind.set(kind, queryCount);
      return queryCount <= MAX_QUERIES_PER_KIND;
    })
    .map(trimQuery);
}
