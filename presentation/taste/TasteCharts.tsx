import { maxBy } from 'es-toolkit/array';
import { router } from 'expo-router';
import star from 'ionicons/dist/svg/star.svg';
import { Children, type ReactNode } from 'react';
import type { SavedTitle } from '@/domain/entities/savedTitle';
import { filterToParams } from '@/domain/policies/filterParams';
import { erasOf, type Taste } from '@/domain/policies/taste';
import { countOf } from '@/domain/policies/wording';
import { SectionHeading } from '../components/SectionHeading';
import { Column, Row } from '../components/Stacks';
import { HEIGHT, SPACE } from '../constants/metrics';
import { useColumn } from '../hooks/useLayout';
import { TitleRow } from '../titles/TitleRow';
import { ColumnChart } from './ColumnChart';
import { RankChart } from './RankChart';

const TWO_COLUMNS_FROM = 700;
const DISAGREEMENTS_SHOWN = 3;

function usePanelWidth(): number {
  const { width } = useColumn();
  return width < TWO_COLUMNS_FROM ? width : (width - SPACE.xxl) / 2;
}

interface PanelProps {
  title: string;
  aside?: string;
  children: ReactNode;
}

function Panel({ title, aside, children }: PanelProps): ReactNode {
  return (
    <Column role="group" aria-label={title} gap="sm">
      <SectionHeading title={title} aside={aside} />
      {children}
    </Column>
  );
}

/** Side by side where there is room. */
function Pair({ children }: { children: ReactNode[] }): ReactNode {
  const { width } = useColumn();
  const panels = Children.toArray(children);
  if (width < TWO_COLUMNS_FROM || panels.length < 2) return panels;
  return (
    <Row gap="xxl" style={{ alignItems: 'flex-start' }}>
      <Column fill>{panels[0]}</Column>
      <Column fill>{panels[1]}</Column>
    </Row>
  );
}

function Disagreements({ title, titles }: { title: string; titles: SavedTitle[] }): ReactNode {
  return (
    <Panel title={title}>
      <Column style={{ marginVertical: -SPACE.sm }}>
        {titles.slice(0, DISAGREEMENTS_SHOWN).map(({ entry, card }) => (
          <TitleRow
            key={card.imdbId}
            card={card}
            facts={`You: ${entry.userRating} of 5 · Crowd: ${card.rating?.toFixed(1)} of 10`}
          />
        ))}
      </Column>
    </Panel>
  );
}

export function TasteCharts({ taste, year }: { taste: Taste; year?: string }): ReactNode {
  const { averageStars, genres, decades, directors, likedMore, likedLess } = taste;
  const eras = erasOf(decades, Math.floor(usePanelWidth() / HEIGHT.control));
  const topDecade = maxBy(decades, ({ count }) => count);
  const opener = (params: Record<string, string | undefined>) => (): void =>
    router.push({ pathname: '/library', params: { tab: 'watched', watchedYear: year, ...params } });

  return (
    <Column gap="xl">
      <Pair>
        {averageStars !== undefined && (
          <Panel title="How you rate" aside={`Average ${averageStars.toFixed(1)}`}>
            <ColumnChart
              unit={star}
              bars={taste.stars.map(({ value, count }) => ({
                label: String(value),
                name: countOf(value, 'star'),
                count,
                open: opener({ myRating: String(value) }),
              }))}
            />
          </Panel>
        )}
        {genres.length > 0 && (
          <Panel title="Top genres">
            <RankChart
              labelWidth="27%"
              moreLabel="More genres"
              bars={genres.map(({ value, count }) => ({
                label: value,
                count,
                open: opener(filterToParams({ genres: [value] })),
              }))}
            />
          </Panel>
        )}
      </Pair>
      <Pair>
        {topDecade && (
          <Panel title="Decades" aside={`Mostly the ${topDecade.value}s`}>
            <ColumnChart
              bars={eras.map(({ yearFrom, yearTo, count }) => ({
                label: yearFrom ? `’${String(yearFrom).slice(2)}s` : 'Older',
                name: yearFrom ? `${yearFrom}s` : `Before ${yearTo + 1}`,
                count,
                open: opener(filterToParams({ yearFrom, yearTo })),
              }))}
            />
          </Panel>
        )}
        {directors.length > 0 && (
          <Panel title="Directors">
            <RankChart
              labelWidth="40%"
              moreLabel="More directors"
              bars={directors.map(({ value, count }) => ({
                label: value,
                count,
                open: opener({ director: value }),
              }))}
            />
          </Panel>
        )}
      </Pair>
      <Pair>
        {likedMore.length > 0 && (
          <Disagreements title="You liked more than most" titles={likedMore} />
        )}
        {likedLess.length > 0 && (
          <Disagreements title="You liked less than most" titles={likedLess} />
        )}
      </Pair>
    </Column>
  );
}
