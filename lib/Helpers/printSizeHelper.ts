const MIN_EDGE_RATIO = 0.6;

interface Size {
  width: number;
  height: number;
}

/** Scales `imageSize` to `longEdge`. The short edge has a minimum, which crops a narrow image. */
export function getPrintSize(imageSize: Size, longEdge: number): Size {
  const scale = longEdge / Math.max(imageSize.width, imageSize.height);
  const minimumEdge = longEdge * MIN_EDGE_RATIO;
  return {
    width: Math.max(minimumEdge, imageSize.width * scale),
    height: Math.max(minimumEdge, imageSize.height * scale),
  };
}
