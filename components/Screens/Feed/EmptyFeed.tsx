import {faPalette} from '@fortawesome/free-solid-svg-icons/faPalette';
import type {FeedFilter} from '../../../types/ApiSchema';
import EmptyState from '../../Controls/EmptyState';
import PostDrawingButton from '../../Controls/PostDrawingButton';

const MESSAGES: Record<FeedFilter, string> = {
  today: 'No drawings yet today. Yours could be the first.',
  month: 'No drawings yet this month. Yours could be the first.',
  all: 'No drawings yet. Yours could be the very first.',
};

interface Props {
  filter: FeedFilter;
}

export default function EmptyFeed({filter}: Props) {
  return (
    <EmptyState
      icon={faPalette}
      title="A blank page"
      message={MESSAGES[filter]}>
      <PostDrawingButton />
    </EmptyState>
  );
}
