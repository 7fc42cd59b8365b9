import { icons as iconSet } from '@iconify-json/game-icons';

/** Returns whether the game-icons.net set has an icon named `iconName`. */
export function hasIcon(iconName: string): boolean {
  return Object.hasOwn(iconSet.icons, iconName);
}

/** Returns the `d` attribute of the icon's single SVG path, on a 512×512 view box. */
export function getIconPath(iconName: string): string {
  const pathData = iconSet.icons[iconName]?.body.match(/ d="([^"]+)"/)?.[1];
  if (!pathData) throw new Error(`Icon "${iconName}" is not in @iconify-json/game-icons`);
  return pathData;
}
