import type {DrawingResponse} from '../../types/ApiSchema';

/** The theme title of a month that has no theme. */
export const FREE_DRAW_TITLE = 'Free draw';

export function getDisplayTitle({title}: {title?: string}): string {
  return title || 'Untitled drawing';
}

export function describeDrawing({title, artist}: DrawingResponse): string {
  return `${title || 'A drawing'} by ${artist.handle}`;
}

/** Returns the confirmation's message, which says what deletion does to the streak. */
export function getDeletionMessage(
  drawing: DrawingResponse,
  viewerDate: string,
): string {
  const consequence = "Its likes and comments go too. This can't be undone.";
  if (drawing.themeMonth === null || drawing.status === 'removed') {
    return consequence;
  }
  return drawing.localDate < viewerDate
    ? `That day still counts for your streak. ${consequence}`
    : `Today reopens, so you can post another for your streak. ${consequence}`;
}
