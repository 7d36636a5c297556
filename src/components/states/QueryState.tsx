import type { ReactNode } from 'react';
import { hasErrorStatus } from '@/api/api-error';
import { ErrorState } from './ErrorState';
import { RowsSkeleton } from './Skeleton';
import { StaleDataBanner } from './StaleDataBanner';

export interface QueryResult<Data> {
  data: Data | undefined;
  error: Error | null;
  dataUpdatedAt: number;
  refetch(): Promise<unknown>;
}

/** Returns the data to show. Data that the server no longer gives this member is not shown from the cache either. */
export function getShownData<Data>({ data, error }: QueryResult<Data>): Data | undefined {
  return hasErrorStatus(error, 404) || hasErrorStatus(error, 403) ? undefined : data;
}

export interface QueryStateProps<Data> {
  query: QueryResult<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's loading, error, offline and gone states, and otherwise its data. */
export function QueryState<Data>({ query, skeleton = <RowsSkeleton />, children }: QueryStateProps<Data>) {
  const data = getShownData(query);
  if (data === undefined) {
    return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
  }
  return (
    <>
      <StaleDataBanner error={query.error} savedAt={query.dataUpdatedAt} />
      {children(data)}
    </>
  );
}
