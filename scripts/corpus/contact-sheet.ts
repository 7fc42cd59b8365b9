import { getIconPath, hasIcon } from './icon-set';

const COLUMN_COUNT = 6;
const CELL_SIZE_PX = 190;
const ICON_SIZE_PX = 120;

export interface ContactSheetCell {
  iconName: string;
  /** The headword or chapter id that uses the icon. */
  caption: string;
}

function renderCell({ iconName, caption }: ContactSheetCell, index: number): string {
  const centerX = ((index % COLUMN_COUNT) + 0.5) * CELL_SIZE_PX;
  const topY = Math.floor(index / COLUMN_COUNT) * CELL_SIZE_PX;
  const iconMarkup = hasIcon(iconName)
    ? `<path d="${getIconPath(iconName)}"/>`
    : '<text x="256" y="280" font-size="64" fill="red">unknown icon</text>';
  return `<g transform="translate(${centerX} ${topY})">
    <svg x="${-ICON_SIZE_PX / 2}" y="12" width="${ICON_SIZE_PX}" height="${ICON_SIZE_PX}"
      viewBox="0 0 512 512">${iconMarkup}</svg>
    <text y="154" font-size="13">${iconName}</text>
    <text y="174" font-size="14" font-weight="bold">${caption}</text>
  </g>`;
}

/** Renders a grid of labelled icons as an SVG document. */
export function renderContactSheet(cells: ContactSheetCell[]): string {
  const width = COLUMN_COUNT * CELL_SIZE_PX;
  const height = Math.ceil(cells.length / COLUMN_COUNT) * CELL_SIZE_PX;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
    font-family="sans-serif" text-anchor="middle">
    <rect width="100%" height="100%" fill="white"/>
    ${cells.map(renderCell).join('')}
  </svg>`;
}
