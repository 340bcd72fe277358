import type {AchievementCode, AchievementProgress} from '../../types/ApiSchema';
import {formatDate} from './dateHelper';
import {getLocalDate, type ZoneSettings} from './localTimeHelper';
import {formatQuantity} from './textHelper';

/** The achievements that take more than one step. */
const PROGRESS_UNITS: Partial<Record<AchievementCode, string>> = {
  streak_7: 'day',
  streak_30: 'day',
  drawings_100: 'drawing',
};

export function formatEarnedDate(earnedAt: string, zone: ZoneSettings): string {
  return formatDate(
    getLocalDate(new Date(earnedAt), zone),
    'shortDayMonthYear',
  );
}

/** Returns "16 of 30 days", or null for an achievement that takes one step. */
export function formatAchievementProgress({
  code,
  progress,
  target,
}: AchievementProgress): string | null {
  const unit = PROGRESS_UNITS[code];
  return unit ? `${progress} of ${formatQuantity(target, unit)}` : null;
}

export function sortEarnedFirst<Achievement extends {earnedAt: string | null}>(
  achievements: Achievement[],
): Achievement[] {
  return [
    ...achievements.filter(({earnedAt}) => earnedAt !== null),
    ...achievements.filter(({earnedAt}) => earnedAt === null),
  ];
}

/** Says what the locked achievement with the highest completed fraction still needs. */
export function describeNextAchievement(
  achievements: AchievementProgress[],
): string {
  const locked = achievements.filter(({earnedAt}) => earnedAt === null);
  if (locked.length === 0) {
    return "That's the full set. Beautifully done.";
  }
  const next = locked.reduce((closest, candidate) =>
    candidate.progress / candidate.target > closest.progress / closest.target
      ? candidate
      : closest,
  );
  const unit = PROGRESS_UNITS[next.code];
  return unit
    ? `${formatQuantity(next.target - next.progress, `more ${unit}`)} to your next one`
    : `Next: ${next.description}`;
}
