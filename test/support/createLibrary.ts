/** Each title is both its entry and its card. `addedAt` is its index. */
export function createLibrary(...titles) {
  const entries = titles.map((title, index) => ({
    imdbId: `tt000000${index}`,
    status: 'watched',
    addedAt: index,
    year: '',
    hasCard: true,
    ...(typeof title === 'string' ? { name: title } : title),
  }));
  const cards = new Map(entries.filter((each) => each.hasCard).map((each) => [each.imdbId, each]));
  return { entries, cards };
}
