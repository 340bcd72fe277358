import {useDrawing} from '../../../lib/Hooks/useDrawing';
import type {RootScreenProps} from '../../../types/Navigation';
import DrawingFallback from '../../Controls/DrawingFallback';
import EditDrawingForm from './EditDrawingForm';

export default function EditDrawingModal({
  route,
}: RootScreenProps<'EditDrawing'>) {
  const query = useDrawing(route.params.drawingId);
  return query.drawing ? (
    <EditDrawingForm drawing={query.drawing} />
  ) : (
    <DrawingFallback query={query} />
  );
}
