import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import once from 'lodash/once.js';

const pick = async () => {
  const { canceled, assets } = await getDocumentAsync();
  if (canceled) return null;
  const [{ name, uri }] = assets;
  const copy = new File(uri);

  // The picker hands over a copy, which may hold passwords.
  const bytes = once(() => copy.bytes().finally(() => copy.delete()));
  return { name, size: copy.size, bytes };
};

export const createFiles = excludeFromBackup => {
  const folder = once(() => {
    const directory = new Directory(Paths.document, 'data');
    directory.create({ idempotent: true });
    excludeFromBackup(directory.uri);
    return directory;
  });

  const fileAt = name => new File(folder(), name);

  // To overwrite, the library deletes and then moves. So a finished file waits
  // under a name of its own, and the next use completes a move that was cut off.
  const settled = name => {
    const finished = fileAt(`${name}.new`);
    if (finished.exists) finished.moveSync(fileAt(name), { overwrite: true });
    return fileAt(name);
  };

  return {
    pick,

    async read(name) {
      const file = settled(name);
      return file.exists ? file.text() : null;
    },

    async write(name, text) {
      settled(name);
      const draft = fileAt(`${name}.part`);
      draft.write(text);
      draft.moveSync(fileAt(`${name}.new`));
      settled(name);
    },

    async remove(name) {
      const file = settled(name);
      if (file.exists) file.delete();
    }
  };
};
