import type { ReactNode } from 'react';
import { getShownData, QueryState, type QueryStateProps } from '@/components/states/QueryState';
import { Header } from './Header';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';

export interface QueryScreenProps<Data> extends Omit<QueryStateProps<Data>, 'children'> {
  title: string;
  /** Returns a whole `Screen`. */
  children: (data: Data) => ReactNode;
}

/** For a screen, such as an editor, whose header and footer need the data too: shows the query's states until then. */
export function QueryScreen<Data>({ title, query, skeleton, children }: QueryScreenProps<Data>) {
  const data = getShownData(query);
  if (data !== undefined) {
    return children(data);
  }
  return (
    <Screen header={<Header title={title} />}>
      <ScrollContent>
        <QueryState query={query} skeleton={skeleton}>
          {children}
        </QueryState>
      </ScrollContent>
    </Screen>
  );
}
