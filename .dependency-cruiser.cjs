const SOURCE = '^apps/mobile/src';
const TEST_FILE = '\\.test\\.tsx?$';

/** For each directory of the app, the other directories that it may import. */
const ALLOWED_IMPORTS = {
  shell: ['screens', 'features', 'context', 'ui', 'use-cases', 'storage', 'services'],
  screens: ['features', 'context', 'ui', 'use-cases', 'services'],
  features: ['context', 'ui', 'use-cases', 'storage', 'services'],
  context: ['ui', 'use-cases', 'storage', 'services'],
  'use-cases': ['storage', 'services'],
  storage: ['services'],
  services: [],
  // Widgets and lock screen views are drawn by adapters, with the app's formats and tokens.
  adapters: ['services', 'ui'],
  ui: [],
};

const forbidImport = (name, from, to) => ({
  name,
  severity: 'error',
  from: { path: from, pathNot: TEST_FILE },
  to,
});

module.exports = {
  forbidden: [
    ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) =>
      forbidImport(`${layer}-layer`, `${SOURCE}/${layer}/`, {
        path: `${SOURCE}/`,
        pathNot: `${SOURCE}/(${[layer, ...allowedLayers].join('|')})/`,
      }),
    ),
    forbidImport('independent-features', `${SOURCE}/features/([^/]+)/`, {
      path: `${SOURCE}/features/`,
      pathNot: `${SOURCE}/features/$1/`,
    }),
    forbidImport('platform-free-logic', `(${SOURCE}/(use-cases|storage|services)|^packages)/`, {
      path: 'node_modules/(@?react|@?expo)',
    }),
    forbidImport('pure-packages', '^packages/', { dependencyTypes: ['core'] }),
    forbidImport('packages-below-apps', '^packages/', { path: '^apps/' }),
    forbidImport('core-at-bottom', '^packages/core/', { path: '^packages/(formats|api)/' }),
    forbidImport('independent-apps', '^apps/([^/]+)/', { path: '^apps/', pathNot: '^apps/$1/' }),
    forbidImport('no-stand-ins', '^(apps|packages)/', { path: '^(dev|test|bench)/' }),
    forbidImport('no-cycles', '^(apps|packages)/', {
      circular: true,
      viaOnly: { dependencyTypesNot: ['type-only'] },
    }),
    forbidImport('resolvable', '^(apps|packages)/', { couldNotResolve: true }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^apps/[^/]+/(dist|ios|android|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'react-native', 'default', 'types'],
      mainFields: ['main', 'module', 'types'],
      extensions: ['.ts', '.tsx', '.js', '.mjs', '.cjs', '.json', '.d.ts'],
    },
  },
};
