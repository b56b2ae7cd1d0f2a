import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { accountCalls } from '@/domain/calls/accountCalls';
import { utcDay } from '@/domain/policies/calendar';
import { connectOperator } from '@/operator/connectOperator';
import { sendImport } from '@/operator/sendImport';
import { operatorTarget } from '@/operator/target';
import { PROJECT_ID } from '../emulators';
import { emulatedServer } from '../seedRecords';
import { devReceipt } from '../standIns/devReceipt';
import { createSampleAccounts } from './sampleAccounts';
import { giveSampleFriends } from './sampleFriends';
import { seedSampleLists } from './sampleLists';
import { sampleAvailabilityCsv } from './sampleOffers';
import { giveSampleSubscriptions } from './sampleSubscriptions';
import { SAMPLE_TITLES } from './sampleTables';

async function furnishAccounts(): Promise<void> {
  const accounts = await createSampleAccounts();
  await accounts.premium.backend.call(accountCalls.redeemReceipt, {
    receipt: devReceipt('sample', 365),
  });
  await giveSampleSubscriptions(accounts);
  await seedSampleLists(accounts);
  await giveSampleFriends(accounts);
}

/** Loads the sample through the real import, once. Later starts only date its offers afresh. */
export async function loadSample(): Promise<void> {
  const { db } = emulatedServer();
  const marker = db.doc('sample/loaded');
  const loadedOn = (await marker.get()).get('day');
  const today = utcDay(Date.now());
  if (loadedOn === today) return;
  // Once another catalogue has been imported, the sample must not overwrite its offers.
  const titleCount = (await db.collection('titles').count().get()).data().count;
  if (titleCount > SAMPLE_TITLES.length) return;

  const operator = await connectOperator(operatorTarget(PROJECT_ID));
  for (const kind of loadedOn ? [] : (['services', 'titles'] as const)) {
    await sendImport(operator, kind, await readFile(join(__dirname, `${kind}.csv`)));
  }
  await sendImport(operator, 'availability', Buffer.from(sampleAvailabilityCsv(new Date())));
  if (!loadedOn) await furnishAccounts();
  await marker.set({ day: today });
}
