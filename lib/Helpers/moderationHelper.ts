import type {
  ModerationActionResponse,
  ModerationActionType,
  ReportGroup,
} from '../../types/ApiSchema';
import {formatDate} from './dateHelper';
import {getLocalDateTime, type ZoneSettings} from './localTimeHelper';

export const ACTION_LABELS: Record<
  ModerationActionType,
  {applied: string; undone: string}
> = {
  remove: {applied: 'Removed', undone: 'Restored'},
  dismiss: {applied: 'Dismissed', undone: 'Reopened'},
  suspend: {applied: 'Suspended', undone: 'Reinstated'},
};

/** Formats who acted and when: "by tally_admin, 21 Jan 2027, 15:00". */
export function formatAttribution(
  adminHandle: string | null,
  timestamp: string,
  zone: ZoneSettings,
): string {
  const dateTime = getLocalDateTime(new Date(timestamp), zone);
  return `by ${adminHandle ?? 'a former admin'}, ${formatDate(dateTime, 'shortDayMonthYear')}, ${dateTime.slice(-5)}`;
}

export function listActionHistory(
  action: ModerationActionResponse,
  zone: ZoneSettings,
): string[] {
  const {applied, undone} = ACTION_LABELS[action.type];
  const lines = [
    `${applied} ${formatAttribution(action.adminHandle, action.createdAt, zone)}`,
  ];
  if (action.undoneAt) {
    lines.push(
      `${undone} ${formatAttribution(action.undoneByHandle, action.undoneAt, zone)}`,
    );
  }
  return lines;
}

export interface SanctionTexts {
  title: string;
  message: string;
  confirmLabel: string;
  successMessage: string;
}

/** Describes the removal of a drawing or a comment by `handle`, or that member's suspension. */
export function getSanctionTexts(
  targetType: ReportGroup['targetType'],
  handle: string,
): SanctionTexts {
  if (targetType === 'member') {
    return {
      title: `Suspend ${handle}?`,
      message:
        "They can still browse, but can't post, like, comment or win a draw until you reinstate them.",
      confirmLabel: 'Suspend',
      successMessage: `${handle} is suspended.`,
    };
  }
  const streakEffect =
    targetType === 'drawing' ? ' and stops counting for their streak' : '';
  return {
    title: `Remove this ${targetType}?`,
    message: `We'll tell ${handle}. It is hidden from everyone else${streakEffect}.`,
    confirmLabel: 'Remove',
    successMessage: 'Removed. You can undo this under Resolved.',
  };
}

/** Names a target within a sentence: "comment by moss_ink", or "moss_ink" for the member. */
export function describeTarget({targetType, member}: ReportGroup): string {
  return targetType === 'member'
    ? member.handle
    : `${targetType} by ${member.handle}`;
}
