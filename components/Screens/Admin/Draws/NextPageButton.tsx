import {useTransition} from 'react';
import type {PagedQuery} from '../../../../lib/Hooks/usePagedQuery';
import Button from '../../../Controls/Button';

interface Props {
  label: string;
  query: PagedQuery<unknown>;
}

/** Pages on request, because paging on scroll would put the controls below a list out of reach. */
export default function NextPageButton({label, query}: Props) {
  const [isPending, startTransition] = useTransition();
  return (
    <Button
      label={query.hasNextPageFailed ? "That didn't load. Try again" : label}
      variant="link"
      isLoading={isPending}
      onPress={() => startTransition(query.fetchNextPage)}
    />
  );
}
