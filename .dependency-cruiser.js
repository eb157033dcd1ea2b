const PHONE_ONLY_LIBRARIES = [
  '@notifee/react-native',
  '@react-native-clipboard/clipboard',
  '@react-native-documents/picker',
  '@sentry/react-native',
  'react-native-calendar-events',
  'react-native-geolocation-service',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-maps',
  'react-native-permissions',
  'react-native-share',
  'react-native-view-shot',
];

function forbidImport(name, from, to) {
  return { name, severity: 'error', from, to };
}

module.exports = {
  forbidden: [
    forbidImport(
      'no-cycles',
      {},
      { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    ),
    forbidImport(
      'contract-imports-only-valibot',
      { path: '^contract/' },
      { pathNot: '^(contract|node_modules/valibot)/' },
    ),
    forbidImport(
      'views-do-not-import-api-or-pages',
      { path: '^src/(pages|components)/' },
      { path: '^src/(api|pages)/' },
    ),
    forbidImport(
      'hooks-do-not-import-views',
      { path: '^src/hooks/' },
      { path: '^src/(pages|components)/' },
    ),
    forbidImport(
      'api-and-stores-do-not-import-upward',
      { path: '^src/(api|stores)/' },
      { path: '^src/(pages|components|hooks)/' },
    ),
    forbidImport(
      'only-api-imports-axios',
      { path: '^(src/|App\\.tsx)', pathNot: '^src/api/' },
      { path: '^node_modules/axios/' },
    ),
    forbidImport(
      'only-native-imports-phone-libraries',
      { path: '^(src/|App\\.tsx)', pathNot: '^src/native/' },
      { path: `^node_modules/(${PHONE_ONLY_LIBRARIES.join('|')})/` },
    ),
    forbidImport(
      'only-entries-import-native',
      { path: '^(src/|App\\.tsx)', pathNot: '^src/native/' },
      { path: '^src/native/' },
    ),
    forbidImport(
      'app-does-not-import-server',
      { path: '^(src/|App\\.tsx|index\\.js)' },
      { path: '^(server|deploy)/' },
    ),
    forbidImport(
      'app-does-not-import-node',
      { path: '^(src/|App\\.tsx|index\\.js)' },
      { dependencyTypes: ['core'] },
    ),
    forbidImport(
      'server-does-not-import-app-or-entry',
      { path: '^server/' },
      { path: '^(src|deploy)/' },
    ),
    forbidImport(
      'routes-hold-no-sql',
      { path: '^server/.*[rR]outes?\\.tsx?$' },
      { path: '^node_modules/(kysely|pg)/' },
    ),
    forbidImport(
      'product-does-not-import-tooling',
      { path: '^(src/|contract/|server/|deploy/|App\\.tsx|index\\.js)' },
      { path: '^(dev|test|bench|scripts)/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(dist|\\.data|test-results|android|ios)/' },
    tsConfig: { fileName: 'tsconfig.json' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
      mainFields: ['main', 'module'],
    },
  },
};
