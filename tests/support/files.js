// expo-file-system and expo-sharing, in memory.

export function createFiles() {
  const files = {
    /** `{ text, lastModified }` by uri. */
    stored: new Map(),
    /** `{ uri, text, ...options }` for each share sheet opened. */
    shared: [],
    writesFail: false,
  };
  const join = (parts) => parts.map((part) => part.uri ?? part).join('/');

  class File {
    constructor(...parts) {
      this.uri = join(parts);
    }
    get lastModified() {
      return files.stored.get(this.uri).lastModified;
    }
    write(text) {
      if (files.writesFail) throw new Error('No space left on device');
      files.stored.set(this.uri, { text, lastModified: Date.now() });
    }
    delete() {
      files.stored.delete(this.uri);
    }
  }

  class Directory {
    constructor(...parts) {
      this.uri = join(parts);
    }
    get exists() {
      return this.list().length > 0;
    }
    create() {}
    list() {
      const inside = [...files.stored.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
      return inside.map((uri) => new File(uri));
    }
    delete() {
      this.list().forEach((file) => file.delete());
    }
  }

  files.modules = {
    'expo-file-system': { File, Directory, Paths: { cache: 'file:///cache' } },
    'expo-sharing': {
      async shareAsync(uri, options) {
        files.shared.push({ uri, text: files.stored.get(uri).text, ...options });
      },
    },
  };
  return files;
}
