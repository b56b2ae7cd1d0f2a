import { accountEndpoint } from './account/accountEndpoint';
import { catalogueEndpoint } from './catalogue/catalogueEndpoint';
import { purgeAccounts } from './deletion/purgeAccounts';
import { friendsEndpoint } from './friends/friendsEndpoint';
import { reportsEndpoint } from './friends/reports';
import { shelfTrigger } from './friends/shelves';
import { importEndpoint } from './import/importEndpoint';
import type { ReceiptChecker } from './purchases/redeemReceipt';
import { reviewPremium } from './purchases/reviewPremium';
import { leaveReminders } from './reminders/leaveReminders';
import { remindersEndpoint } from './reminders/remindersEndpoint';
import { schedule } from './shared/schedule';
import { connectServer } from './shared/server';
import { signUpEndpoint } from './signUp/signUpEndpoint';
import { titlesEndpoint } from './titles/titlesEndpoint';
import { updateTrends } from './trends/updateTrends';

/** Every Cloud Function, under the name that it is deployed with. Without a checker, every receipt is refused. */
export function createFunctions(checkReceipt?: ReceiptChecker): Record<string, unknown> {
  const server = connectServer();
  return {
    signUp: signUpEndpoint(server),
    account: accountEndpoint(server, checkReceipt),
    titles: titlesEndpoint(server),
    catalogue: catalogueEndpoint(server),
    friends: friendsEndpoint(server),
    reminders: remindersEndpoint(server),
    importCatalogue: importEndpoint(server),
    reports: reportsEndpoint(server),
    shareShelf: shelfTrigger(server),
    leaveReminders: schedule('every 30 minutes', () => leaveReminders(server)),
    reviewPremium: schedule('every 60 minutes', () => reviewPremium(server, checkReceipt)),
    purgeAccounts: schedule('every 60 minutes', () => purgeAccounts(server)),
    updateTrends: schedule('every 15 minutes', () => updateTrends(server)),
  };
}
