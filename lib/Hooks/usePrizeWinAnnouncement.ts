export function usePrizeWinAnnouncement(): void {}
