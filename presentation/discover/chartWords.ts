import type { Chart } from '@/domain/entities/chart';

export const CHART_WORDS: Record<Chart, { label: string; caption: string }> = {
  trending: { label: 'Trending', caption: 'Trending\nthis week' },
  popular: { label: 'Popular', caption: 'Popular\nthis month' },
  topRated: { label: 'Top Rated', caption: 'Top\nrated' },
};
