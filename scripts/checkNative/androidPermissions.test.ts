import { listMergedPermissions } from './androidPermissions';

test('permissions of several manifests merge without duplicates', () => {
  const appManifest = '<uses-permission android:name="VIBRATE"/>';
  const libraryManifest = `${appManifest}<uses-permission-sdk-23\n android:name="LOCATION" />`;

  expect(listMergedPermissions([appManifest, libraryManifest])).toEqual(['LOCATION', 'VIBRATE']);
});

test('a removal marker removes a permission that another manifest declares', () => {
  const releaseManifest = '<uses-permission android:name="INTERNET" tools:node="remove"/>';
  const libraryManifest = '<uses-permission android:name="INTERNET"/>';

  expect(listMergedPermissions([releaseManifest, libraryManifest])).toEqual([]);
});
