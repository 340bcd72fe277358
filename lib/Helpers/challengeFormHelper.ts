import type {
  ChallengeCreation,
  ChallengeResponse,
  ChallengeType,
} from '../../types/ApiSchema';
import {addDays, countDaysBetween} from './dateHelper';
import {ERROR_MESSAGES} from './errorMessageHelper';
import {formatQuantity} from './textHelper';

export const MAX_CHALLENGE_TARGET = 1000;

export interface ChallengeFormValues {
  name: string;
  type: ChallengeType;
  /** The text as typed. */
  target: string;
  startDate: string | null;
  endDate: string | null;
}

export const CHALLENGE_TEMPLATES = {
  heads: {name: '100 heads', type: 'count', target: 100},
  ink: {name: '31-day ink', type: 'daily', target: 31},
  custom: {name: '', type: 'count', target: 10},
} as const;

export type ChallengeTemplateId = keyof typeof CHALLENGE_TEMPLATES;

export function isTemplateName(name: string): boolean {
  return Object.values(CHALLENGE_TEMPLATES).some(
    template => template.name === name.trim(),
  );
}

export function buildTemplateValues(
  templateId: ChallengeTemplateId,
  startDate: string,
): ChallengeFormValues {
  const {name, type, target} = CHALLENGE_TEMPLATES[templateId];
  const endDate = type === 'daily' ? addDays(startDate, target - 1) : null;
  return {name, type, target: String(target), startDate, endDate};
}

export function buildFormValues(
  challenge: ChallengeResponse,
): ChallengeFormValues {
  const {name, type, target, startDate, endDate} = challenge;
  return {name, type, target: String(target), startDate, endDate};
}

export function buildChallengeRequest(
  values: ChallengeFormValues,
): ChallengeCreation {
  return {...values, target: parseTarget(values.target)};
}

/** Reads a whole number, with or without a thousands separator. Other text is NaN. */
function parseTarget(text: string): number {
  return /^\d+([ ,.]\d{3})?$/.test(text.trim())
    ? Number(text.replace(/\D/g, ''))
    : NaN;
}

export function getTargetError(text: string): string | undefined {
  const target = parseTarget(text);
  return target >= 1 && target <= MAX_CHALLENGE_TARGET
    ? undefined
    : `Enter a whole number from 1 to ${MAX_CHALLENGE_TARGET}.`;
}

export function getDateRangeError({
  type,
  target,
  startDate,
  endDate,
}: ChallengeFormValues): string | undefined {
  if (!startDate || !endDate) {
    return undefined;
  }
  if (endDate < startDate) {
    return ERROR_MESSAGES.challenge_end_before_start;
  }
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return type === 'daily' && parseTarget(target) > dayCount
    ? `These dates cover only ${formatQuantity(dayCount, 'day')}. Move the end date or lower the target.`
    : undefined;
}

/** Returns the end date that keeps the challenge's length when it starts on `newStartDate`. */
export function shiftEndDate(
  {startDate, endDate}: Pick<ChallengeFormValues, 'startDate' | 'endDate'>,
  newStartDate: string,
): string | null {
  return startDate && endDate
    ? addDays(newStartDate, countDaysBetween(startDate, endDate))
    : endDate;
}
