import type { LibraryEntry } from '@/domain/entities/libraryEntry';
import { utcDay } from '@/domain/policies/calendar';
import { emulatedServer, seedEntries } from '../seedRecords';
import { seedList } from '../seedLists';
import type { ViewerClient } from '../testClient';
import type { SampleAccounts } from './sampleAccounts';
import { drawAddedAt } from './sampleLibrary';
import { SAMPLE_TITLES, type SampleTitle } from './sampleTables';

const FAVOURITES_LIST = 'My top ten';

/** The casual viewer has room for one more list, the fan has none, and Premium is past the limit. */
const LISTS: Record<keyof SampleAccounts, Record<string, string>> = {
  casual: {
    'Friday with the kids': 'Coco|The Wild Robot|The Incredibles|Matilda|Klaus|Moana',
    'Rainy Sundays':
      'Amélie|Arrival|The Grand Budapest Hotel|Paddington 2|Past Lives|The Princess Bride|About Time',
  },
  fan: {
    'October, lights off':
      'The Thing|Hereditary|Cure|Suspiria|The Witch|Let the Right One In|The Wicker Man|The Descent|The Babadook',
    'Noir, in order':
      'The Maltese Falcon|Double Indemnity|Laura|Out of the Past|The Third Man|Sunset Boulevard|Touch of Evil|Chinatown',
    [FAVOURITES_LIST]:
      'In the Mood for Love|Vertigo|Mulholland Drive|Tokyo Story|Stalker|Beau Travail|Yi Yi|Parasite|Alien|Close-Up',
  },
  premium: {
    'Series to start': 'Andor|Shōgun|Silo|Blue Eye Samurai|Slow Horses',
    'Best on a big screen':
      'Dune: Part Two|Mad Max: Fury Road|Lawrence of Arabia|Interstellar|RRR|Blade Runner 2049',
    'Anime for newcomers': 'Your Name.|Cowboy Bebop|Akira|Death Note|Perfect Blue',
    'Saturday matinees': 'Raiders of the Lost Ark|Back to the Future|Jurassic Park|Star Wars',
    'Ghibli weekend':
      "Spirited Away|My Neighbor Totoro|Princess Mononoke|Howl's Moving Castle|The Boy and the Heron",
  },
};

function findTitle(name: string): SampleTitle {
  const title = SAMPLE_TITLES.find((each) => each.name === name);
  if (!title) throw new Error(`The sample has no title named ${name}.`);
  return title;
}

function markAsFavourite(entry: LibraryEntry): LibraryEntry {
  const finishedAt = entry.addedAt;
  return { ...entry, status: 'watched', userRating: 5, finishedAt, watchedOn: utcDay(finishedAt) };
}

async function seedLists(
  { uid, username }: ViewerClient,
  lists: Record<string, string>,
): Promise<void> {
  const stored = await emulatedServer().db.collection(`users/${uid}/libraryEntries`).select().get();
  const trackedIds = new Set(stored.docs.map(({ id }) => id));
  for (const [listName, titleNames] of Object.entries(lists)) {
    const entries = titleNames
      .split('|')
      .map(findTitle)
      .map((title): LibraryEntry => ({
        imdbId: title.imdbId,
        status: 'watchlist',
        addedAt: drawAddedAt(username, title, Date.now()),
      }));
    const imdbIds = entries.map((entry) => entry.imdbId);
    await seedList(uid, listName, imdbIds);
    // As in the app, listing an untracked title puts it on the Watchlist.
    const untracked = entries.filter(({ imdbId }) => !trackedIds.has(imdbId));
    await seedEntries(uid, listName === FAVOURITES_LIST ? entries.map(markAsFavourite) : untracked);
  }
}

export async function seedSampleLists({ casual, fan, premium }: SampleAccounts): Promise<void> {
  await seedLists(casual, LISTS.casual);
  await seedLists(fan, LISTS.fan);
  await seedLists(premium, LISTS.premium);
}
