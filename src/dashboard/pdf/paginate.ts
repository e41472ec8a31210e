import { sum } from 'd3-array';

/** Boxes between which a page may end. */
export interface Section<Item> {
  /** Never the last thing on a page. */
  head: Item;
  /** Repeated at the top of each further page. */
  continuation?: Item;
  rows: Item[];
}

export interface Placement<Item> {
  item: Item;
  /** From the top of the page's content. */
  top: number;
}

const SECTION_GAP = 16;
/** A section of up to this share of a page starts a new page rather than be divided. */
const MAX_UNDIVIDED_SHARE = 0.5;

function getHeight(items: readonly { height: number }[]): number {
  return sum(items, ({ height }) => height);
}

/** What must fit the page on which the first of `sections` starts. A heading without rows stays with the next. */
function getOpeningHeight(
  [section, ...later]: readonly Section<{ height: number }>[],
  pageHeight: number,
): number {
  if (!section) return 0;
  const { head, rows } = section;
  if (rows.length === 0) return head.height + SECTION_GAP + getOpeningHeight(later.slice(0, 1), pageHeight);
  const wholeHeight = getHeight([head, ...rows]);
  return wholeHeight <= MAX_UNDIVIDED_SHARE * pageHeight
    ? wholeHeight
    : getHeight([head, ...rows.slice(0, 3)]);
}

/** The placements of each page. */
export function paginate<Item extends { height: number }>(
  sections: readonly Section<Item>[],
  pageHeight: number,
): Placement<Item>[][] {
  const pages: Placement<Item>[][] = [[]];
  let top = 0;

  function placeItem(item: Item): void {
    pages.at(-1)!.push({ item, top });
    top += item.height;
  }

  function startPage(): void {
    pages.push([]);
    top = 0;
  }

  sections.forEach(({ head, continuation, rows }, index) => {
    if (top > 0 && top + getOpeningHeight(sections.slice(index), pageHeight) > pageHeight) startPage();
    placeItem(head);
    for (const row of rows) {
      if (top + row.height > pageHeight) {
        startPage();
        if (continuation) placeItem(continuation);
      }
      placeItem(row);
    }
    top += SECTION_GAP;
  });
  return pages;
}
