import { foldName } from './foldName';

/**
 * Matches `foldedQuery` in a folded name, ignoring spaces in both. The match must start a word, but
 * only among Latin letters: Chinese, Japanese and Thai put no spaces between words.
 */
export function createWordPrefixPattern(foldedQuery: string): RegExp {
  const characters = [...foldedQuery.replaceAll(' ', '')];
  return new RegExp(`(?<![a-z0-9])${characters.join(' *')}`);
}

interface NameSegment {
  text: string;
  isMatch: boolean;
}

/** Folds `character` between two letters, so that one that folds to a space is not trimmed. */
function foldCharacter(character: string): string {
  return foldName(`x${character}x`).slice(1, -1);
}

/** The whole phrase if `foldedName` contains it, else each of its words that it contains. */
function findMatches(foldedName: string, foldedQuery: string): RegExpExecArray[] {
  const phraseMatch = createWordPrefixPattern(foldedQuery).exec(foldedName);
  if (phraseMatch) return [phraseMatch];
  return foldedQuery
    .split(' ')
    .map((word) => createWordPrefixPattern(word).exec(foldedName))
    .filter((match) => match !== null);
}

/** Splits `name` into the segments that match `query` and those that do not, for highlighting. */
export function splitNameByQuery(name: string, query: string): NameSegment[] {
  const characters = [...name].map((text) => ({ text, folded: foldCharacter(text) }));
  const matches = findMatches(characters.map(({ folded }) => folded).join(''), foldName(query));

  const segments: NameSegment[] = [];
  let offset = 0;
  for (const { text, folded } of characters) {
    const isMatch = matches.some(
      (match) => offset >= match.index && offset < match.index + match[0].length,
    );
    const previous = segments.at(-1);
    if (previous?.isMatch === isMatch) previous.text += text;
    else segments.push({ text, isMatch });
    offset += folded.length;
  }
  return segments;
}
