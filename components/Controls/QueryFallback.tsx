import ErrorState from './ErrorState';
import SkeletonStack from './SkeletonStack';

interface Props {
  error: Error | null;
  onRetry(): void;
  skeletonHeights: number[];
}

/** Replaces content whose query has no data: its error, or else a skeleton. */
export default function QueryFallback({
  error,
  onRetry,
  skeletonHeights,
}: Props) {
  return error ? (
    <ErrorState error={error} onRetry={onRetry} />
  ) : (
    <SkeletonStack heights={skeletonHeights} />
  );
}
