export const CODE_LENGTH = 6;

const COMPLETE_CODE_PATTERN = /\b\d{3}[ -]?\d{3}\b/;

/**
 * Returns the code after the input changed from `previousCode` to `text`. A pasted or autofilled
 * code replaces the previous one, and so does a digit typed after a complete code.
 */
export function extractCode(text: string, previousCode = ''): string {
  const isAppended = text.length > previousCode.length && text.startsWith(previousCode);
  const insertedText = isAppended ? text.slice(previousCode.length) : text;
  const typedText = previousCode.length === CODE_LENGTH ? insertedText : text;
  const codeText = COMPLETE_CODE_PATTERN.exec(insertedText)?.[0] ?? typedText;
  return codeText.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
