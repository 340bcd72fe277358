export const ARTIST = {id: 'artist-1', handle: 'citrus_88', avatarUrl: null};

export function buildDrawing(overrides = {}) {
  return {
    id: 'drawing-1',
    title: 'After the rain',
    caption: '',
    imageKey: 'image-key',
    thumbnailKey: 'thumbnail-key',
    width: 960,
    height: 1200,
    averageColor: '#e8e2d4',
    localDate: '2027-01-13',
    themeMonth: '2027-01',
    themeTitle: 'Things that grow',
    likeCount: 3,
    commentCount: 0,
    isLiked: false,
    status: 'visible',
    createdAt: '2027-01-13T09:00:00Z',
    artist: ARTIST,
    ...overrides,
  };
}
