import { listDevelopmentModules } from './bundleChecks';

test('only the top-level dev and test directories hold development modules', () => {
  const sources = [
    '/dev/index.tsx',
    '/test/records.ts',
    '/src/dev/a.ts',
    '/node_modules/a/test/b.js',
  ];

  expect(listDevelopmentModules(sources)).toEqual(['/dev/index.tsx', '/test/records.ts']);
});
