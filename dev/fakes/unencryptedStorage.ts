import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SecureStorage } from '../../src/services/SecureStorage';

/** Stands in for the keychain in the browser and in Jest. */
export const unencryptedStorage: SecureStorage = {
  getItem: key => AsyncStorage.getItem(`keychain:${key}`),
  setItem: (key, value) => AsyncStorage.setItem(`keychain:${key}`, value),
  removeItem: key => AsyncStorage.removeItem(`keychain:${key}`),
};
