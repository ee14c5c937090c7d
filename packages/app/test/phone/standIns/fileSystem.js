import { expoModule } from './nativeModule.js';

const CACHE = 'file:///cache/';
const DOCUMENTS = 'file:///documents/';

const folderOf = uri => uri.slice(0, uri.lastIndexOf('/') + 1);

/** The native side of expo-file-system. `os.diskSteps` changes succeed. */
export const createFileSystem = os => {
  const disk = new Map();
  const folders = new Set([CACHE, DOCUMENTS]);
  Object.assign(os, { disk, diskSteps: Infinity });

  const step = change => {
    if (os.diskSteps-- <= 0) throw new Error('The app was killed');
    change();
  };

  class FileSystemDirectory {
    constructor(uri) {
      this.uri = uri;
    }
    validatePath() {}
    create() {
      folders.add(`${this.uri}/`);
    }
  }

  class FileSystemFile extends FileSystemDirectory {
    get exists() {
      return disk.has(this.uri);
    }
    get size() {
      return this.content().length;
    }
    content() {
      os.insist(this.exists, `${this.uri} does not exist`);
      return disk.get(this.uri);
    }
    async text() {
      return this.content();
    }
    async bytes() {
      return this.content();
    }
    write(content) {
      os.insist(folders.has(folderOf(this.uri)), `No folder for ${this.uri}`);
      step(() => disk.set(this.uri, content.slice(0, 1)));
      step(() => disk.set(this.uri, content));
    }
    delete() {
      this.content();
      step(() => disk.delete(this.uri));
    }
    moveSync(target, { overwrite } = {}) {
      if (overwrite && target.exists) target.delete();
      os.insist(!target.exists, `${target.uri} exists already`);
      step(() => disk.set(target.uri, this.content()).delete(this.uri));
      this.uri = target.uri;
    }
  }

  return expoModule({
    cacheDirectory: CACHE,
    documentDirectory: DOCUMENTS,
    FileSystemDirectory,
    FileSystemFile
  });
};
