import { catalogueEndpoint } from './catalogue/catalogueEndpoint';
import { importEndpoint } from './import/importEndpoint';
import { schedule } from './shared/schedule';
import { connectServer } from './shared/server';
import { signUpEndpoint } from './signUp/signUpEndpoint';
import { titlesEndpoint } from './titles/titlesEndpoint';
import { updateTrends } from './trends/updateTrends';

/** Every Cloud Function, under the name that it is deployed with. */
export function createFunctions(): Record<string, unknown> {
  const server = connectServer();
  return {
    signUp: signUpEndpoint(server),
    titles: titlesEndpoint(server),
    catalogue: catalogueEndpoint(server),
    importCatalogue: importEndpoint(server),
    updateTrends: schedule('every 15 minutes', () => updateTrends(server)),
  };
}
