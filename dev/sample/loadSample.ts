import type { Firestore } from 'firebase-admin/firestore';
import { accountCalls } from '@/domain/calls/accountCalls';
import { connectOperator } from '@/operator/connectOperator';
import { sendImport } from '@/operator/sendImport';
import { operatorTarget } from '@/operator/target';
import { PROJECT_ID } from '../emulators';
import { emulatedServer } from '../seedRecords';
import { devReceipt } from '../standIns/devReceipt';
import { createSampleAccounts } from './sampleAccounts';
import { loadSampleCatalogue } from './sampleCatalogue';
import { giveSampleFriends } from './sampleFriends';
import { seedSampleLists } from './sampleLists';
import { giveSampleSubscriptions } from './sampleSubscriptions';

async function importCatalogue(): Promise<void> {
  const operator = await connectOperator(operatorTarget(PROJECT_ID));
  await loadSampleCatalogue(emulatedServer(), (...request) => sendImport(operator, ...request));
}

async function seedAccounts(): Promise<void> {
  const accounts = await createSampleAccounts();
  await accounts.premium.backend.call(accountCalls.redeemReceipt, {
    receipt: devReceipt('sample', 365),
  });
  await giveSampleSubscriptions(accounts);
  await seedSampleLists(accounts);
  await giveSampleFriends(accounts);
}

async function clearDatabase(db: Firestore): Promise<void> {
  for (const collection of await db.listCollections()) await db.recursiveDelete(collection);
}

/** Loads the sample through the real import, once. Later starts only refresh its offers' dates. */
export async function loadSample(): Promise<void> {
  const { db } = emulatedServer();
  const marker = await db.doc('sample/loaded').get();
  const wasInterrupted = marker.get('inProgress') === true;
  if (marker.exists && !wasInterrupted) return importCatalogue();

  // Seeding is not idempotent, and after an interrupted first start only sample data exists.
  if (wasInterrupted) await clearDatabase(db);
  await marker.ref.set({ inProgress: true });
  await importCatalogue();
  await seedAccounts();
  await marker.ref.set({ inProgress: false });
}
