import type { ReactNode } from 'react';
import { EmptyState, ErrorState, ListSkeleton, type EmptyStateProps } from '../../design-system';
import type { Loadable } from '../../hooks/data/loadable';
import { getErrorMessage } from '../../shared/errors/getErrorMessage';
import { selectIsOnline } from '../../shared/redux/connectionSlice';
import { useAppSelector } from '../../shared/redux/hooks';
import { OfflineBanner } from './OfflineBanner';
import { ScreenScrollView } from './ScreenScrollView';

interface LoadableViewProps<Value> {
  loadable: Loadable<Value>;
  /** Shown for an empty array and for a document that does not exist. */
  empty?: EmptyStateProps;
  skeleton?: ReactNode;
  /** Set to false if the screen renders OfflineBanner elsewhere. */
  hasBanner?: boolean;
  children(data: NonNullable<Value>): ReactNode;
}

const MISSING_DOCUMENT: EmptyStateProps = {
  illustration: 'search',
  title: 'Nothing here',
  text: 'It may have been removed.',
};

/** Renders the loading, empty, error, offline and permission-denied states of `loadable`, or its data. */
export function LoadableView<Value>({
  loadable,
  empty,
  skeleton = <ListSkeleton />,
  hasBanner = true,
  children,
}: LoadableViewProps<Value>) {
  const isOnline = useAppSelector(selectIsOnline);
  const { data, error, retry } = loadable;

  function renderState(): ReactNode {
    if (error?.code === 'forbidden') {
      return (
        <ErrorState
          illustration="locked"
          title="No access"
          text={getErrorMessage(error)}
          onRetry={retry}
        />
      );
    }
    if (data === undefined && !isOnline) {
      return (
        <ErrorState
          illustration="offline"
          title="You're offline"
          text="This will load as soon as you're back online."
        />
      );
    }
    if (data === undefined) {
      return error ? (
        <ErrorState title="Couldn't load this" text={getErrorMessage(error)} onRetry={retry} />
      ) : (
        skeleton
      );
    }
    if (data === null) {
      return <EmptyState {...(empty ?? MISSING_DOCUMENT)} />;
    }
    return empty && Array.isArray(data) && data.length === 0 ? <EmptyState {...empty} /> : null;
  }

  const state = renderState();
  return (
    <>
      {hasBanner && <OfflineBanner loadable={loadable} />}
      {state ? (
        <ScreenScrollView>{state}</ScreenScrollView>
      ) : (
        data !== undefined && data !== null && children(data)
      )}
    </>
  );
}
