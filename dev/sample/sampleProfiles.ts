import type { Preferences } from '@/domain/entities/profile';
import type { TEST_LOGINS } from '../standIns/testLogins';
import type { LibraryProfile } from './sampleLibrary';

export type SampleAccountKey = keyof typeof TEST_LOGINS;

export const SAMPLE_PROFILES: Record<
  SampleAccountKey,
  LibraryProfile & Pick<Preferences, 'favouriteGenres'>
> = {
  casual: {
    username: 'sam_rivera',
    libraryShare: 0.12,
    favouriteGenres: ['Comedy', 'Crime', 'Drama', 'Sci-Fi'],
    ownedServiceIds: ['netflix', 'prime-video', 'hulu', 'crunchyroll'],
    unusedServiceIds: ['crunchyroll'],
  },
  fan: {
    username: 'maya_o',
    libraryShare: 0.8,
    favouriteGenres: ['Drama', 'Thriller', 'Film-Noir', 'Horror', 'Mystery'],
    ownedServiceIds: ['netflix', 'prime-video', 'hbo-max', 'mubi', 'criterion'],
  },
  premium: {
    username: 'theo35mm',
    libraryShare: 0.3,
    favouriteGenres: ['Action', 'Adventure', 'Animation', 'Fantasy'],
    ownedServiceIds: ['disney-plus', 'apple-tv', 'hbo-max', 'crunchyroll'],
  },
};
