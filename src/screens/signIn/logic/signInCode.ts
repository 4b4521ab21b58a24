export const CODE_LENGTH = 6;

/**
 * Returns the code after its field changed from `previousCode` to `text`. A pasted code, or a digit
 * typed after a complete code, replaces the previous one.
 */
export function parseCodeInput(previousCode: string, text: string): string {
  const addedDigits = extractDigits(
    text.startsWith(previousCode) ? text.slice(previousCode.length) : text,
  );
  const isNewCode = addedDigits.length === CODE_LENGTH || previousCode.length === CODE_LENGTH;
  return isNewCode ? addedDigits : extractDigits(text);
}

function extractDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);
}
