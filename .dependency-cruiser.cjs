const SOURCE = '^apps/mobile/src';
const TEST_FILES = '\\.test\\.tsx?$|/testing/';

/** Each directory may not import the listed directories above it. */
const FORBIDDEN_IMPORTS = {
  features: 'navigation',
  realtime: 'navigation|features',
  session: 'navigation|features|realtime',
  sync: 'navigation|features|realtime|session|components',
  'database|api': 'navigation|features|realtime|session|sync|components',
  components: 'navigation|features|realtime|session|sync|database',
  'services|theme|i18n|text': 'navigation|features|realtime|session|sync|database|components',
};

module.exports = {
  forbidden: [
    {
      name: 'no-cycles',
      severity: 'error',
      from: { pathNot: '^packages/api-client' },
      to: { circular: true },
    },
    {
      name: 'product-imports-no-dev-code',
      severity: 'error',
      from: { path: '^(apps|packages)/', pathNot: TEST_FILES },
      to: { path: `^(dev|e2e|benchmarks)/|${TEST_FILES}` },
    },
    {
      name: 'features-import-each-other-through-index',
      severity: 'error',
      from: { path: `${SOURCE}/(features/[^/]+|navigation)/`, pathNot: TEST_FILES },
      to: {
        path: `${SOURCE}/features/`,
        pathNot: [`${SOURCE}/$1/`, `${SOURCE}/features/[^/]+/index\\.ts$`],
      },
    },
    ...Object.entries(FORBIDDEN_IMPORTS).map(([directories, higherDirectories]) => ({
      name: `layer-${directories.replaceAll('|', '-')}`,
      severity: 'error',
      from: { path: `${SOURCE}/(${directories})/`, pathNot: TEST_FILES },
      to: { path: `${SOURCE}/(${higherDirectories})/` },
    })),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '/dist/|node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
