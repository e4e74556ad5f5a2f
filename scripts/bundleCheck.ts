const STAND_IN_PATTERN = /^(dev|test|bench)\//;

/** `modulePaths` are relative to the repository root. */
export function assertNoStandIns(bundleName: string, modulePaths: readonly string[]): void {
  if (!modulePaths.some((path) => path.startsWith('apps/'))) {
    throw new Error(
      `modulePaths of the ${bundleName} bundle hold no path under apps/, received ${modulePaths[0]}`,
    );
  }
  const standInPaths = modulePaths.filter((path) => STAND_IN_PATTERN.test(path));
  if (standInPaths.length > 0)
    throw new Error(`The ${bundleName} bundle contains ${standInPaths.join(', ')}`);
}
