const STATE_IMPORTS = ['core', 'guidance', 'courses', 'services'];
const COMPONENT_IMPORTS = [...STATE_IMPORTS, 'state', 'scene', 'ui', 'i18n'];

/** The directories of `src` that each layer may import. docs/architecture.md has the same table. */
const LAYER_IMPORTS = {
  core: [],
  services: [],
  i18n: [],
  guidance: ['core'],
  courses: ['core'],
  scene: ['core'],
  native: ['services'],
  storage: ['core', 'services'],
  ui: ['i18n'],
  state: [...STATE_IMPORTS, 'storage'],
  components: COMPONENT_IMPORTS,
  screens: [...COMPONENT_IMPORTS, 'components'],
  root: [...COMPONENT_IMPORTS, 'components', 'screens', 'storage'],
};

const layerRules = Object.entries(LAYER_IMPORTS).map(([layer, importedLayers]) => ({
  name: `${layer}-layer`,
  severity: 'error',
  from: { path: `^src/${layer}/` },
  to: { path: '^src/', pathNot: `^src/(${[layer, ...importedLayers].join('|')})/` },
}));

module.exports = {
  forbidden: [
    ...layerRules,
    { name: 'no-cycles', severity: 'error', from: {}, to: { circular: true } },
    {
      name: 'independent-screens',
      severity: 'error',
      from: { path: '^src/screens/([^/]+)/' },
      to: { path: '^src/screens/[^/]+/', pathNot: '^src/screens/$1/' },
    },
    {
      name: 'no-tooling-in-app',
      severity: 'error',
      from: { path: '^(src/|index\\.ts)' },
      to: { path: '^(dev|test|e2e|scripts)/' },
    },
    {
      name: 'pure-logic',
      severity: 'error',
      from: { path: '^src/(core|guidance|courses)/' },
      to: { path: '^node_modules/[^/]*(react|three|expo)' },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$' },
    tsPreCompilationDeps: true,
  },
};
