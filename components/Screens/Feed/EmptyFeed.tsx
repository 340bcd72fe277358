import {faCamera} from '@fortawesome/free-solid-svg-icons/faCamera';
import {faPalette} from '@fortawesome/free-solid-svg-icons/faPalette';
import {useOpenDrawingForm} from '../../../lib/Hooks/useOpenDrawingForm';
import type {FeedFilter} from '../../../types/ApiSchema';
import Button from '../../Controls/Button';
import EmptyState from '../../Controls/EmptyState';

const MESSAGES: Record<FeedFilter, string> = {
  today: 'No drawings yet today. Yours could be the first.',
  month: 'No drawings yet this month. Yours could be the first.',
  all: 'No drawings yet. Yours could be the very first.',
};

interface Props {
  filter: FeedFilter;
}

export default function EmptyFeed({filter}: Props) {
  const openDrawingForm = useOpenDrawingForm();
  return (
    <EmptyState
      icon={faPalette}
      title="A blank page"
      message={MESSAGES[filter]}>
      <Button
        label="Post a drawing"
        icon={faCamera}
        onPress={openDrawingForm}
      />
    </EmptyState>
  );
}
