import { httpsCallable } from 'firebase/functions';
import { beforeAll, describe, expect, test } from 'vitest';
import { PROJECT_ID } from '@/dev/emulators';
import { signedOutClient, signUp } from '@/dev/testClient';
import { accountCalls } from '@/domain/calls/accountCalls';
import production from '@/functions/src/index';
import { connectOperator } from '@/operator/connectOperator';
import { operatorTarget } from '@/operator/target';

const CALLS = Object.values(import.meta.glob('../../domain/calls/*Calls.ts', { eager: true }))
  .flatMap((module) => Object.entries(module))
  .flatMap(([name, calls]) => (name.endsWith('Calls') ? Object.values(calls) : []));
const OPERATOR_ENDPOINTS = ['importCatalogue', 'reports'];

const callers = {};
beforeAll(async () => {
  const deleted = await signUp();
  await deleted.backend.call(accountCalls.requestDeletion, { confirmed: true });
  callers.deleted = deleted.functions;
  callers.signedOut = signedOutClient().functions;
  callers.viewer = (await signUp()).functions;
  callers.operator = await connectOperator(operatorTarget(PROJECT_ID));
});

test('the contracts tested here cover every deployed callable', () => {
  const deployed = Object.keys(production).filter(
    (name) => production[name].__endpoint.callableTrigger,
  );
  expect(new Set(CALLS.map((call) => call.endpoint))).toEqual(new Set(deployed));
});

describe.each(CALLS)('$endpoint $action', ({ endpoint, action }) => {
  const send = (caller, input = {}) => httpsCallable(callers[caller], endpoint)({ action, input });
  const forOperators = OPERATOR_ENDPOINTS.includes(endpoint);
  const lacksRole = { code: 'functions/permission-denied' };

  test('refuses a caller who is signed out or deleted, and malformed input', async () => {
    await expect(send('signedOut')).rejects.toMatchObject({ code: 'functions/unauthenticated' });
    await expect(send('deleted')).rejects.toMatchObject(
      forOperators ? lacksRole : { details: { reason: 'account-deleted' } },
    );
    await expect(send(forOperators ? 'operator' : 'viewer', 'nonsense')).rejects.toMatchObject({
      code: 'functions/invalid-argument',
    });
    if (forOperators) await expect(send('viewer')).rejects.toMatchObject(lacksRole);
  });
});
