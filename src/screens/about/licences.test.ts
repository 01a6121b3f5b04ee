import { readFileSync } from 'node:fs';

import { LICENCE_TEXTS, PACKAGE_NOTICES } from './licences';
import { dependencies } from '../../../package.json';

test('the notices name exactly the runtime dependencies', () => {
  expect(PACKAGE_NOTICES.map(({ name }) => name).sort()).toEqual(Object.keys(dependencies).sort());
});

test.each(PACKAGE_NOTICES)('$name lists the licences of its package.json', ({ name, licences }) => {
  const manifest = JSON.parse(readFileSync(`node_modules/${name}/package.json`, 'utf8')) as {
    license: string;
  };

  expect(licences).toEqual(expect.arrayContaining(manifest.license.split(' AND ')));
});

test('the licence texts are exactly those that the notices refer to', () => {
  const usedLicences = new Set(PACKAGE_NOTICES.flatMap(({ licences }) => licences));

  expect(new Set(Object.keys(LICENCE_TEXTS))).toEqual(usedLicences);
});
