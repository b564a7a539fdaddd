/** The printable area of each paper width, in dots and in columns of font A. */
export const PAPER_BY_WIDTH_MM = {
  58: { dotCount: 384, columnCount: 32 },
  80: { dotCount: 512, columnCount: 42 },
};

export const PAPER_WIDTHS_MM = Object.keys(PAPER_BY_WIDTH_MM).map(Number);

/** The size of one character cell of font A, in dots. */
export const CELL_WIDTH = 12;
export const CELL_HEIGHT = 24;
