import { foldName } from './foldName';

/**
 * Finds folded letters in a folded name, however either is spaced. They must start a word, but
 * only among Latin letters: Chinese, Japanese and Thai put no spaces between words.
 */
export function runPattern(folded: string): RegExp {
  const letters = [...folded.replaceAll(' ', '')];
  return new RegExp(`(?<![a-z0-9])${letters.join(' *')}`);
}

export interface NamePiece {
  text: string;
  typed: boolean;
}

/** Between two letters, so that what folds to a space is not trimmed away. */
function foldCharacter(character: string): string {
  return foldName(`x${character}x`).slice(1, -1);
}

/** Cuts a name into the pieces that a query spells out and those that it does not. */
export function typedPieces(name: string, query: string): NamePiece[] {
  const characters = [...name];
  const folded = characters.map(foldCharacter).join('');
  const find = (run: string): RegExpExecArray[] => {
    const found = runPattern(run).exec(folded);
    return found ? [found] : [];
  };
  const whole = find(foldName(query));
  const runs = whole.length > 0 ? whole : foldName(query).split(' ').flatMap(find);

  const pieces: NamePiece[] = [];
  let at = 0;
  for (const character of characters) {
    const typed = runs.some((run) => at >= run.index && at < run.index + run[0].length);
    const last = pieces.at(-1);
    if (last?.typed === typed) last.text += character;
    else pieces.push({ text: character, typed });
    at += foldCharacter(character).length;
  }
  return pieces;
}
