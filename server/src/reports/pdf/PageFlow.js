import { PAGE_MARGINS } from './theme.js';

/** @typedef {{ height: number, draw: (y: number) => void }} Row The unit that is never split. */

const sumHeights = (rows) => rows.reduce((sum, row) => sum + row.height, 0);

/** @returns {Row} */
export function createSpacer(height) {
  return { height, draw() {} };
}

/** Joins rows into one, so that no page break falls between them. */
export function joinRows(rows) {
  return {
    height: sumHeights(rows),
    draw(y) {
      rows.forEach((row, index) => row.draw(y + sumHeights(rows.slice(0, index))));
    },
  };
}

/** Stacks rows down A4 pages and decides where pages break. */
export class PageFlow {
  constructor(document) {
    this.document = document;
    this.left = PAGE_MARGINS.left;
    this.pageNumber = 0;
    this.addPage();
  }

  get width() {
    return this.document.page.width - PAGE_MARGINS.left - PAGE_MARGINS.right;
  }

  get right() {
    return this.left + this.width;
  }

  get remainingHeight() {
    return this.document.page.height - PAGE_MARGINS.bottom - this.y;
  }

  get isAtPageTop() {
    return this.y === PAGE_MARGINS.top;
  }

  addPage(layout = 'portrait') {
    this.document.addPage({ size: 'A4', layout, margin: 0 });
    this.pageNumber += 1;
    this.y = PAGE_MARGINS.top;
  }

  /** Draws rows in order, repeating continuationRow at the top of each page that it adds. */
  drawRows(rows, continuationRow) {
    for (const row of rows) {
      if (row.height > this.remainingHeight && !this.isAtPageTop) {
        this.addPage();
        if (continuationRow) this.#drawRow(continuationRow);
      }
      this.#drawRow(row);
    }
  }

  /** Starts a new page unless all rows fit on this one, after a gap. */
  keepTogether(rows, gap) {
    if (this.isAtPageTop) return;
    if (gap + sumHeights(rows) > this.remainingHeight) this.addPage();
    else this.y += gap;
  }

  #drawRow(row) {
    row.draw(this.y);
    this.y += row.height;
  }
}
