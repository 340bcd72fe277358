import type {ListRenderItemInfo} from '@shopify/flash-list';
import {useMemo} from 'react';
import {hasErrorCode} from '../../../lib/Helpers/errorHelper';
import {
  buildGalleryRows,
  type GalleryRow,
} from '../../../lib/Helpers/galleryHelper';
import {useGallery, useGalleryDrawings} from '../../../lib/Hooks/useGallery';
import {useViewer} from '../../../lib/Hooks/useViewer';
import PagedList from '../../Controls/PagedList';
import EmptyGallery from './EmptyGallery';
import GalleryHeader from './GalleryHeader';
import GalleryNotFound from './GalleryNotFound';
import MonthHeading from './MonthHeading';
import TileGridSkeleton from './TileGridSkeleton';
import TileRow from './TileRow';

interface Props {
  handle: string;
}

function renderRow({item}: ListRenderItemInfo<GalleryRow>) {
  return item.type === 'month' ? (
    <MonthHeading month={item.month} themeTitle={item.themeTitle} />
  ) : (
    <TileRow drawings={item.drawings} />
  );
}

/** A member's profile, stats, achievements and drawings by month. */
export default function Gallery({handle}: Props) {
  const viewer = useViewer();
  const {data: gallery, error, isPending, refetch} = useGallery(handle);
  const drawings = useGalleryDrawings(handle);
  const rows = useMemo(
    () => drawings.items && buildGalleryRows(drawings.items),
    [drawings.items],
  );
  const isOwn = viewer?.handle.toLowerCase() === handle.toLowerCase();

  if (hasErrorCode(error, 'not_found')) {
    return <GalleryNotFound />;
  }
  return (
    <PagedList
      // The rows wait for the header, so that its arrival does not move them.
      query={{
        ...drawings,
        items: gallery && rows,
        error: drawings.error ?? error,
      }}
      onRefresh={refetch}
      renderItem={renderRow}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      ListHeaderComponent={
        <GalleryHeader
          profile={isOwn ? viewer : gallery}
          gallery={gallery}
          isOwn={isOwn}
          isLoading={isPending}
        />
      }
      skeleton={<TileGridSkeleton />}
      emptyState={
        <EmptyGallery
          handle={gallery?.handle ?? handle}
          isOwn={isOwn}
          isBlocked={gallery?.isBlocked}
        />
      }
    />
  );
}
