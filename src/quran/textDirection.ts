const LETTER = /\p{L}/u;
const ARABIC_SCRIPT = /[\u0600-\u06ff\u0750-\u077f\u08a0-\u08ff\ufb50-\ufdff\ufe70-\ufefc]/;

/** True when the first letter of `text` is Arabic or Urdu. */
export function isRightToLeft(text: string): boolean {
  return ARABIC_SCRIPT.test(LETTER.exec(text)?.[0] ?? '');
}
