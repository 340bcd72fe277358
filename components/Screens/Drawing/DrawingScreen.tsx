import {useDrawing} from '../../../lib/Hooks/useDrawing';
import type {RootScreenProps} from '../../../types/Navigation';
import DrawingFallback from '../../Controls/DrawingFallback';
import DrawingDetail from './DrawingDetail';

export default function DrawingScreen({route}: RootScreenProps<'Drawing'>) {
  const query = useDrawing(route.params.drawingId);
  return query.drawing ? (
    <DrawingDetail drawing={query.drawing} onRefresh={query.refetch} />
  ) : (
    <DrawingFallback query={query} />
  );
}
