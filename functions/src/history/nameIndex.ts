import { uniq } from 'es-toolkit';
import { derived } from '../catalogue/derived';
import { getNameVariants } from '../search/nameVariants';
import type { CatalogueTitle } from '../snapshot/pointer';

type TitlesByKey = Map<string, CatalogueTitle[]>;

const SUBTITLE_SEPARATOR = /: | [-–—] /;

export function listNames({ name, originalName }: CatalogueTitle): string[] {
  return originalName ? [name, originalName] : [name];
}

/** Keys ignore a leading article and how numbers are spelled. */
function getNameKeys(name: string): string[] {
  return getNameVariants(name).map((spelling) => spelling.withoutArticle);
}

/** The keys of "Dune" for "Dune: Part One". A name without a subtitle has none. */
function getPrefixKeys(name: string): string[] {
  const separatorIndex = name.search(SUBTITLE_SEPARATOR);
  return separatorIndex > 0 ? getNameKeys(name.slice(0, separatorIndex)) : [];
}

function addTitle(index: TitlesByKey, keys: string[], title: CatalogueTitle): void {
  for (const key of keys) {
    const titles = index.get(key);
    if (titles) titles.push(title);
    else index.set(key, [title]);
  }
}

const getNameIndex = derived((titles: readonly CatalogueTitle[]) => {
  const byName: TitlesByKey = new Map();
  const byPrefix: TitlesByKey = new Map();
  for (const title of titles) {
    for (const name of listNames(title)) {
      addTitle(byName, getNameKeys(name), title);
      addTitle(byPrefix, getPrefixKeys(name), title);
    }
  }
  return { byName, byPrefix };
});

/** Titles whose name equals `name`, or differs by an article, a numeral or a subtitle. */
export function findSimilarNames(
  titles: readonly CatalogueTitle[],
  name: string,
): CatalogueTitle[] {
  const { byName, byPrefix } = getNameIndex(titles);
  const nameKeys = getNameKeys(name);
  return uniq([
    ...[...nameKeys, ...getPrefixKeys(name)].flatMap((key) => byName.get(key) ?? []),
    ...nameKeys.flatMap((key) => byPrefix.get(key) ?? []),
  ]);
}
