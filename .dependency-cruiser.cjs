const feature = '^apps/([^/]+)/src/features/([^/]+)/';

module.exports = {
  forbidden: [
    {
      name: 'no-cycles',
      severity: 'error',
      from: {},
      to: { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    },
    {
      name: 'core-is-pure',
      severity: 'error',
      from: { path: '^packages/core/' },
      to: { path: '^apps/' },
    },
    {
      name: 'core-runs-on-phones',
      severity: 'error',
      from: { path: '^packages/core/' },
      to: { dependencyTypes: ['core'] },
    },
    {
      name: 'app-and-server-meet-in-core',
      severity: 'error',
      from: { path: '^apps/([^/]+)/' },
      to: { path: '^apps/', pathNot: '^apps/$1/' },
    },
    {
      name: 'foundations-know-no-feature',
      severity: 'error',
      from: { path: '^apps/[^/]+/src/(platform|ui|adapters)/' },
      to: { path: '^apps/[^/]+/src/(features|app|cli)/' },
    },
    {
      name: 'features-meet-through-their-index',
      severity: 'error',
      from: { path: feature },
      to: { path: feature, pathNot: ['^apps/$1/src/features/$2/', `${feature}index\\.ts$`] },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: ['\\.test\\.tsx?$', '/test/', '/dist/'] },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.json' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'default'] },
  },
};
