import { GUTTER, MAX_CONTENT_WIDTH } from '@/theme/tokens';
import { TEXT_VARIANTS } from '@/theme/typography';

import { measureWords, NATURAL_GAP_EM, wrapLines, type Line } from './pageLines';

const LINES_PER_PAGE = 15;
/** Free space above the first line and below the last, for marks that reach past their line. */
export const PAGE_MARGIN_LINES = 0.2;
const MINIMUM_GAP_EM = 0.14;
const MAXIMUM_GAP_EM = 2;
/** A page's widest line takes 12 to 21 em. This floor limits the change in size between pages. */
const MINIMUM_FITTED_LINE_WIDTH_EM = 15;
/** Fitted sizes are multiples of this, so that pages share the text renderer's glyph cache. */
const FONT_SIZE_STEP = 0.5;
/** Where there is spare width, lines are this much wider than the page's widest line needs. */
const SPARE_WIDTH_FACTOR = 1.08;
/** Below this, the marks of neighbouring lines collide. */
const MINIMUM_LINE_HEIGHT_EM = 1.7;
const NATURAL_LINE_HEIGHT_EM = TEXT_VARIANTS.quran.lineHeightRatio;
const MAXIMUM_LINE_HEIGHT_EM = 2.3;
/** Fitting 15 lines into less height than this, as in landscape, would make them illegible. */
const MINIMUM_FITTED_HEIGHT = 330;

export interface Size {
  width: number;
  height: number;
}

export interface PageLayout {
  lines: Line[];
  fontSize: number;
  lineWidth: number;
  lineHeight: number;
  isWrapped: boolean;
}

export function canFitPage(viewport: Size): boolean {
  return viewport.height >= MINIMUM_FITTED_HEIGHT;
}

/** Lays a page out in `viewport`, at exactly `fontSize`, or at the size that fits if it is null. */
export function layOutPage(lines: Line[], viewport: Size, fontSize: number | null): PageLayout {
  const availableWidth = viewport.width - 2 * GUTTER;
  const readableWidth = Math.min(availableWidth, MAX_CONTENT_WIDTH);
  const fillingLineHeight = viewport.height / (LINES_PER_PAGE + 2 * PAGE_MARGIN_LINES);
  const widestLineEm = measureWidestLine(lines);
  const fittedWidthEm = Math.max(widestLineEm, MINIMUM_FITTED_LINE_WIDTH_EM);

  function keepPrintedLines(size: number, lineHeight: number): PageLayout {
    const lineWidth = Math.min(availableWidth, size * fittedWidthEm * SPARE_WIDTH_FACTOR);
    return { lines, fontSize: size, lineWidth, lineHeight, isWrapped: false };
  }

  if (fontSize === null) {
    if (!canFitPage(viewport)) {
      const size = readableWidth / fittedWidthEm;
      return keepPrintedLines(size, size * NATURAL_LINE_HEIGHT_EM);
    }
    const size = Math.min(
      availableWidth / fittedWidthEm,
      fillingLineHeight / MINIMUM_LINE_HEIGHT_EM,
    );
    return keepPrintedLines(Math.floor(size / FONT_SIZE_STEP) * FONT_SIZE_STEP, fillingLineHeight);
  }

  const naturalLineHeight = fontSize * NATURAL_LINE_HEIGHT_EM;
  if (widestLineEm * fontSize <= availableWidth) {
    const spreadLineHeight = Math.min(fillingLineHeight, fontSize * MAXIMUM_LINE_HEIGHT_EM);
    return keepPrintedLines(fontSize, Math.max(naturalLineHeight, spreadLineHeight));
  }
  return {
    lines: wrapLines(lines, readableWidth / fontSize),
    fontSize,
    lineWidth: readableWidth,
    lineHeight: naturalLineHeight,
    isWrapped: true,
  };
}

/** Returns the height of the lines and the margins above and below them. */
export function getTextHeight({ lines, lineHeight }: PageLayout): number {
  return (lines.length + 2 * PAGE_MARGIN_LINES) * lineHeight;
}

export function needsScrolling(layout: PageLayout, viewport: Size): boolean {
  return Math.floor(getTextHeight(layout)) > viewport.height;
}

function measureWidestLine(lines: Line[]): number {
  return Math.max(
    ...lines
      .filter((line) => line.kind === 'text')
      .map((line) => measureWords(line.words, line.isCentered ? NATURAL_GAP_EM : MINIMUM_GAP_EM)),
  );
}

/** Returns the gap between words that justifies `line`, or the natural gap if it is centred. */
export function getWordGapEm({ words, isCentered }: Line, lineWidthEm: number): number {
  if (isCentered || words.length === 1) return NATURAL_GAP_EM;
  return Math.min((lineWidthEm - measureWords(words, 0)) / (words.length - 1), MAXIMUM_GAP_EM);
}
