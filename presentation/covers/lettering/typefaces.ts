/** `advances` are the widths of ASCII 32 to 126, in hundredths of an em. */
export type Typeface = { family?: string; leading: number; advances: readonly number[] };

// prettier-ignore
export const SERIF: Typeface = {
  family: 'Fraunces_700Bold',
  leading: 1,
  advances: [
    21, 33, 41, 67, 62, 82, 78, 20, 38, 38, 62, 57, 31, 40, 30, 50, 70, 49, 64, 59, 66, 61, 65, 55,
    65, 65, 30, 31, 52, 57, 52, 57, 95, 76, 74, 71, 82, 68, 63, 77, 88, 43, 55, 83, 65, 95, 77, 80,
    73, 80, 79, 63, 72, 76, 74, 109, 74, 70, 65, 37, 50, 37, 48, 51, 27, 58, 63, 54, 64, 55, 42, 60,
    66, 33, 33, 64, 33, 98, 66, 61, 64, 63, 51, 51, 41, 65, 57, 86, 57, 59, 51, 41, 30, 41, 64,
  ],
};

// prettier-ignore
export const ITALIC: Typeface = {
  family: 'Fraunces_600SemiBold_Italic',
  leading: 1,
  advances: [
    20, 34, 38, 66, 59, 78, 72, 18, 37, 37, 62, 56, 27, 38, 26, 46, 67, 45, 61, 56, 59, 57, 61, 54,
    59, 61, 31, 32, 52, 56, 52, 52, 91, 66, 69, 66, 77, 64, 62, 72, 81, 40, 39, 74, 58, 88, 72, 77,
    68, 77, 71, 59, 61, 72, 65, 99, 67, 61, 63, 39, 43, 39, 46, 47, 25, 58, 57, 48, 59, 51, 34, 54,
    60, 33, 32, 58, 33, 88, 61, 55, 57, 56, 50, 46, 39, 61, 52, 79, 61, 53, 53, 42, 32, 42, 62,
  ],
};

// prettier-ignore
export const SANS: Typeface = {
  family: 'HankenGrotesk_700Bold',
  leading: 1.08,
  advances: [
    26, 25, 37, 69, 56, 73, 70, 19, 28, 28, 40, 56, 24, 33, 24, 42, 56, 56, 56, 56, 56, 56, 56, 56,
    56, 56, 24, 24, 56, 56, 56, 51, 87, 67, 61, 71, 67, 58, 56, 73, 69, 26, 56, 66, 50, 86, 69, 75,
    56, 78, 61, 57, 58, 66, 67, 98, 67, 62, 60, 30, 47, 30, 63, 49, 31, 55, 57, 52, 57, 54, 35, 52,
    56, 24, 24, 56, 28, 84, 56, 57, 57, 57, 43, 47, 37, 56, 53, 75, 54, 53, 47, 28, 27, 28, 56,
  ],
};

/** For scripts that our fonts lack: upright, with room for tall marks. */
export const SYSTEM_BOLD: Typeface = {
  leading: 1.2,
  advances: SANS.advances.map((advance) => advance * 1.2),
};

const FULL_WIDTH = /[…—\u2e80-\u9fff\uac00-\ud7af\uff00-\uffef]/;

function guessAdvance(letter: string, typeface: Typeface): number {
  const unaccented = typeface.advances[letter.normalize('NFD').charCodeAt(0) - 32];
  return unaccented ?? (FULL_WIDTH.test(letter) || letter !== letter.toLowerCase() ? 102 : 72);
}

/** Unknown letters are guessed generously. */
export function widthInEms(text: string, typeface: Typeface): number {
  let total = 0;
  for (const letter of text) {
    total += typeface.advances[letter.charCodeAt(0) - 32] ?? guessAdvance(letter, typeface);
  }
  return total / 100;
}
