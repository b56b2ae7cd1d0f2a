import fc from 'fast-check';
import { MINUTE_MS, YEAR_MS } from './SimulatedDevice';

/** Three devices, the last of which has the app open in two tabs. */
const APP_COUNT = 4;

const app = fc.nat(APP_COUNT - 1);
const clockError = fc.constantFrom(0, 0, YEAR_MS, -YEAR_MS, 3 * MINUTE_MS, -90 * MINUTE_MS);

const edit = fc.record({
  kind: fc.constant('edit' as const),
  app,
  table: fc.constantFrom(
    'entries' as const,
    'entries' as const,
    'lists' as const,
    'listItems' as const,
  ),
  list: fc.nat(4),
  titles: fc.uniqueArray(fc.nat(5), { minLength: 1, maxLength: 3 }),
  isRemoval: fc.constantFrom(false, false, false, true),
  /** The app is killed when this many keys have been written. */
  killedAfter: fc.oneof(
    { weight: 9, arbitrary: fc.constant(undefined) },
    { weight: 1, arbitrary: fc.nat(3) },
  ),
});

const mishap = fc.oneof(
  {
    weight: 9,
    arbitrary: fc.record({
      app,
      kind: fc.constantFrom(
        ...(['disconnect', 'disconnect', 'reconnect', 'reconnect', 'reconnect'] as const),
        ...(['restart', 'restart', 'expireLogin', 'damageCache'] as const),
      ),
    }),
  },
  { weight: 1, arbitrary: fc.record({ kind: fc.constant('setClock' as const), app, clockError }) },
);

export const histories = fc.record({
  devices: fc.array(fc.record({ clockError, latencyMs: fc.constantFrom(5, 40, 400) }), {
    minLength: APP_COUNT - 1,
    maxLength: APP_COUNT - 1,
  }),
  steps: fc.array(
    fc.record({
      event: fc.oneof(edit, mishap),
      thenMs: fc.constantFrom(10, 10, 50, 500, 7000, 10 * MINUTE_MS),
    }),
    { maxLength: 60, size: 'max' },
  ),
});

type Generated<Source> = Source extends fc.Arbitrary<infer Value> ? Value : never;
export type History = Generated<typeof histories>;
export type EditEvent = Generated<typeof edit>;
export type Mishap = Generated<typeof mishap>;
