import {createStore, type StoreApi} from 'zustand/vanilla';
import type {
  DrawingCreatedEvent,
  DrawingHiddenEvent,
  DrawingUpdatedEvent,
  LikesChangedEvent,
  LiveMessage,
} from '../../types/ApiSchema';
import {openLiveSocket} from '../Apis/liveSocket';
import {queryKeys} from '../Helpers/queryKeyHelper';
import type {CoreServices} from './coreServices';
import {
  findListedDrawing,
  getDrawingQueryOptions,
  removeCachedDrawing,
  updateCachedDrawing,
} from './drawingCacheService';
import {
  invalidateDerivedQueries,
  invalidateOwnDrawingQueries,
  refreshQueries,
} from './queryRefreshService';

// One feed page, so that a refreshed feed contains all of them.
const MAX_CREATED_DRAWING_COUNT = 20;

interface LiveUpdateState {
  /** Other members' latest drawings since the socket connected. */
  createdDrawings: DrawingCreatedEvent[];
}

export interface LiveUpdateService {
  store: StoreApi<LiveUpdateState>;
  /** Applies the server's events to the query cache until the returned function is called. */
  startUpdates(): () => void;
}

export function createLiveUpdateService(core: CoreServices): LiveUpdateService {
  const {api, apiUrl, queryClient, session} = core;
  const store = createStore<LiveUpdateState>(() => ({createdDrawings: []}));

  function isOwnDrawing({artistId}: {artistId: string}): boolean {
    return artistId === session.store.getState().session?.profile.id;
  }

  /** Events are not replayed, so whatever they would have changed is refetched. */
  function handleReady(): void {
    store.setState({createdDrawings: []});
    refreshQueries(queryClient, queryKeys.drawingDetails);
    refreshQueries(queryClient, queryKeys.comments.all);
    refreshQueries(queryClient, queryKeys.notices.all);
  }

  function handleDrawingCreated(event: DrawingCreatedEvent): void {
    if (isOwnDrawing(event)) {
      invalidateOwnDrawingQueries(queryClient);
    } else {
      const events = [...store.getState().createdDrawings, event];
      store.setState({
        createdDrawings: events.slice(-MAX_CREATED_DRAWING_COUNT),
      });
    }
  }

  function handleDrawingUpdated(event: DrawingUpdatedEvent): void {
    const {drawingId} = event;
    if (isOwnDrawing(event)) {
      // A restored drawing counts again. The feed is not refetched, so that it does not move.
      invalidateDerivedQueries(queryClient);
      refreshQueries(queryClient, queryKeys.drawingLists.allChallenges);
    }
    if (findListedDrawing(queryClient, drawingId)) {
      queryClient.prefetchQuery(getDrawingQueryOptions(core, drawingId));
    } else {
      refreshQueries(queryClient, queryKeys.drawing(drawingId));
    }
  }

  function handleDrawingHidden(event: DrawingHiddenEvent): void {
    const {drawingId} = event;
    if (isOwnDrawing(event)) {
      // The artist still sees a removed drawing.
      invalidateOwnDrawingQueries(queryClient);
    } else {
      removeCachedDrawing(queryClient, drawingId);
    }
    refreshQueries(queryClient, queryKeys.drawing(drawingId));
    store.setState(({createdDrawings}) => ({
      createdDrawings: createdDrawings.filter(
        created => created.drawingId !== drawingId,
      ),
    }));
  }

  function handleLikesChanged(event: LikesChangedEvent): void {
    const {drawingId, likeCount} = event;
    updateCachedDrawing(queryClient, drawingId, {likeCount});
    if (isOwnDrawing(event)) {
      refreshQueries(queryClient, queryKeys.galleries.all);
    }
  }

  function handleMessage(message: LiveMessage): void {
    switch (message.type) {
      case 'ready':
        handleReady();
        break;
      case 'drawing_created':
        handleDrawingCreated(message);
        break;
      case 'drawing_updated':
        handleDrawingUpdated(message);
        break;
      case 'drawing_hidden':
        handleDrawingHidden(message);
        break;
      case 'likes_changed':
        handleLikesChanged(message);
        break;
      case 'comments_changed':
        updateCachedDrawing(queryClient, message.drawingId, {
          commentCount: message.commentCount,
        });
        refreshQueries(queryClient, queryKeys.comments.list(message.drawingId));
        break;
      case 'notices_changed':
        refreshQueries(queryClient, queryKeys.notices.all);
        break;
    }
  }

  return {
    store,
    startUpdates: () =>
      openLiveSocket({
        apiUrl,
        getAccessToken: () =>
          session.store.getState().session?.accessToken ?? null,
        // Any authorized request refreshes an expired token.
        refreshAccessToken: () => api.GET('/me'),
        onMessage: handleMessage,
      }),
  };
}
