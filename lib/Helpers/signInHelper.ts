export const CODE_LENGTH = 6;
export const INVALID_EMAIL_MESSAGE = "That doesn't look like an email address.";

export function getEmailError(email: string): string | undefined {
  return /^[^\s@]+@[^\s@]+\.[^\s@]+$/.test(email)
    ? undefined
    : INVALID_EMAIL_MESSAGE;
}

export function getHandleError(handle: string): string | undefined {
  if (!/^\w*$/.test(handle)) {
    return 'Use only letters, digits and underscores.';
  }
  return handle.length < 3 ? 'Use at least 3 characters.' : undefined;
}

/** Extracts the code from typed digits or from pasted text that contains it. */
export function extractCode(text: string): string {
  const normalizedText = text.normalize('NFKC');
  const candidate =
    /\d{3}[\s-]?\d{3}/.exec(normalizedText)?.[0] ?? normalizedText;
  return candidate.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
