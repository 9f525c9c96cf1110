import { z } from 'zod';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;

const MAX_EMAIL_LENGTH = 254;

/**
 * One address, trimmed and in lower case. The format admits no whitespace, comma or angle bracket,
 * so a value cannot add a mail header or a recipient.
 */
export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).pipe(z.email());

export const codeSchema = z.string().length(CODE_LENGTH).regex(/^\d+$/);

function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/**
 * Returns the code field's value after an edit changes it from `previousCode` to `text`. A whole
 * code that is pasted or autofilled after typed digits replaces them.
 */
export function parseCodeInput(text: string, previousCode: string): string {
  const appendedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : '';
  const appendedDigits = extractDigits(appendedText);
  const digits = appendedDigits.length >= CODE_LENGTH ? appendedDigits : extractDigits(text);
  return digits.slice(0, CODE_LENGTH);
}
