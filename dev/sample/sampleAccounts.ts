import { omit } from 'es-toolkit';
import { seedEntries } from '../seedRecords';
import { TEST_LOGINS } from '../standIns/testLogins';
import { signUp, type ViewerClient } from '../testClient';
import { createSampleLibrary } from './sampleLibrary';
import { SAMPLE_PROFILES, type SampleAccountKey } from './sampleProfiles';

export type SampleAccounts = Record<SampleAccountKey, ViewerClient>;

async function createSampleAccount(key: SampleAccountKey): Promise<ViewerClient> {
  const profile = SAMPLE_PROFILES[key];
  const viewer = await signUp({
    login: TEST_LOGINS[key],
    ...omit(profile, ['libraryShare', 'unusedServiceIds']),
  });
  await seedEntries(viewer.uid, createSampleLibrary(profile, Date.now()));
  return viewer;
}

export async function createSampleAccounts(): Promise<SampleAccounts> {
  return {
    casual: await createSampleAccount('casual'),
    fan: await createSampleAccount('fan'),
    premium: await createSampleAccount('premium'),
  };
}
