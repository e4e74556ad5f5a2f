export const INJECTION_SITES = [
  'abdomenLeft',
  'abdomenRight',
  'thighLeft',
  'thighRight',
  'armLeft',
  'armRight',
] as const;

export type InjectionSite = (typeof INJECTION_SITES)[number];

/** An unused site comes before every used one. */
export function findLeastRecentSite(
  lastUses: readonly { readonly site: InjectionSite; readonly atMs: number }[],
): InjectionSite {
  const getLastUseMs = (site: InjectionSite): number =>
    lastUses.find((use) => use.site === site)?.atMs ?? -Infinity;
  return INJECTION_SITES.reduce((oldest, site) =>
    getLastUseMs(site) < getLastUseMs(oldest) ? site : oldest,
  );
}
