import { maxBy } from 'es-toolkit/array';
import { clamp, sumBy } from 'es-toolkit/math';
import { arrangements, breakIntoWords, countWordsThatFit, MAX_LINES } from './lineBreaks';
import { SANS, SYSTEM_BOLD, type Typeface, widthInEms } from './typefaces';

/** `height` is the room that the row takes, and `baseline` is measured from its top. */
type Row = { text: string; size: number; typeface: Typeface; height: number; baseline: number };
export type SetName = { rows: readonly Row[]; isWhole: boolean };
export type NameStyle = { typeface: Typeface; stacked?: boolean };
type SizeRange = { min: number; max: number };

/** The poster's 200, less two margins. */
export const MEASURE = 172;
/** 10.5 px on a 110 px cover. */
const MIN_HEADLINE_SIZE = 19;
/** A long word may go this small, since it is never broken. */
const MIN_LONG_WORD_SIZE = 12;
const SUBTITLE_SIZES: SizeRange = { min: 15, max: 18 };
/** Room for three, two and one lines: a subtitle gives way before its headline does. */
const SUBTITLE_ROOMS = [50, 36, 18];
/** Keeps the headline's descenders off the subtitle. */
const SUBTITLE_GAP = 3;
const MAX_WORDS = 14;
const MAX_STACKED_WORDS = 7;
const CAP_HEIGHT = 0.72;
const STACK_GAP = 7;

const LATIN = /^[\u0020-\u024f\u1e00-\u1eff\u2010-\u2027]*$/;
const MINOR_WORDS = /^((the|a|an|of|and|in|on|for|to|at|&)( |$))+$/i;
const OMITTED: SetName = { rows: [], isWhole: false };

export function heightOf({ rows }: SetName): number {
  return sumBy(rows, (row) => row.height);
}

function shorten(words: readonly string[], count: number): string[] {
  return words
    .slice(0, count)
    .map((word, index) =>
      index === count - 1 && count < words.length ? word.replace(/[ ,.:;/-]*$/, '…') : word,
    );
}

/** One size for all lines, as large as fits. Drops whole words sooner than go too small. */
function setEvenly(text: string, typeface: Typeface, room: number, sizes: SizeRange): SetName {
  const words = breakIntoWords(text);
  const leadingWords = words.slice(0, MAX_WORDS);
  const longestWord = Math.max(...leadingWords.map((word) => widthInEms(word.trim(), typeface)));
  const maxEms = clamp(longestWord, MEASURE / sizes.min, MEASURE / MIN_LONG_WORD_SIZE);
  const maxLines = Math.min(MAX_LINES, Math.floor(room / ((MEASURE / maxEms) * typeface.leading)));

  for (
    let count = countWordsThatFit(leadingWords, typeface, maxEms, maxLines);
    count > 0;
    count -= 1
  ) {
    const options = arrangements(shorten(words, count), typeface, maxEms, maxLines).map((lines) => {
      const widths = lines.map((line) => line.ems);
      const widest = Math.max(...widths);
      const size = Math.min(sizes.max, MEASURE / widest, room / (lines.length * typeface.leading));
      const raggedness = widest - Math.min(...widths);
      return { lines, size, score: size - lines.length * 1.5 - raggedness * 0.3 };
    });
    const best = maxBy(options, (option) => option.score);
    if (!best) continue;
    const { lines, size } = best;
    const height = size * typeface.leading;
    const baseline = height / 2 + size * 0.32;
    return {
      rows: lines.map((line) => ({ text: line.text, size, typeface, height, baseline })),
      isWhole: count === words.length,
    };
  }
  return OMITTED;
}

/** Capitals, each line sized to fill the measure like a playbill, where the name allows it. */
function setStacked(text: string, room: number): SetName | undefined {
  const words = breakIntoWords(text.toUpperCase());
  if (words.length > MAX_STACKED_WORDS) return undefined;
  const options = arrangements(words, SANS, MEASURE / MIN_HEADLINE_SIZE, MAX_LINES).map((lines) => {
    const filled = lines.map((line) => {
      const isMinor = lines.length > 1 && MINOR_WORDS.test(line.text);
      return { text: line.text, isMinor, size: Math.min(isMinor ? 22 : 100, MEASURE / line.ems) };
    });
    const scale = Math.min(
      1,
      (room - lines.length * STACK_GAP) / (sumBy(filled, (line) => line.size) * CAP_HEIGHT),
    );
    const rows = filled.map((line): Row => {
      const size = line.size * scale;
      const height = size * CAP_HEIGHT + STACK_GAP;
      return { text: line.text, size, typeface: SANS, height, baseline: height / 2 + size * 0.35 };
    });
    const smallestMajor = Math.min(...filled.map((line) => (line.isMinor ? 100 : line.size)));
    return { rows, score: smallestMajor * scale ** 3 - lines.length };
  });
  const legible = options.filter(({ rows }) => rows.every((row) => row.size >= MIN_HEADLINE_SIZE));
  const best = maxBy(legible, (option) => option.score);
  return best && { rows: best.rows, isWhole: true };
}

/** "Dune: Part Two" becomes a headline and a smaller subtitle. */
function splitName(name: string): { headline: string; subtitle?: string } {
  const match = name.match(/^(.{3,}?),? (or:? .{20,})$/) ?? name.match(/^(.{3,}?): (.+ .+)$/);
  return { headline: match?.[1] ?? name, subtitle: match?.[2] };
}

function setSubtitle(text: string, typeface: Typeface, room: number): SetName {
  const { rows, isWhole } = setEvenly(text, typeface, room, SUBTITLE_SIZES);
  const lower = (row: Row): Row => ({
    ...row,
    height: row.height + SUBTITLE_GAP,
    baseline: row.baseline + SUBTITLE_GAP,
  });
  return { rows: rows.map((row, index) => (index === 0 ? lower(row) : row)), isWhole };
}

function setHeadline(text: string, { typeface, stacked }: NameStyle, room: number): SetName {
  const sizes = { min: MIN_HEADLINE_SIZE, max: text.length < 5 ? 72 : 54 };
  return (stacked ? setStacked(text, room) : undefined) ?? setEvenly(text, typeface, room, sizes);
}

/** Sets a name within the measure and `room` units of height. */
export function typesetName(rawName: string, latinStyle: NameStyle, room: number): SetName {
  const name = rawName.normalize().replace(/\s+/g, ' ').trim();
  if (!name) return OMITTED;
  const { headline, subtitle } = splitName(name);
  const isLatin = LATIN.test(name);
  const style = isLatin ? latinStyle : { typeface: SYSTEM_BOLD };
  if (!subtitle) return setHeadline(headline, style, room);

  for (const subtitleRoom of SUBTITLE_ROOMS) {
    const tail = setSubtitle(subtitle, isLatin ? SANS : SYSTEM_BOLD, subtitleRoom);
    const head = setHeadline(headline, style, room - heightOf(tail));
    if (head.isWhole) return { rows: [...head.rows, ...tail.rows], isWhole: tail.isWhole };
  }
  return { ...setHeadline(headline, style, room), isWhole: false };
}
