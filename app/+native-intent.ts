/** Ignores inbound links: a launch opens the story, and a running app stays where it is. */
export function redirectSystemPath({ initial }: { path: string; initial: boolean }): string | null {
  return initial ? '/' : null;
}
