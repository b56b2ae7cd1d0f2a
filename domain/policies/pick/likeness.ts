import { sumBy } from 'es-toolkit/math';
import type { Genre } from '@/domain/entities/genre';

/** These say what kind of thing a title is, more than what it is about. */
const FORMS: Genre[] = ['Animation', 'Documentary', 'Reality', 'Short'];

/** About half of all titles are dramas, so that label tells little. */
function weightOf(genres: readonly Genre[]): number {
  return sumBy(genres, (genre) => (genre === 'Drama' ? 0.5 : 1));
}

/** From 0, with no genre in common, to 1, with the same genres. */
export function genreLikeness(a: readonly Genre[], b: readonly Genre[]): number {
  const shared = weightOf(a.filter((genre) => b.includes(genre)));
  if (shared === 0) return 0;
  const sameForm = FORMS.every((form) => a.includes(form) === b.includes(form));
  return (shared / (weightOf(a) + weightOf(b) - shared)) * (sameForm ? 1 : 0.5);
}

export function sharePerson(a: readonly string[] = [], b: readonly string[] = []): boolean {
  return a.some((name) => b.includes(name));
}
