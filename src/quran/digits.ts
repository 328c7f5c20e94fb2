const ARABIC_INDIC_ZERO = 0x0660;
const URDU_ZERO = 0x06f0;

/** Replaces the digits of Arabic and Urdu keyboards with 0–9. */
export function toLatinDigits(text: string): string {
  return text.replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => {
    const codePoint = digit.charCodeAt(0);
    return String(codePoint - (codePoint >= URDU_ZERO ? URDU_ZERO : ARABIC_INDIC_ZERO));
  });
}
