import type {QueryKey} from '@tanstack/react-query';

/** The options that a query and its prefetch share. */
export interface QueryDefinition<Data> {
  queryKey: QueryKey;
  queryFn(): Promise<Data>;
  staleTime?: number;
}
