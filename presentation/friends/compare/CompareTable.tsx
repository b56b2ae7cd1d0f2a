import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import type { Comparison, Side } from '@/domain/policies/friends/compareWatchlists';
import { RecyclingList } from '../../components/RecyclingList';
import { useScrollPadding } from '../../components/Screen';
import { Row } from '../../components/Stacks';
import { Text } from '../../components/Text';
import { HEIGHT, RADIUS, SPACE } from '../../constants/metrics';
import { useColumn, useLayout } from '../../hooks/useLayout';
import { themedStyles } from '../../theme/theme';
import { OfflineBanner } from '../FriendsOffline';
import { useCardLookup } from '../useCardLookup';
import { CompareCell } from './CompareCell';

export const COMPARE_WIDTH = 1040;
const ROWS_A_PAGE = 60;
/** At a font scale of 1: the widest heading with its gap, and one digit of a count. */
const HEADING_WIDTH = 70;
const DIGIT_WIDTH = 12;

const COLUMNS: { side: Side; heading: string; whenEmpty: string }[] = [
  { side: 'both', heading: 'Both', whenEmpty: 'Nothing in common yet' },
  { side: 'onlyMe', heading: 'Only me', whenEmpty: 'Nothing that only you saved' },
  { side: 'onlyThem', heading: 'Only them', whenEmpty: 'Nothing that only they saved' },
];

const useStyles = themedStyles((colours) => ({
  table: { flex: 1 },
  lit: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderTopLeftRadius: RADIUS.tile,
    borderTopRightRadius: RADIUS.tile,
    backgroundColor: colours.accentSoft,
  },
  row: { flexDirection: 'row' },
  heading: { paddingTop: SPACE.md, paddingBottom: 10 },
  stackedHeading: { flexDirection: 'column', alignItems: 'flex-start' },
  banner: { paddingBottom: SPACE.md },
}));

export function CompareTable({ comparison }: { comparison: Comparison }): ReactNode {
  const styles = useStyles();
  const inset = useLayout().isNarrow ? SPACE.sm : SPACE.md;
  const { margin, width } = useColumn(COMPARE_WIDTH);
  const { paddingBottom } = useScrollPadding();
  const edges = { paddingHorizontal: margin - inset };
  const cell = { width: (width + 2 * inset) / COLUMNS.length, paddingHorizontal: inset };

  const [rowCount, setRowCount] = useState(ROWS_A_PAGE);
  const longest = Math.max(1, ...COLUMNS.map(({ side }) => comparison[side].length));
  const rows = Array.from({ length: Math.min(longest, rowCount) }, (_, index) => index);
  const contentWidth = Math.floor(cell.width - 2 * inset);
  const { fontScale } = useWindowDimensions();
  const headingWidth = (HEADING_WIDTH + DIGIT_WIDTH * String(longest).length) * fontScale;
  const headingStyle = [styles.heading, cell, headingWidth > contentWidth && styles.stackedHeading];
  const { cardOf, failed } = useCardLookup(
    COLUMNS.flatMap(({ side }) => comparison[side].slice(0, rowCount)),
  );

  function renderCell({ side, whenEmpty }: (typeof COLUMNS)[number], row: number): ReactNode {
    const imdbId = comparison[side][row];
    return (
      <View key={side} role="cell" style={cell}>
        {imdbId ? (
          <CompareCell
            card={cardOf(imdbId)}
            width={contentWidth}
            offersSave={side === 'onlyThem'}
          />
        ) : (
          row === 0 && (
            <Text variant="caption" tone="muted">
              {whenEmpty}
            </Text>
          )
        )}
      </View>
    );
  }

  return (
    <View role="table" aria-label="Watchlists compared" style={styles.table}>
      <View style={[styles.lit, { left: edges.paddingHorizontal, width: cell.width }]} />
      <View role="row" style={[styles.row, edges]}>
        {COLUMNS.map(({ side, heading }) => (
          <Row key={side} role="columnheader" spread style={headingStyle}>
            <Text variant="chip" tone={side === 'both' ? 'accentText' : 'text'}>
              {heading}
            </Text>
            <Text variant="heading" tone={side === 'both' ? 'accentText' : 'faint'}>
              {comparison[side].length.toLocaleString('en')}
            </Text>
          </Row>
        ))}
      </View>
      <RecyclingList
        data={rows}
        renderItem={({ item: row }) => (
          <View role="row" style={[styles.row, edges]}>
            {COLUMNS.map((column) => renderCell(column, row))}
          </View>
        )}
        onEndReached={() => setRowCount(rows.length + ROWS_A_PAGE)}
        onEndReachedThreshold={3}
        maintainVisibleContentPosition={{ disabled: true }}
        // Clear of the button that floats over the foot.
        contentContainerStyle={{ paddingBottom: paddingBottom + HEIGHT.button }}
        ListHeaderComponent={
          failed ? (
            <View style={[edges, styles.banner]}>
              <OfflineBanner />
            </View>
          ) : null
        }
      />
    </View>
  );
}
