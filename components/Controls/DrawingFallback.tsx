import {faImage} from '@fortawesome/free-solid-svg-icons/faImage';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {hasErrorCode} from '../../lib/Helpers/errorHelper';
import type {DrawingQuery} from '../../lib/Hooks/useDrawing';
import {spacing} from '../../styles/layout';
import ErrorState from './ErrorState';
import NotFoundState from './NotFoundState';
import Screen from './Screen';
import ScreenHeader from './ScreenHeader';
import ScreenScrollView from './ScreenScrollView';
import Skeleton from './Skeleton';
import SkeletonStack from './SkeletonStack';

interface Props {
  query: DrawingQuery;
}

/** The screen for a drawing that is loading, failed to load or does not exist. */
export default function DrawingFallback({query: {error, refetch}}: Props) {
  function renderState(): ReactElement {
    // A mistyped link gives an id that fails validation.
    if (
      hasErrorCode(error, 'not_found') ||
      hasErrorCode(error, 'validation_failed')
    ) {
      return (
        <NotFoundState
          icon={faImage}
          message="This drawing isn't here any more."
        />
      );
    }
    if (error) {
      return <ErrorState error={error} onRetry={refetch} />;
    }
    return (
      <SkeletonStack>
        <Skeleton style={styles.image} />
        <Skeleton style={styles.title} />
        <Skeleton style={styles.caption} />
      </SkeletonStack>
    );
  }

  return (
    <Screen header={<ScreenHeader />}>
      <ScreenScrollView>{renderState()}</ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  image: {height: 390, marginHorizontal: -spacing.gutter, borderRadius: 0},
  title: {width: '45%', height: 20},
  caption: {width: '75%', height: 14},
});
