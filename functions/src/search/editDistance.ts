type Comparator = (queryRest: string, targetRest: string) => boolean;

const isEqual: Comparator = (queryRest, targetRest) => queryRest === targetRest;
const isPrefix: Comparator = (queryRest, targetRest) => targetRest.startsWith(queryRest);

/** Tries a substitution, an insertion, a deletion and a transposition at the first mismatch. */
function matchesAfterOneEdit(query: string, target: string, matches: Comparator): boolean {
  let index = 0;
  while (index < query.length && query[index] === target[index]) index++;
  const isTransposed = query[index] === target[index + 1] && query[index + 1] === target[index];
  return (
    matches(query.slice(index + 1), target.slice(index + 1)) ||
    matches(query.slice(index + 1), target.slice(index)) ||
    matches(query.slice(index), target.slice(index + 1)) ||
    (isTransposed && matches(query.slice(index + 2), target.slice(index + 2)))
  );
}

/** Whether the Damerau-Levenshtein distance between `query` and `target` is at most 1. */
export function isFuzzyEqual(query: string, target: string): boolean {
  return Math.abs(query.length - target.length) <= 1 && matchesAfterOneEdit(query, target, isEqual);
}

/** Whether `query` is at most one edit away from a prefix of `target`. */
export function isFuzzyPrefix(query: string, target: string): boolean {
  return matchesAfterOneEdit(query, target, isPrefix);
}
