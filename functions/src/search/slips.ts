/** In anything shorter, one changed letter makes another word. */
const SHORTEST_WITH_SLIP = 4;

export function allowsSlip(typed: string): boolean {
  return typed.length >= SHORTEST_WITH_SLIP;
}

/** Tries each slip at the first difference: a letter wrong, added, left out, or swapped with the next. */
function agreeAfterSlip(
  typed: string,
  meant: string,
  agree: (typedRest: string, meantRest: string) => boolean,
): boolean {
  let at = 0;
  while (at < typed.length && typed[at] === meant[at]) at++;
  const skipping = (typedLetters: number, meantLetters: number): boolean =>
    agree(typed.slice(at + typedLetters), meant.slice(at + meantLetters));
  const swapped = typed[at] === meant[at + 1] && typed[at + 1] === meant[at];
  return skipping(1, 1) || skipping(1, 0) || skipping(0, 1) || (swapped && skipping(2, 2));
}

export function nearlyEquals(typed: string, meant: string): boolean {
  return (
    Math.abs(typed.length - meant.length) <= 1 && agreeAfterSlip(typed, meant, (a, b) => a === b)
  );
}

export function nearlyStarts(typed: string, meant: string): boolean {
  return agreeAfterSlip(typed, meant, (typedRest, meantRest) => meantRest.startsWith(typedRest));
}

/** One slip cannot spoil both ends of a word, so what has neither was not meant. */
export function survivorPattern(typed: string): RegExp {
  const middle = Math.floor(typed.length / 2);
  return new RegExp(`${typed.slice(0, middle)}|${typed.slice(middle + 1)}`);
}
