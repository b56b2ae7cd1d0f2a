const SUBTITLE_OR_NUMBER = /(:| (Part|Vol|Chapter|Episode)\b| (\d|[IVX]{1,4})(:|$)).*/;
const FIRST_TWO_KEYWORDS = /^(((the|an?|of|and|to|in) )*\S+ ?){1,2}/i;

/** The prefix that the names in a franchise share: "The Godfather Part II" gives "The Godfather". */
export function getFranchiseKey(name: string): string {
  const [prefix = name] = name.replace(SUBTITLE_OR_NUMBER, '').match(FIRST_TWO_KEYWORDS) ?? [];
  return prefix.trim().replace(/s$/, '');
}

export function hasFranchiseKey(name: string, key: string): boolean {
  // The prefix check skips the regular expressions for nearly every name.
  return name.startsWith(key) && getFranchiseKey(name) === key;
}
