import type {ComponentProps} from 'react';
import {useMediaUrl} from '../../lib/Hooks/useMediaUrl';
import type {DrawingResponse} from '../../types/ApiSchema';
import Artwork from './Artwork';

interface Props extends Pick<
  ComponentProps<typeof Artwork>,
  'children' | 'style'
> {
  drawing: Pick<DrawingResponse, 'averageColor' | 'thumbnailKey'>;
}

/** A drawing's small image, cropped to fill its frame. */
export default function Thumbnail({drawing, ...artworkProps}: Props) {
  const getMediaUrl = useMediaUrl();
  return (
    <Artwork
      {...artworkProps}
      uri={getMediaUrl(drawing.thumbnailKey)}
      averageColor={drawing.averageColor}
    />
  );
}
