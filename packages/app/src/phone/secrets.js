import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync
} from 'expo-secure-store';

// Readable behind the lock screen, and never restored to another phone.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets = {
  get: id => getItemAsync(id, OPTIONS),
  set: (id, text) => setItemAsync(id, text, OPTIONS),
  remove: id => deleteItemAsync(id, OPTIONS)
};
