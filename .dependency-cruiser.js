const LAYERS = ['app', 'pages', 'widgets', 'features', 'entities', 'shared'];
const SLICED_LAYERS = 'pages|widgets|features|entities';
const TEST_FILES = '/__tests__/';

const layerRules = LAYERS.slice(1).map((layer, index) => ({
  name: `${layer}-imports-lower-layers-only`,
  from: { path: `^src/${layer}/`, pathNot: TEST_FILES },
  to: { path: `^src/(${LAYERS.slice(0, index + 1).join('|')})/` },
}));

const rules = [
  ...layerRules,
  {
    name: 'no-import-between-slices-of-one-layer',
    from: { path: `^src/(${SLICED_LAYERS})/([^/]+)/`, pathNot: TEST_FILES },
    to: { path: '^src/$1/', pathNot: '^src/$1/$2/' },
  },
  {
    name: 'slice-is-imported-through-its-index',
    from: { path: '^src/([^/]+)/', pathNot: TEST_FILES },
    to: {
      path: `^src/(${SLICED_LAYERS})/`,
      pathNot: ['^src/$1/', '^src/[^/]+/[^/]+/index\\.ts$'],
    },
  },
  {
    name: 'source-does-not-import-development-code',
    from: { path: '^(src/|index\\.js)', pathNot: TEST_FILES },
    to: { path: '^(dev|test|e2e)/' },
  },
  {
    name: 'only-entries-import-native-adapters',
    from: { path: '^src/', pathNot: ['^src/native/', TEST_FILES] },
    to: { path: '^src/native/' },
  },
  {
    name: 'native-adapters-import-shared-only',
    from: { path: '^src/native/', pathNot: TEST_FILES },
    to: { path: `^src/(app|${SLICED_LAYERS})/` },
  },
  { name: 'app-does-not-import-server', from: {}, to: { path: '^server/' } },
  {
    name: 'no-circular-imports',
    from: {},
    to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
  },
];

module.exports = {
  forbidden: rules.map(rule => ({ ...rule, severity: 'error' })),
  options: { doNotFollow: { path: 'node_modules' }, tsPreCompilationDeps: true },
};
