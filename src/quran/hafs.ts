const ARABIC_INDIC_ZERO = 0x0660;

/** Code points that the Hafs font draws differently from their meaning in standard Unicode. */
const STANDARD_MARKS: Record<string, string> = {
  '\u0657': '\u064b', // Open fathatan.
  '\u065e': '\u064c', // Open dammatan.
  '\u0656': '\u064d', // Open kasratan.
  '\u06e1': '\u0652', // Sukun.
  '\u0652': '\u06df', // Rounded zero over a silent letter.
};

/** Splits at spaces and no-break spaces. The section mark ۞ stays with the word that follows it. */
export function splitHafsWords(arabic: string): string[] {
  return arabic.match(/(?:۞\s)?\S+/g) ?? [];
}

/** Converts text in the Hafs encoding to text that any Arabic font draws correctly. */
export function convertHafsToUnicode(arabic: string): string {
  return Array.from(arabic, (character) => STANDARD_MARKS[character] ?? character).join('');
}

/** Returns the Arabic-Indic digits that the Hafs font draws as a numbered verse-end ornament. */
export function formatVerseOrnament(verseNumber: number): string {
  return String(verseNumber).replace(/\d/g, (digit) =>
    String.fromCharCode(ARABIC_INDIC_ZERO + Number(digit)),
  );
}
