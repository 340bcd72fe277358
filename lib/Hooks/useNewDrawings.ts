import {useStore} from 'zustand';
import type {
  DrawingCreatedEvent,
  DrawingResponse,
  FeedFilter,
} from '../../types/ApiSchema';
import {getMonth} from '../Helpers/dateHelper';
import {useLocalDate} from './useLocalDate';
import {useServices} from './useServices';

interface NewDrawings {
  hasNewDrawings: boolean;
  clearNewDrawings(): void;
}

function matchesFilter(
  {isThemePost, localDate}: DrawingCreatedEvent,
  filter: FeedFilter,
  viewerDate: string,
): boolean {
  switch (filter) {
    case 'today':
      return isThemePost && localDate === viewerDate;
    case 'month':
      return isThemePost && getMonth(localDate) === getMonth(viewerDate);
    case 'all':
      return true;
  }
}

/** Reports whether other members have posted drawings for `filter` that `listedDrawings` lacks. */
export function useNewDrawings(
  filter: FeedFilter,
  listedDrawings: DrawingResponse[] | undefined,
): NewDrawings {
  const {store} = useServices().liveUpdates;
  const viewerDate = useLocalDate();
  const hasNewDrawings = useStore(store, ({createdDrawings}) =>
    createdDrawings.some(
      event =>
        matchesFilter(event, filter, viewerDate) &&
        listedDrawings?.every(drawing => drawing.id !== event.drawingId),
    ),
  );
  return {
    hasNewDrawings,
    clearNewDrawings: () => store.setState({createdDrawings: []}),
  };
}
