import type {ReportTargetType} from '../../types/ApiSchema';

export const OTHER_CATEGORY = 'Something else';
/** Leaves room for the longest category within the server's limit on `reason`. */
export const REPORT_DETAILS_LIMIT = 160;

export const REPORT_CATEGORIES: Record<ReportTargetType, string[]> = {
  drawing: [
    'Spam or advertising',
    'Not their own work',
    'Sexual or violent',
    'Hateful',
    OTHER_CATEGORY,
  ],
  comment: [
    'Spam or advertising',
    'Unkind or abusive',
    'Hateful',
    'Shares private details',
    OTHER_CATEGORY,
  ],
  member: [
    'Spam or advertising',
    'Bullying or harassment',
    'Pretending to be someone else',
    'Offensive name, picture or bio',
    OTHER_CATEGORY,
  ],
};

export function buildReportReason(category: string, details: string): string {
  const parts = [category === OTHER_CATEGORY ? '' : category, details.trim()];
  return parts.filter(Boolean).join(': ');
}
