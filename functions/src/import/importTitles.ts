import { countBy, uniq } from 'es-toolkit';
import type { Title } from '@/domain/entities/title';
import { genresSpelled } from '@/domain/policies/genreSpelling';
import { writeAll } from '../shared/writeAll';
import { hashOf, readPart, writePart } from '../snapshot/parts';
import { readPointer } from '../snapshot/pointer';
import { publish } from '../snapshot/publish';
import type { Importer } from './importer';
import { readRows, titleRowSchema } from './rows';

export const importTitles: Importer = async ({ db, now }, text, onProgress) => {
  const rows = readRows(text, titleRowSchema);
  const pointer = await readPointer(db);
  const known = pointer.titles ? await readPart(db, pointer.titles) : [];
  const byId = new Map(known.map((title) => [title.imdbId, title]));
  const different: Title[] = [];

  for (const { plot, ...row } of rows) {
    const facts = { ...row, genres: uniq((row.genres ?? []).flatMap(genresSpelled)) };
    const digest = hashOf(JSON.stringify([facts, plot]));
    if (byId.get(row.imdbId)?.digest === digest) continue;
    byId.set(row.imdbId, { ...facts, digest });
    different.push({ ...facts, plot, fetchedAt: now() });
  }

  await writeAll(
    db,
    different,
    (batch, title) => batch.set(db.doc(`titles/${title.imdbId}`), title),
    {
      onProgress: (done) => onProgress({ stage: 'Writing titles', done, total: different.length }),
    },
  );
  const titles = [...byId.values()].sort((a, b) => (b.votes ?? 0) - (a.votes ?? 0));
  await publish(db, { titles: await writePart(db, titles, pointer.titles) });

  const unmapped = rows
    .flatMap((row) => row.genres ?? [])
    .filter((spelling) => genresSpelled(spelling).length === 0);
  const added = titles.length - known.length;
  return {
    rows: rows.length,
    added,
    changed: different.length - added,
    removed: 0,
    documentsWritten: different.length,
    unknownGenres: countBy(unmapped, (spelling) => spelling),
  };
};
