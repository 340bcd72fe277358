import type {CropRect, CropShape} from '../../types/Adapters';
import {createElement} from './systemDialog';

/** Each edge is a fraction of the image's width or height. */
type Edges = Record<'left' | 'top' | 'right' | 'bottom', number>;
type DragHandler = (start: Edges, deltaX: number, deltaY: number) => Edges;

const MINIMUM_SIZE = 0.1;
const CORNERS = [
  ['top', 'left'],
  ['top', 'right'],
  ['bottom', 'left'],
  ['bottom', 'right'],
] as const;

const STYLES = `
  .system-dialog form:has(.crop-stage) { flex: 1; padding-top: 56px; }
  .crop-stage {
    flex: 1; display: grid; place-items: center; container-type: size;
    margin: 0 -20px; padding: 20px; overflow: hidden;
  }
  .crop-image { position: relative; background-size: 100% 100%; background-color: #fff; }
  .crop-selection {
    position: absolute; outline: 1px solid #fff; cursor: move; touch-action: none;
    box-shadow: 0 0 0 100vmax rgb(11 18 32 / 70%);
  }
  .crop-handle {
    position: absolute; width: 20px; height: 20px; border: 2px solid #0b1220;
    border-radius: 50%; background: #93c5fd; cursor: crosshair;
  }
`;

function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

const moveSelection: DragHandler = (start, deltaX, deltaY) => {
  const offsetX = clampNumber(deltaX, -start.left, 1 - start.right);
  const offsetY = clampNumber(deltaY, -start.top, 1 - start.bottom);
  return {
    left: start.left + offsetX,
    top: start.top + offsetY,
    right: start.right + offsetX,
    bottom: start.bottom + offsetY,
  };
};

const moveEachEdge: DragHandler = (start, deltaX, deltaY) => ({
  left: clampNumber(start.left + deltaX, 0, start.right - MINIMUM_SIZE),
  top: clampNumber(start.top + deltaY, 0, start.bottom - MINIMUM_SIZE),
  right: clampNumber(start.right + deltaX, start.left + MINIMUM_SIZE, 1),
  bottom: clampNumber(start.bottom + deltaY, start.top + MINIMUM_SIZE, 1),
});

/** Shows the image under a rectangle that can be moved and resized. */
export function createCropSelection(
  uri: string,
  {width, height}: ImageBitmap,
  shape: CropShape,
): {element: HTMLElement; getCropRect(): CropRect} {
  const selection = createElement('div', {className: 'crop-selection'});
  const image = createElement('div', {className: 'crop-image'}, selection);
  image.style.backgroundImage = `url("${uri}")`;
  image.style.aspectRatio = `${width} / ${height}`;
  image.style.width = `min(100cqw, 100cqh * ${width / height})`;

  const side = Math.min(width, height);
  const marginX = shape === 'square' ? (1 - side / width) / 2 : 0;
  const marginY = shape === 'square' ? (1 - side / height) / 2 : 0;
  let edges: Edges;
  setEdges({
    left: marginX,
    top: marginY,
    right: 1 - marginX,
    bottom: 1 - marginY,
  });

  function setEdges(nextEdges: Edges): void {
    edges = nextEdges;
    selection.style.inset = [
      edges.top,
      1 - edges.right,
      1 - edges.bottom,
      edges.left,
    ]
      .map(fraction => `${fraction * 100}%`)
      .join(' ');
  }

  function enableDrag(element: HTMLElement, handleDrag: DragHandler): void {
    element.onpointerdown = startEvent => {
      const startEdges = edges;
      startEvent.stopPropagation();
      element.setPointerCapture(startEvent.pointerId);
      element.onpointermove = event => {
        const deltaX = (event.clientX - startEvent.clientX) / image.clientWidth;
        const deltaY =
          (event.clientY - startEvent.clientY) / image.clientHeight;
        setEdges(handleDrag(startEdges, deltaX, deltaY));
      };
    };
    element.onlostpointercapture = () => {
      element.onpointermove = null;
    };
  }

  enableDrag(selection, moveSelection);
  for (const [vertical, horizontal] of shape === 'free' ? CORNERS : []) {
    const handle = createElement('div', {className: 'crop-handle'});
    handle.dataset.testid = `crop-${vertical}-${horizontal}`;
    handle.style.cssText = `${vertical}:-12px;${horizontal}:-12px`;
    enableDrag(handle, (start, deltaX, deltaY) => {
      const moved = moveEachEdge(start, deltaX, deltaY);
      return {
        ...start,
        [vertical]: moved[vertical],
        [horizontal]: moved[horizontal],
      };
    });
    selection.append(handle);
  }

  const style = createElement('style', {}, STYLES);
  return {
    element: createElement('div', {className: 'crop-stage'}, style, image),
    getCropRect() {
      const x = Math.round(edges.left * width);
      const y = Math.round(edges.top * height);
      return {
        x,
        y,
        width: Math.round(edges.right * width) - x,
        height: Math.round(edges.bottom * height) - y,
      };
    },
  };
}
