const MOBILE = '^apps/mobile/src';
const TEST_FILE = '\\.test\\.tsx?$|^apps/mobile/test/';

const forbidImport = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbidImport('no-cycles', {}, { circular: true }),
    forbidImport(
      'shipped-code-stands-alone',
      { path: '^(apps|packages)/', pathNot: TEST_FILE },
      { path: '^(dev|test|bench)/' },
    ),
    forbidImport(
      'apps-are-independent',
      { path: '^apps/([^/]+)/' },
      { path: '^apps/', pathNot: '^apps/$1/' },
    ),
    forbidImport(
      'domain-has-no-platform',
      { path: '^packages/' },
      { path: '^apps/|node_modules/(react|expo)' },
    ),
    forbidImport(
      'domain-has-no-node',
      { path: '^packages/', pathNot: TEST_FILE },
      { dependencyTypes: ['core'] },
    ),
    forbidImport(
      'only-entries-import-adapters',
      { path: '^apps/[^/]+/src/', pathNot: ['/adapters/', TEST_FILE] },
      { path: '^apps/[^/]+/src/adapters/' },
    ),
    forbidImport(
      'base-layers-import-no-feature',
      { path: `${MOBILE}/(ui|data|ports|navigation|adapters)/` },
      { path: `${MOBILE}/(features|shell)/` },
    ),
    forbidImport(
      'features-import-no-shell',
      { path: `${MOBILE}/features/` },
      { path: `${MOBILE}/shell/` },
    ),
    forbidImport(
      'features-import-each-other-by-index',
      { path: `${MOBILE}/features/([^/]+)/`, pathNot: TEST_FILE },
      {
        path: `${MOBILE}/features/[^/]+/`,
        pathNot: [`${MOBILE}/features/$1/`, `${MOBILE}/features/[^/]+/index\\.ts$`],
      },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(apps|dev)/[^/]+/(dist|ios|android|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'default'],
    },
  },
};
