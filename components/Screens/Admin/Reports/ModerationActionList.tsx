import type {ReactElement} from 'react';
import {
  type ActionListPath,
  useModerationActions,
} from '../../../../lib/Hooks/useModeration';
import PagedList from '../../../Controls/PagedList';
import SkeletonStack from '../../../Controls/SkeletonStack';
import ModerationActionCard from './ModerationActionCard';

interface Props {
  path: ActionListPath;
  emptyState: ReactElement;
}

export default function ModerationActionList({path, emptyState}: Props) {
  return (
    <PagedList
      query={useModerationActions(path)}
      keyExtractor={action => action.id}
      // The key stops a recycled cell from inheriting a pending request.
      renderItem={({item}) => (
        <ModerationActionCard key={item.id} action={item} />
      )}
      skeleton={<SkeletonStack heights={[220, 220]} />}
      emptyState={emptyState}
    />
  );
}
