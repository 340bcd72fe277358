import type {DrawingResponse} from '../../types/ApiSchema';
import {getMonth} from './dateHelper';
import {FREE_DRAW_TITLE} from './drawingTextHelper';

export const GALLERY_COLUMN_COUNT = 3;

export type GalleryRow = {key: string} & (
  | {type: 'month'; month: string; themeTitle: string | null}
  | {type: 'tiles'; drawings: DrawingResponse[]}
);

function buildMonthRows(
  month: string,
  drawings: DrawingResponse[],
): GalleryRow[] {
  const themePost = drawings.find(drawing => drawing.themeMonth !== null);
  const themeTitle = themePost
    ? (themePost.themeTitle ?? FREE_DRAW_TITLE)
    : null;
  const rows: GalleryRow[] = [{key: month, type: 'month', month, themeTitle}];
  for (let index = 0; index < drawings.length; index += GALLERY_COLUMN_COUNT) {
    rows.push({
      key: `${month}/${index}`,
      type: 'tiles',
      drawings: drawings.slice(index, index + GALLERY_COLUMN_COUNT),
    });
  }
  return rows;
}

/** Lays out `drawings` as a heading for each month, followed by its rows of tiles. */
export function buildGalleryRows(drawings: DrawingResponse[]): GalleryRow[] {
  const drawingsByMonth = new Map<string, DrawingResponse[]>();
  for (const drawing of drawings) {
    const month = getMonth(drawing.localDate);
    const monthDrawings = drawingsByMonth.get(month) ?? [];
    monthDrawings.push(drawing);
    drawingsByMonth.set(month, monthDrawings);
  }
  return Array.from(drawingsByMonth).flatMap(([month, monthDrawings]) =>
    buildMonthRows(month, monthDrawings),
  );
}
