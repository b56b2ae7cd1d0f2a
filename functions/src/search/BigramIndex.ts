const BUCKET_COUNT = 128 * 128;

/** Collision-free for ASCII. In other scripts a collision only adds candidates. */
function hashBigram(text: string, index: number): number {
  return (text.charCodeAt(index) * 128 + text.charCodeAt(index + 1)) % BUCKET_COUNT;
}

/** The distinct pairs of adjacent characters within `words`, as hashes. */
export function getBigrams(words: readonly string[]): Set<number> {
  const bigrams = new Set<number>();
  for (const word of words) {
    for (let index = 0; index < word.length - 1; index++) bigrams.add(hashBigram(word, index));
  }
  return bigrams;
}

/** An inverted index that narrows a search to the few texts worth comparing with the query. */
export class BigramIndex {
  private readonly postings: Int32Array[];
  private readonly textLengths: Int32Array;

  constructor(texts: readonly string[]) {
    const postings = Array.from({ length: BUCKET_COUNT }, (): number[] => []);
    texts.forEach((text, textIndex) => {
      for (let index = 0; index < text.length - 1; index++) {
        const posting = postings[hashBigram(text, index)] ?? [];
        if (posting.at(-1) !== textIndex) posting.push(textIndex);
      }
    });
    this.postings = postings.map((posting) => new Int32Array(posting));
    this.textLengths = new Int32Array(texts.map((text) => text.length));
  }

  /** The indices, ascending, of the texts up to `maxLength` with `minShared` or more of `bigrams`. */
  findCandidates(bigrams: Set<number>, minShared: number, maxLength = Infinity): number[] {
    const { postings, textLengths } = this;
    const sharedCounts = new Uint16Array(textLengths.length);
    for (const bigram of bigrams) {
      for (const textIndex of postings[bigram] ?? []) {
        sharedCounts[textIndex] = (sharedCounts[textIndex] ?? 0) + 1;
      }
    }
    const candidates: number[] = [];
    for (let textIndex = 0; textIndex < textLengths.length; textIndex++) {
      if ((sharedCounts[textIndex] ?? 0) < minShared) continue;
      if ((textLengths[textIndex] ?? 0) <= maxLength) candidates.push(textIndex);
    }
    return candidates;
  }
}
