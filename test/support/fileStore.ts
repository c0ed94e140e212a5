/** A `FileStore` in memory. `temporaryFiles` maps the URIs of picked files to their bytes. */
export function createFileStore(temporaryFiles = new Map()) {
  const files = new Map();
  function getBytes(source, name) {
    if (!source.has(name)) {
      throw new Error(`File ${name} does not exist.`);
    }
    return source.get(name);
  }
  return {
    importFile: async (name, uri) => void files.set(name, getBytes(temporaryFiles, uri)),
    writeBytes: async (name, bytes) => void files.set(name, bytes),
    readBytes: async (name, range) =>
      getBytes(files, name).slice(range?.offset, range && range.offset + range.length),
    getSize: async name => files.get(name)?.length ?? null,
    getUri: async name => (files.has(name) ? `file:///media/${name}` : null),
    deleteFile: async name => void files.delete(name),
    listFiles: async () => [...files].map(([name, bytes]) => ({ name, bytes: bytes.length })),
  };
}
