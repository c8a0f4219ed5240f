/** Returns the paths of the existing documents among `sources`, which are references or queries. */
export async function listPaths(sources) {
  const snapshots = await Promise.all(sources.map((source) => source.get()));
  return snapshots
    .flatMap((snapshot) => snapshot.docs ?? [snapshot])
    .filter((document) => document.exists)
    .map((document) => document.ref.path);
}
