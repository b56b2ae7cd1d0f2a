import { type Typeface, widthInEms } from './typefaces';

export type MeasuredLine = { text: string; ems: number };

export const MAX_LINES = 4;

const BREAK_AFTER =
  /( (?!\d$)|[・、，的]|[^ ]{3}[-/]|[のとはがをに](?=[\u30a0-\u9fff])|[\u4e00-\u9fff](?=[ァ-ヶ]))/g;

/**
 * The pieces that a line may end after: words, parts of a hyphenated name and, in Chinese and
 * Japanese, phrases ended by a particle, punctuation or a change of script. A sequel's number
 * stays with the word before it.
 */
export function breakIntoWords(text: string): string[] {
  return text.replace(BREAK_AFTER, '$1\n').split('\n').filter(Boolean);
}

/** For each word, the lines that could start with it, shortest first. */
function candidateLines(
  words: readonly string[],
  typeface: Typeface,
  maxEms: number,
): MeasuredLine[][] {
  return words.map((_, start) => {
    const lines: MeasuredLine[] = [];
    let run = '';
    for (const word of words.slice(start)) {
      run += word;
      const text = run.trim();
      const ems = widthInEms(text, typeface);
      if (ems > maxEms) break;
      lines.push({ text, ems });
    }
    return lines;
  });
}

/** Every way of setting the words on at most `maxLines` lines, none wider than `maxEms`. */
export function arrangements(
  words: readonly string[],
  typeface: Typeface,
  maxEms: number,
  maxLines: number,
): MeasuredLine[][] {
  const candidates = candidateLines(words, typeface, maxEms);
  const found: MeasuredLine[][] = [];
  const extend = (lines: MeasuredLine[], start: number): void => {
    if (start === words.length) found.push(lines);
    else if (lines.length < maxLines) {
      candidates[start]?.forEach((line, extraWords) =>
        extend([...lines, line], start + extraWords + 1),
      );
    }
  };
  extend([], 0);
  return found;
}

/** How many of the leading words fit when every line is filled to the brim. */
export function countWordsThatFit(
  words: readonly string[],
  typeface: Typeface,
  maxEms: number,
  maxLines: number,
): number {
  const candidates = candidateLines(words, typeface, maxEms);
  let count = 0;
  for (let line = 0; line < maxLines; line += 1) count += candidates[count]?.length ?? 0;
  return count;
}
