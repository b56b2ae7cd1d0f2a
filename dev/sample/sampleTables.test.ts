import { describe, expect, it } from 'vitest';
import { GENRES } from '@/domain/entities/genre';
import { SEED_TITLE_IDS } from '@/domain/policies/seedTitles';
import {
  PINNED_LICENCES,
  SAMPLE_MARKETS,
  SAMPLE_ORIGINALS,
  SAMPLE_SERVICES,
  SAMPLE_TITLES,
} from './sampleTables';

const titles = new Map(SAMPLE_TITLES.map((title) => [title.imdbId, title]));

describe('sample tables', () => {
  it('hold at least 520 titles with unique, well-formed ids', () => {
    expect(titles.size).toBeGreaterThanOrEqual(520);
    expect(titles.size).toBe(SAMPLE_TITLES.length);
    expect([...titles.keys()].filter((id) => !/^tt\d{7,8}$/.test(id))).toEqual([]);
  });

  it('give every title genres from the vocabulary, a plot and a director', () => {
    for (const { name, genres, plot, directors } of SAMPLE_TITLES) {
      expect(genres, name).not.toEqual([]);
      expect(GENRES, name).toEqual(expect.arrayContaining(genres));
      expect(plot, name).not.toBe('');
      expect(directors, name).not.toEqual([]);
    }
  });

  it('count episodes for every season or for none', () => {
    for (const { name, totalSeasons, episodeCounts } of SAMPLE_TITLES) {
      expect([0, totalSeasons], name).toContain(episodeCounts.length);
    }
  });

  it('refer only to sample titles and services', () => {
    const serviceIds = SAMPLE_SERVICES.map((service) => service.id);
    for (const { imdbId, serviceId } of [...SAMPLE_ORIGINALS, ...PINNED_LICENCES]) {
      expect(titles.has(imdbId), imdbId).toBe(true);
      expect(serviceIds).toContain(serviceId);
    }
    for (const market of SAMPLE_MARKETS) {
      expect(serviceIds).toEqual(expect.arrayContaining(market.services));
    }
  });
});

describe('the bundled seed lists', () => {
  it.each(Object.entries(SEED_TITLE_IDS))('%s names sample titles, each once', (_chart, ids) => {
    expect(ids.filter((id) => !titles.has(id))).toEqual([]);
    expect(new Set(ids).size).toBe(ids.length);
  });

  it.each(['movie', 'series'])('share no %s among their top three', (type) => {
    const leaders = Object.values(SEED_TITLE_IDS).flatMap((ids) =>
      ids.filter((id) => titles.get(id)?.type === type).slice(0, 3),
    );
    expect(new Set(leaders).size).toBe(9);
  });

  it('keep Top Rated at 7.0 or more', () => {
    const ratings = SEED_TITLE_IDS.topRated.map((id) => titles.get(id)?.rating ?? 0);
    expect(Math.min(...ratings)).toBeGreaterThanOrEqual(7);
  });
});
