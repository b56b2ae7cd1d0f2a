import { uniq } from 'es-toolkit/array';
import { debounce } from 'es-toolkit/function';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

const SORT_DELAY_MS = 150;

const getCellIndex = (cell: Element): number => Number(cell.getAttribute('data-cell-index'));

function sortCells(container: Element): void {
  const cells = [...container.children].sort((a, b) => getCellIndex(a) - getCellIndex(b));
  if (cells.every((cell, index) => cell === container.children[index])) return;
  // Moving an element drops its focus and its pending click, so that cell is the fixed anchor.
  const activeIndex = cells.findIndex((cell) => cell.matches(':focus-within, :active'));
  const anchorIndex = Math.max(activeIndex, 0);
  cells[anchorIndex]?.before(...cells.slice(0, anchorIndex));
  cells[anchorIndex]?.after(...cells.slice(anchorIndex + 1));
}

const scheduleSort = debounce(() => {
  const cells = [...document.querySelectorAll('[data-cell-index]')];
  uniq(cells.flatMap((cell) => cell.parentElement ?? [])).forEach(sortCells);
}, SORT_DELAY_MS);

function flushSortOnTab({ key }: KeyboardEvent): void {
  if (key === 'Tab') scheduleSort.flush();
}
document.addEventListener('keydown', flushSortOnTab, { capture: true });

function IndexedCell({ index, ...rest }: ViewProps & { index: number }): ReactNode {
  const webProps = { dataSet: { cellIndex: index } };
  return <View {...rest} {...webProps} />;
}

/**
 * FlashList leaves recycled cells in mount order. Browsers take the Tab and screen-reader order
 * from the DOM, so the cells are sorted by index once the list is idle.
 */
export const RECYCLING_LIST_PROPS = {
  CellRendererComponent: IndexedCell,
  onCommitLayoutEffect: scheduleSort,
};
