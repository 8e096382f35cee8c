import { drawRule } from './components.js';
import { drawLine, truncateText } from './text.js';
import { PAGE_MARGINS, TEXT_STYLES } from './theme.js';

const PAGE_LABEL_WIDTH = 190;

/** Runs last, when the page count is known. */
export function drawFooters(document, { siteName, building, status }) {
  const style = TEXT_STYLES.caption;
  const pageCount = document.bufferedPageRange().count;
  const location = [siteName, building].filter(Boolean).join(' · ');
  const statusPrefix = status === 'completed' ? '' : 'Not complete · ';
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    const page = document.switchToPage(pageIndex);
    const { left } = PAGE_MARGINS;
    const right = page.width - PAGE_MARGINS.right;
    const y = page.height - 38;
    drawRule(document, { left, right, y: y - 6 });
    const locationWidth = right - left - PAGE_LABEL_WIDTH;
    drawLine(document, truncateText(document, location, style, locationWidth), style, {
      x: left,
      y,
    });
    const pageLabel = `${statusPrefix}Page ${pageIndex + 1} of ${pageCount}`;
    drawLine(document, pageLabel, style, { x: right, y, align: 'right' });
  }
}
