import type {PostedDrawingResponse} from './ApiSchema';

export type PostedParams = {
  result: PostedDrawingResponse;
  challengeIds: string[];
};
