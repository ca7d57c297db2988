import type { ReactNode } from 'react';

import { isLoading, isUnavailable, QueryFallback } from './QueryFallback';
import type { QueryStatus } from './RefreshFailureNotice';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';
import { HEADER_SHAPES, type SkeletonShape } from '../skeleton/shapes';

/** What a list row already knows of the record. It has no controls, because the loaded screen replaces it. */
export interface Preview {
  header?: ReactNode;
  body: ReactNode;
}

interface QueryScreenProps<Data> {
  title: string;
  errorTitle: string;
  query: QueryStatus & { currentData?: Data };
  skeleton?: SkeletonShape;
  preview?: Preview;
  /** Renders the whole screen once there is data. */
  children(data: Data): ReactNode;
}

/** Shows a loading or error screen until `query` has data. */
export function QueryScreen<Data>({
  title,
  errorTitle,
  query,
  skeleton = 'form',
  preview,
  children,
}: QueryScreenProps<Data>) {
  if (query.currentData !== undefined && !isUnavailable(query)) {
    return children(query.currentData);
  }
  return (
    <Screen title={title} headerContent={isLoading(query) && (preview?.header ?? HEADER_SHAPES[skeleton])}>
      <ScrollBody>
        {isLoading(query) && preview?.body}
        <QueryFallback query={query} errorTitle={errorTitle} skeleton={skeleton} />
      </ScrollBody>
    </Screen>
  );
}
