import { emulatedServer, seedEntries } from '../seedRecords';
import { seedList } from '../seedLists';
import type { SampleAccounts } from './sampleAccounts';
import { SAMPLE_TITLES } from './sampleTables';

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
    'My top ten':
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

function idOf(name: string): string {
  const title = SAMPLE_TITLES.find((each) => each.name === name);
  if (!title) throw new Error(`The sample has no title named ${name}.`);
  return title.imdbId;
}

async function seedListsOf(uid: string, lists: Record<string, string>): Promise<void> {
  const entries = emulatedServer().db.collection(`users/${uid}/libraryEntries`);
  const tracked = new Set((await entries.select().get()).docs.map(({ id }) => id));
  for (const [name, titleNames] of Object.entries(lists)) {
    const imdbIds = titleNames.split('|').map(idOf);
    await seedList(uid, name, imdbIds);
    // As in the app, listing an untracked title puts it on the Watchlist.
    await seedEntries(
      uid,
      imdbIds
        .filter((imdbId) => !tracked.has(imdbId))
        .map((imdbId) => ({ imdbId, status: 'watchlist', addedAt: Date.now() })),
    );
  }
}

export async function seedSampleLists({ casual, fan, premium }: SampleAccounts): Promise<void> {
  await seedListsOf(casual.uid, LISTS.casual);
  await seedListsOf(fan.uid, LISTS.fan);
  await seedListsOf(premium.uid, LISTS.premium);
}
