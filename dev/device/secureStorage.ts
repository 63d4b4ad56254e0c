import AsyncStorage from "@react-native-async-storage/async-storage";

import type { SecureStorageAdapter } from "@/lib/device/secureStorage";

export const secureStorage: SecureStorageAdapter = {
  getItem: (key) => AsyncStorage.getItem(`secure/${key}`),
  setItem: (key, value) => AsyncStorage.setItem(`secure/${key}`, value),
  removeItem: (key) => AsyncStorage.removeItem(`secure/${key}`),
};
