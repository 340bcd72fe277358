/** Maximum lengths in code points. A test holds them to the server's schema. */
export const TEXT_LIMITS = {
  bio: 160,
  caption: 500,
  challengeName: 40,
  comment: 500,
  handle: 20,
  prizeDescription: 200,
  reportReason: 200,
  themePrompt: 200,
  themeTitle: 60,
  title: 60,
};

/** Counts as the server does: code points after trimming, CRLF as one. */
export function countCharacters(text: string): number {
  return Array.from(text.replaceAll('\r\n', '\n').trim()).length;
}

/** Formats a count with its noun: "1 drawing", "2 drawings". */
export function formatQuantity(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Abbreviates a count for a narrow layout, rounding down: "999", "1.2k", "12k". */
export function formatCompactCount(count: number): string {
  if (count < 1000) {
    return String(count);
  }
  const [divisor, suffix] = count < 1e6 ? [1e3, 'k'] : [1e6, 'M'];
  const quotient = count / divisor;
  const precision = quotient < 10 ? 10 : 1;
  return `${Math.floor(quotient * precision) / precision}${suffix}`;
}

/** Returns the message for a `text` longer than `maxLength`. */
export function getLengthError(
  text: string,
  maxLength: number,
): string | undefined {
  const excessCount = countCharacters(text) - maxLength;
  return excessCount > 0
    ? `Too long by ${formatQuantity(excessCount, 'character')}.`
    : undefined;
}
