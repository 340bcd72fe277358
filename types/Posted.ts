export type PostedParams = {drawingId: string};
