import { seedEntries } from '../seedRecords';
import { TEST_LOGINS } from '../standIns/testLogins';
import { signUp, type SignUpOptions, type ViewerClient } from '../testClient';
import { sampleLibrary } from './sampleLibrary';

export type SampleAccounts = Record<keyof typeof TEST_LOGINS, ViewerClient>;

export async function sampleViewer(
  libraryShare: number,
  options: SignUpOptions,
): Promise<ViewerClient> {
  const viewer = await signUp(options);
  await seedEntries(viewer.uid, sampleLibrary(viewer.username, libraryShare, Date.now()));
  return viewer;
}

export async function createSampleAccounts(): Promise<SampleAccounts> {
  return {
    casual: await sampleViewer(0.12, {
      login: TEST_LOGINS.casual,
      username: 'sam_rivera',
      favouriteGenres: ['Comedy', 'Crime', 'Drama', 'Sci-Fi'],
      ownedServiceIds: ['netflix', 'prime-video', 'hulu'],
    }),
    fan: await sampleViewer(0.8, {
      login: TEST_LOGINS.fan,
      username: 'maya_o',
      favouriteGenres: ['Drama', 'Thriller', 'Film-Noir', 'Horror', 'Mystery'],
      ownedServiceIds: ['netflix', 'prime-video', 'hbo-max', 'mubi', 'criterion'],
    }),
    premium: await sampleViewer(0.3, {
      login: TEST_LOGINS.premium,
      username: 'theo35mm',
      favouriteGenres: ['Action', 'Adventure', 'Animation', 'Fantasy'],
      ownedServiceIds: ['disney-plus', 'apple-tv', 'hbo-max', 'crunchyroll'],
    }),
  };
}
