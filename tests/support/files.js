// expo-file-system and expo-sharing, in memory.

const join = (parts) => parts.map((part) => part.uri ?? part).join('/');

function isReadable(sqlite) {
  try {
    sqlite.exec('SELECT 1 FROM sqlite_schema');
    return true;
  } catch {
    return false;
  }
}

/** A file holds `text`, `bytes`, or an open `sqlite` database. */
export function bytesOf(file) {
  if (!file.sqlite || !isReadable(file.sqlite)) return Buffer.from(file.bytes ?? file.text);
  // sql.js closes and reopens the file to export it, which resets these.
  const pragmas = ['foreign_keys', 'secure_delete', 'busy_timeout'].map(
    (name) => `PRAGMA ${name} = ${file.sqlite.exec(`PRAGMA ${name}`)[0].values}`,
  );
  const bytes = Buffer.from(file.sqlite.export());
  file.sqlite.run(pragmas.join(';'));
  return bytes;
}

export function createFiles(os) {
  const stored = new Map();
  const inside = (uri) => [...stored.keys()].filter((path) => path.startsWith(`${uri}/`));

  const files = {
    stored,
    /** `{ uri, text, bytes, ...options }` for each share sheet opened, as the file was then. */
    shared: [],
    writesFail: false,
    /** The bytes that are free. */
    room: Infinity,
    takeRoom: (bytes) => files.room >= bytes && (files.room -= bytes) >= 0,
    /** The bytes of the file that the worker picks next, or null to cancel. */
    toPick: null,
    folderToPick: null,
    /** The app's files that are not its log or its reserve. */
    others: () =>
      [...stored.keys()].filter((uri) => !/SQLite\/shift-log\.db$|reserve$|^content:/.test(uri)),

    /** `step(name, run)` lets a test fail or kill the app at a change to a file. */
    modulesFor(step) {
      class Entry {
        constructor(...parts) {
          this.uri = join(parts);
          this.name = this.uri.split('/').at(-1);
        }
        get exists() {
          return stored.has(this.uri) || inside(this.uri).length > 0;
        }
        delete() {
          if (!this.exists) throw new Error(`${this.uri} does not exist`);
          step('DELETE FILE', () =>
            [this.uri, ...inside(this.uri)]
              .filter((uri) => stored.has(uri))
              .forEach((uri) => {
                files.room += bytesOf(stored.get(uri)).length;
                stored.delete(uri);
              }),
          );
        }
      }

      class Directory extends Entry {
        static async pickDirectoryAsync() {
          if (files.folderToPick) return new Directory(files.folderToPick);
          throw Object.assign(new Error('Cancelled'), { code: 'ERR_PICKER_CANCELLED' });
        }
        create() {}
        list() {
          const names = inside(this.uri).map((uri) => uri.slice(this.uri.length).split('/')[1]);
          return [...new Set(names)].map((name) => new Entry(this, name));
        }
      }

      function put(uri, file, { overwrite } = {}) {
        if (files.writesFail || files.room === 0) throw new Error('No space left on device');
        if (stored.has(uri) && !overwrite) throw new Error(`${uri} already exists`);
        stored.set(uri, file);
      }

      class File extends Entry {
        static async pickFileAsync() {
          if (!files.toPick) return { result: null, canceled: true };
          // iOS copies the file into the app.
          const uri = os === 'ios' ? 'file:///tmp/Inbox/backup.db' : 'content://documents/1';
          stored.set(uri, { bytes: files.toPick });
          return { result: new File(uri), canceled: false };
        }
        get size() {
          return this.exists ? bytesOf(stored.get(this.uri)).length : 0;
        }
        write(content) {
          put(this.uri, typeof content === 'string' ? { text: content } : { bytes: content }, {
            overwrite: true,
          });
        }
        async copy(to, options) {
          const uri = to instanceof Directory ? join([to, this.name]) : to.uri;
          // Android trusts the size, which a provider that streams gives as 0.
          const bytes = this.uri.startsWith('content:') ? [] : await this.bytes();
          step('COPY FILE', () => put(uri, { bytes }, options));
        }
        async bytes() {
          return bytesOf(stored.get(this.uri));
        }
        moveSync(to, options) {
          if (options?.overwrite) step('DELETE FILE', () => stored.delete(to.uri));
          step('MOVE FILE', () => {
            put(to.uri, stored.get(this.uri), options);
            stored.delete(this.uri);
          });
        }
      }

      const Paths = { cache: 'file:///cache', document: 'file:///documents' };
      return {
        'expo-file-system': { File, Directory, Paths },
        'expo-sharing': {
          async shareAsync(uri, options) {
            const file = stored.get(uri);
            files.shared.push({ uri, text: file.text, bytes: bytesOf(file), ...options });
          },
        },
      };
    },
  };
  return files;
}
