/** Android also hands a sign-in's return address to the router, which must stay on the screen that waits for it. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!/\/oauth\/?(\?|$)/.test(path)) return path;
  return initial ? '/' : null;
}
