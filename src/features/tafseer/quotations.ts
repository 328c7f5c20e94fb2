export interface TextSpan {
  text: string;
  isQuotation: boolean;
}

/** Splits prose around its Quran quotations, which the commentaries enclose in ﴿ and ﴾. */
export function splitQuotations(text: string): TextSpan[] {
  return text
    .split(/(﴿[^﴿﴾]*﴾)/)
    .map((spanText, index) => ({ text: spanText, isQuotation: index % 2 === 1 }))
    .filter((span) => span.text !== '');
}
