import { Fragment, useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { SPACE } from '../../constants/metrics';

interface Props<Item> {
  items: readonly Item[];
  pageSize: number;
  renderItem: (item: Item) => ReactNode;
}

/** A sheet's body is not virtualised, so long content is rendered a page at a time. */
export function PagedRows<Item>({ items, pageSize, renderItem }: Props<Item>): ReactNode {
  const [visibleCount, setVisibleCount] = useState(pageSize);
  const remainingCount = items.length - visibleCount;
  return (
    <>
      {items.slice(0, visibleCount).map((item, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {renderItem(item)}
        </Fragment>
      ))}
      {remainingCount > 0 && (
        <Button
          small
          kind="secondary"
          label={`Show more (${remainingCount.toLocaleString('en')} left)`}
          onPress={() => setVisibleCount(visibleCount + pageSize)}
          style={{ marginTop: SPACE.sm }}
        />
      )}
    </>
  );
}
