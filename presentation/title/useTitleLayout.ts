import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../constants/metrics';
import { useColumn, useLayout } from '../hooks/useLayout';

export const TITLE_WIDTH = 1120;
const TWO_COLUMNS_FROM = 700;

const ONE_COLUMN = { wide: false, artHeight: 170, coverWidth: 104, overlap: 68, gap: SPACE.lg };
const TWO_COLUMNS = { wide: true, artHeight: 250, coverWidth: 168, overlap: 132, gap: SPACE.xl };

type TitleLayout = typeof ONE_COLUMN & {
  screenWidth: number;
  margin: number;
  width: number;
  /** The status bar, under which the artwork runs. */
  top: number;
};

/** The geometry that the hero, its skeleton and the bar above them share. */
export function useTitleLayout(): TitleLayout {
  const { top } = useSafeAreaInsets();
  const { screenWidth } = useLayout();
  const column = useColumn(TITLE_WIDTH);
  const shape = column.width >= TWO_COLUMNS_FROM ? TWO_COLUMNS : ONE_COLUMN;
  return { ...shape, ...column, screenWidth, top };
}
