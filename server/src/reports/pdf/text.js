const ELLIPSIS = '…';
const INTER_CAP_HEIGHT_RATIO = 0.727;
const EMOJI_RUN_PATTERN = /([\p{RGI_Emoji}[\p{Emoji}--[\p{ASCII}©®™]]]+)/v;
const graphemeSegmenter = new Intl.Segmenter();

const splitGraphemes = (text) => Array.from(graphemeSegmenter.segment(text), (s) => s.segment);

/** Splits text into runs of one font each, because Inter has no emoji. */
function listRuns(document, text, style) {
  return text.split(EMOJI_RUN_PATTERN).map((runText, index) => {
    const font = index % 2 === 1 ? 'emoji' : style.font;
    return { runText, font, width: document.font(font, style.size).widthOfString(runText) };
  });
}

export function measureText(document, text, style) {
  return listRuns(document, text, style).reduce((sum, run) => sum + run.width, 0);
}

/** Greedily joins pieces into lines no wider than maxWidth. */
function packLines(pieces, maxWidth, measure) {
  const lines = [''];
  let lineWidth = 0;
  for (const piece of pieces) {
    if (lineWidth > 0 && lineWidth + measure(piece.trimEnd()) > maxWidth) {
      lines.push('');
      lineWidth = 0;
    }
    lines[lines.length - 1] += piece;
    lineWidth += measure(piece);
  }
  return lines.map((line) => line.trimEnd());
}

/**
 * Breaks text into lines. pdfkit's own wrapping adds pages as it draws, whereas pagination here
 * needs the lines first.
 */
export function wrapText(document, text, style, maxWidth) {
  const measure = (piece) => measureText(document, piece, style);
  return text
    .normalize('NFC')
    .trim()
    .split(/\r\n|[\r\n]/)
    .flatMap((paragraph) => {
      const pieces = paragraph
        .replace(/\p{Control}/gu, ' ')
        .split(/(?<= )/)
        .flatMap((word) => (measure(word) > maxWidth ? splitGraphemes(word) : [word]));
      return packLines(pieces, maxWidth, measure);
    });
}

export function truncateText(document, text, style, maxWidth) {
  const ellipsisWidth = measureText(document, ELLIPSIS, style);
  const lines = wrapText(document, text, style, maxWidth - ellipsisWidth);
  return lines.length > 1 ? lines[0] + ELLIPSIS : lines[0];
}

/** Draws one line in a box of style.lineHeight whose top is y. `align` says what x refers to. */
export function drawLine(document, text, style, { x, y, align = 'left' }) {
  const width = measureText(document, text, style);
  let left = x - { left: 0, center: width / 2, right: width }[align];
  const baseline = y + (style.lineHeight + style.size * INTER_CAP_HEIGHT_RATIO) / 2;
  document.fillColor(style.color);
  for (const run of listRuns(document, text, style)) {
    document
      .font(run.font, style.size)
      .text(run.runText, left, baseline, { lineBreak: false, baseline: 'alphabetic' });
    left += run.width;
  }
}

export function drawLines(document, lines, style, { x, y }) {
  lines.forEach((line, index) =>
    drawLine(document, line, style, { x, y: y + index * style.lineHeight }),
  );
}
