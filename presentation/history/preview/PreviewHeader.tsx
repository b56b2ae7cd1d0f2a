import { uniq } from 'es-toolkit/array';
import tickIcon from 'ionicons/dist/svg/checkmark-circle.svg';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { hasChanges } from '@/domain/history/planImport';
import type { ImportSummary } from '@/domain/history/summarizeImport';
import { dotted } from '@/domain/policies/wording';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stacks';
import { Text } from '../../components/Text';
import { SPACE } from '../../constants/metrics';
import { FilmReel } from '../../drawings/FilmReel';
import { useColumn } from '../../hooks/useLayout';
import { CoverFan } from '../../lists/CoverFan';
import { Introduction } from '../Introduction';
import { CONTENT_WIDTH } from '../StepLayout';
import type { ImportDraft } from '../useImportDraft';

/** Under this content width, full-size covers would leave no room for a five-digit count. */
const MIN_WIDTH_FOR_LARGE_COVERS = 350;

const styles = StyleSheet.create({
  statistic: { flexGrow: 1 },
  card: { gap: SPACE.md },
  shrinking: { flexShrink: 1 },
});

function Statistics({ summary }: { summary: ImportSummary }): ReactNode {
  const { countsByStatus, ratedCount, includedCount } = summary;
  const { watched = 0, watching, watchlist = 0 } = countsByStatus;
  const statistics = [
    { label: 'Watched', count: watched },
    ...(watching ? [{ label: 'Watching', count: watching }] : []),
    { label: 'Watchlist', count: watchlist },
    { label: 'Rated', count: ratedCount },
  ];
  return (
    <Card style={styles.card}>
      <Row wrap gap="md">
        {statistics.map(({ label, count }) => (
          <Column key={label} accessible style={styles.statistic}>
            <Text variant="title">{count.toLocaleString('en')}</Text>
            <Text variant="caption" tone="muted">
              {label}
            </Text>
          </Column>
        ))}
      </Row>
      {includedCount > 0 && (
        <Row gap="xs">
          <Icon glyph={tickIcon} size={16} tone="owned" />
          <Text variant="captionBold" tone="owned" style={styles.shrinking}>
            {includedCount.toLocaleString('en')} to watch tonight on your services
          </Text>
        </Row>
      )}
    </Card>
  );
}

function describeUnchangedLibrary({ plan, rows }: ImportDraft): [headline: string, detail: string] {
  if (hasChanges(plan))
    return ['Ready to import', 'Your library stays as it is. The rest is below.'];
  if (rows.toChoose.length > 0) {
    return ['Your call', 'All that’s left to import is waiting for you under To choose.'];
  }
  if (rows.matched.length > 0) {
    return ['Nothing new', 'Your library already has everything that we found.'];
  }
  return ['Nothing to import', 'None of these rows is a title in the catalogue.'];
}

export function PreviewHeader({ draft }: { draft: ImportDraft }): ReactNode {
  const { width } = useColumn(CONTENT_WIDTH);
  const { files, summary } = draft;
  const { titleCount, featuredCards } = summary;
  if (titleCount === 0) {
    const [headline, detail] = describeUnchangedLibrary(draft);
    return <Introduction artwork={<FilmReel width={168} />} headline={headline} detail={detail} />;
  }
  return (
    <Column gap="lg">
      <Row gap="sm">
        <Column fill role="status">
          <Text variant="overline" tone="accentText" level={2}>
            From {dotted(...uniq(files.map((file) => file.source)))}
          </Text>
          <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
            {titleCount.toLocaleString('en')}
          </Text>
          <Text tone="muted">{titleCount === 1 ? 'title' : 'titles'} ready to import</Text>
        </Column>
        <CoverFan cards={featuredCards} coverWidth={width < MIN_WIDTH_FOR_LARGE_COVERS ? 56 : 84} />
      </Row>
      <Statistics summary={summary} />
    </Column>
  );
}
