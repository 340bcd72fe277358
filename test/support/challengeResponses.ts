export function buildChallenge(overrides = {}) {
  return {
    id: 'challenge-1',
    name: '100 heads',
    type: 'count',
    target: 100,
    startDate: null,
    endDate: null,
    status: 'active',
    progress: 37,
    createdAt: '2027-01-01T12:00:00Z',
    completedAt: null,
    firstDrawing: null,
    latestDrawings: [],
    ...overrides,
  };
}
