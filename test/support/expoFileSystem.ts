/**
 * `expo-file-system` on a temporary directory. As in its Swift and Kotlin sources, a copy or move
 * refuses an existing destination, and deleting a missing item or creating an existing one throws.
 */
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

const rootPath = fs.mkdtempSync(path.join(os.tmpdir(), 'jornada-files-'));

class Item {
  constructor(base, ...names) {
    this.path = path.join(typeof base === 'string' ? fileURLToPath(base) : base.path, ...names);
  }
  get uri() {
    return pathToFileURL(this.path).href;
  }
  get name() {
    return path.basename(this.path);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class Directory extends Item {
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) {
      throw new Error(`Directory ${this.path} exists.`);
    }
    fs.mkdirSync(this.path, { recursive: intermediates || this.exists });
  }
  list() {
    return fs.readdirSync(this.path).map(name => new File(this, name));
  }
}

export class File extends Item {
  static downloadFileAsync = jest.fn();

  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }
  write(content) {
    fs.writeFileSync(this.path, content);
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  async copy(destination) {
    fs.copyFileSync(this.path, destination.path, fs.constants.COPYFILE_EXCL);
  }
  async move(destination, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) {
      throw new Error(`File ${destination.path} exists.`);
    }
    fs.renameSync(this.path, destination.path);
    this.path = destination.path;
  }
  open() {
    const descriptor = fs.openSync(this.path, 'r');
    return {
      offset: 0,
      readBytes(length) {
        const bytes = new Uint8Array(length);
        return bytes.slice(0, fs.readSync(descriptor, bytes, 0, length, this.offset));
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

export const FileMode = { ReadOnly: 'r' };
export const Paths = {
  document: new Directory({ path: rootPath }, 'document'),
  cache: new Directory({ path: rootPath }, 'cache'),
  availableDiskSpace: Infinity,
};

beforeEach(() => {
  Paths.availableDiskSpace = Infinity;
  Paths.document.create({ intermediates: true });
  Paths.cache.create({ intermediates: true });
});

afterEach(() => fs.rmSync(rootPath, { recursive: true }));
