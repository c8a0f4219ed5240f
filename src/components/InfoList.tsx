import { IconTile, type IconTileProps } from './IconTile';
import type { ItemTextProps } from './ItemText';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';

interface InfoListProps<Key> {
  items: readonly ({ key: Key } & IconTileProps)[];
  getText: (key: Key) => ItemTextProps;
}

/** A card of read-only rows, each with an icon, a title and a subtitle. */
export function InfoList<Key extends string>({ items, getText }: InfoListProps<Key>) {
  return (
    <ListGroup>
      {items.map(({ key, ...appearance }) => (
        <ListRow key={key} leading={<IconTile {...appearance} />} {...getText(key)} />
      ))}
    </ListGroup>
  );
}
