import type { ReactNode } from 'react';

import { isUnavailable, QueryFallback } from './QueryFallback';
import type { QueryStatus } from './RefreshFailureNotice';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';

interface QueryScreenProps<Data> {
  title: string;
  errorTitle: string;
  query: QueryStatus & { currentData?: Data };
  /** Renders the whole screen once there is data. */
  children(data: Data): ReactNode;
}

/** Shows a loading or error screen until `query` has data. */
export function QueryScreen<Data>({ title, errorTitle, query, children }: QueryScreenProps<Data>) {
  if (query.currentData !== undefined && !isUnavailable(query)) {
    return children(query.currentData);
  }
  return (
    <Screen title={title}>
      <ScrollBody>
        <QueryFallback query={query} errorTitle={errorTitle} />
      </ScrollBody>
    </Screen>
  );
}
