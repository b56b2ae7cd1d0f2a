import { Fragment, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

interface Props<Item> {
  label: string;
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderTile: (item: Item, width: number) => ReactNode;
}

const GAP = 11;
const NARROWEST_TILE = 106;

/** A few dozen choices in equal columns, as many as fit the room and the text size. */
export function TileGrid<Item>({ label, items, keyOf, renderTile }: Props<Item>): ReactNode {
  const { fontScale } = useWindowDimensions();
  const [room, setRoom] = useState(0);
  const columns = Math.max(1, Math.floor((room + GAP) / (NARROWEST_TILE * fontScale + GAP)));
  const width = Math.floor((room + GAP) / columns - GAP);
  return (
    <View
      role="group"
      aria-label={label}
      style={{ flexDirection: 'row', flexWrap: 'wrap', gap: GAP }}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width || room)}
    >
      {room > 0 &&
        items.map((item) => <Fragment key={keyOf(item)}>{renderTile(item, width)}</Fragment>)}
    </View>
  );
}
