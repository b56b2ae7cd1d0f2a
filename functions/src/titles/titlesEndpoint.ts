import { pick } from 'es-toolkit';
import { Refusal } from '@/domain/calls/Refusal';
import { titleCalls } from '@/domain/calls/titleCalls';
import { toCard, type Title } from '@/domain/entities/title';
import { anyAccount } from '../shared/access';
import { serve, type Endpoint, type Handlers } from '../shared/serve';
import type { Server } from '../shared/server';
import { PartCache } from '../snapshot/PartCache';
import { readPointer } from '../snapshot/pointer';

export function titleHandlers({ db }: Server): Handlers<typeof titleCalls> {
  const parts = new PartCache(db);
  return {
    async directory({ country }) {
      const pointer = await readPointer(db);
      const [services = [], coverage = {}] = await Promise.all([
        parts.read('services', pointer.services),
        parts.read('coverage', pointer.coverage),
      ]);
      const version = [pointer.titles?.hash, country, pointer.offers?.[country]?.hash].join('/');
      return { version, services, coverage: pick(coverage, [country]) };
    },

    async resolve({ imdbId }) {
      const [title, availability] = await db.getAll(
        db.doc(`titles/${imdbId}`),
        db.doc(`availability/${imdbId}`),
      );
      if (!title?.exists) throw new Refusal('unknown-title', 'This title is not in the catalogue.');
      return { title: title.data() as Title, offers: availability?.get('countries') ?? {} };
    },

    async chartFront({ chart, type, country }) {
      const pointer = await readPointer(db);
      const [pages = {}, offers = {}] = await Promise.all([
        parts.read('chartPages', pointer.chartPages),
        parts.read(`chartOffers/${country}`, pointer.chartOffers?.[country]),
      ]);
      const { titles = [], total = 0, charted = 0 } = pages[`${chart}-${type}`] ?? {};
      const cards = titles.map((title) => toCard(title, country, offers[title.imdbId]));
      return { cards, total, charted };
    },
  };
}

export function titlesEndpoint(server: Server): Endpoint {
  // Onboarding lists the services before a profile exists.
  return serve(server, {
    calls: titleCalls,
    access: anyAccount,
    handlers: titleHandlers(server),
    // An instance caches the chart offers of every country that it serves.
    options: { memory: '512MiB' },
  });
}
