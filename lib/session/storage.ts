/** Persists the session in secure storage and the query caches in AsyncStorage. */

import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";

import { createSnapshot, eraseWholeCache, restoreSnapshot } from "@/lib/api/cache";
import { PUBLIC_SCOPE } from "@/lib/api/keys";
import type { Device } from "@/lib/device";

import { getLastActivityTime } from "./activity";
import type { Session } from "./store";

const SESSION_KEY = "session";
// Caches are tagged with the app version, because another version may expect other responses.
const APP_VERSION = Constants.expoConfig?.version ?? "";
const PUBLIC_CACHE_KEY = "cache/public";
const CUSTOMER_CACHE_KEY = "cache/customer";

interface StoredSession {
  session: Session;
  lastActivityTime: number;
  /**
   * The customer cache's encryption key. It is per session, so erasing it makes the cache
   * unreadable.
   */
  cacheKey: string;
}

export function createSessionStorage({ secureStorage, cipher, files }: Device) {
  let stored: StoredSession | null = null;

  return {
    async loadSession(): Promise<StoredSession | null> {
      stored = JSON.parse((await secureStorage.getItem(SESSION_KEY)) ?? "null");
      return stored;
    },

    async saveSession(session: Session): Promise<void> {
      const cacheKey =
        stored?.session.token === session.token ? stored.cacheKey : await cipher.generateKey();
      stored = { session, cacheKey, lastActivityTime: getLastActivityTime() };
      await secureStorage.setItem(SESSION_KEY, JSON.stringify(stored));
    },

    async eraseSession(): Promise<void> {
      stored = null;
      await Promise.all([
        secureStorage.removeItem(SESSION_KEY),
        AsyncStorage.removeItem(CUSTOMER_CACHE_KEY),
        files.deleteTemporaryFiles(),
      ]);
    },

    async loadCustomerCache(): Promise<void> {
      const ciphertext = await readCache(CUSTOMER_CACHE_KEY);
      if (stored && ciphertext) {
        restoreSnapshot(await cipher.decryptText(ciphertext, stored.cacheKey));
      }
    },

    async saveCustomerCache(): Promise<void> {
      if (!stored) return;
      const snapshot = createSnapshot(stored.session.user.id);
      await writeCache(CUSTOMER_CACHE_KEY, await cipher.encryptText(snapshot, stored.cacheKey));
    },

    async loadPublicCache(): Promise<void> {
      restoreSnapshot((await readCache(PUBLIC_CACHE_KEY)) ?? "[]");
    },

    savePublicCache: () => writeCache(PUBLIC_CACHE_KEY, createSnapshot(PUBLIC_SCOPE)),
  };
}

export function eraseCaches(): Promise<void> {
  eraseWholeCache();
  return AsyncStorage.multiRemove([PUBLIC_CACHE_KEY, CUSTOMER_CACHE_KEY]);
}

function writeCache(key: string, content: string): Promise<void> {
  return AsyncStorage.setItem(key, `${APP_VERSION}|${content}`);
}

async function readCache(key: string): Promise<string | undefined> {
  const value = await AsyncStorage.getItem(key);
  return value?.startsWith(`${APP_VERSION}|`) ? value.slice(APP_VERSION.length + 1) : undefined;
}
