const forbidImport = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbidImport('no-circular', {}, { circular: true }),
    forbidImport('no-unresolved', {}, { couldNotResolve: true }),
    forbidImport(
      'shipped-code-excludes-tooling',
      { pathNot: '^(dev|tests|bench)/' },
      { path: '^(dev|tests|bench)/' },
    ),
    forbidImport(
      'only-entries-import-device',
      { path: '^(src/|App\\.js)', pathNot: '^src/device/' },
      { path: '^src/device/' },
    ),
    forbidImport(
      'views-reach-services-through-hooks',
      { path: '^src/(screens|components)/' },
      { path: '^src/services/' },
    ),
    forbidImport(
      'golf-is-pure',
      { path: '^src/golf/' },
      { pathNot: '^(src/golf/|common/|node_modules/dayjs/)' },
    ),
    forbidImport('common-is-standalone', { path: '^common/' }, { path: '^(src|server)/' }),
    forbidImport('app-excludes-server', { path: '^src/' }, { path: '^server/' }),
    forbidImport('server-excludes-app', { path: '^server/' }, { path: '^src/' }),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
      mainFields: ['module', 'main'],
      extensions: ['.js', '.jsx', '.cjs', '.mjs', '.json', '.ts', '.tsx'],
    },
  },
};
