import type {PrizeDrawMonth, PrizeDrawResponse} from '../../types/ApiSchema';
import {formatDate} from './dateHelper';
import {formatQuantity} from './textHelper';

/** Returns the latest month that has closed, or else the open one. `months` is newest first. */
export function getDefaultDrawMonth(
  months: PrizeDrawMonth[],
): string | undefined {
  return (months.find(({state}) => state !== 'open') ?? months[0])?.month;
}

export function canRunDraw(draw: PrizeDrawResponse): boolean {
  return draw.state === 'closed' && draw.eligibleCount > 0;
}

export function getWinnerCountError(
  text: string,
  eligibleCount: number,
): string | undefined {
  const winnerCount = /^\s*\d+\s*$/.test(text) ? Number(text) : 0;
  if (winnerCount >= 1 && winnerCount <= eligibleCount) {
    return undefined;
  }
  return eligibleCount === 1
    ? 'This draw can have only 1 winner.'
    : `Choose from 1 to ${eligibleCount} winners.`;
}

export function describeDraw(draw: PrizeDrawResponse): {
  status: string;
  summary: string;
} {
  const members = formatQuantity(draw.eligibleCount, 'member');
  if (draw.state === 'open') {
    return {
      status: 'Open',
      summary: `Closes on ${formatDate(draw.closesAt, 'dayMonth')} at 00:00 UTC`,
    };
  }
  if (draw.state === 'drawn') {
    return {
      status: 'Drawn',
      summary: `${formatQuantity(draw.winners.length, 'winner')} picked from ${members}`,
    };
  }
  return canRunDraw(draw)
    ? {
        status: 'Closed · ready to draw',
        summary: `${members} drew every weekday`,
      }
    : {status: 'Closed · no draw', summary: 'Nobody drew every weekday'};
}
