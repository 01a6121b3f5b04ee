const PERMISSION_ELEMENT = /<uses-permission[^>]*android:name="([^"]+)"[^>]*>/g;

/** The permissions that `manifests` remove from the merged manifest. */
export function listRemovedPermissions(manifests: readonly string[]): string[] {
  return [...manifests.join().matchAll(PERMISSION_ELEMENT)]
    .filter(([element]) => element.includes('tools:node="remove"'))
    .flatMap(([, name]) => name ?? []);
}

/** The sorted permissions that remain after Gradle has merged `manifests`. */
export function listMergedPermissions(manifests: readonly string[]): string[] {
  const removedNames = listRemovedPermissions(manifests);
  const names = [...manifests.join().matchAll(PERMISSION_ELEMENT)].flatMap(
    ([, name]) => name ?? [],
  );
  return [...new Set(names)].filter((name) => !removedNames.includes(name)).sort();
}
