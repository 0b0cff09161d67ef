import { Fragment, useState, type ReactNode } from 'react';
import { ActionRow } from './ListRow';

const FIRST_PAGE_SIZE = 10;
const PAGE_SIZE = 50;

interface PagedRowsProps<Item> {
  items: readonly Item[];
  renderRow: (item: Item) => ReactNode;
}

/** For a list of any length inside a scroll view, where it cannot be windowed. */
export function PagedRows<Item>({ items, renderRow }: PagedRowsProps<Item>) {
  const [rowCount, setRowCount] = useState(FIRST_PAGE_SIZE);
  return (
    <>
      {items.slice(0, rowCount).map((item, index) => (
        <Fragment key={index}>{renderRow(item)}</Fragment>
      ))}
      {items.length > rowCount && (
        <ActionRow
          title={`Show more (${items.length - rowCount} left)`}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
