import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { modelName } from 'expo-device';
import * as SecureStore from 'expo-secure-store';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import { z } from 'zod';
import { nativeLocation } from './nativeLocation';
import { cacheStatements } from '../database/statementCache';
import type { Runtime } from '../session/session';
import { createSessionManager, type KeyValueStorage } from '../session/sessionManager';

const apiUrl = z
  .url('EXPO_PUBLIC_API_URL must be the URL of the Carreta server')
  .parse(process.env.EXPO_PUBLIC_API_URL);

export const nativeRuntime: Runtime = {
  api: { baseUrl: apiUrl.replace(/\/$/, ''), fetch: (url, request) => fetch(url, request) },
  deviceName: modelName ?? Platform.OS,
  getTime: () => new Date(),
  createId: randomUUID,
  calculateSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
  openDatabase: async (name) => cacheStatements(await openDatabaseAsync(name)),
  deleteDatabase: deleteDatabaseAsync,
};

// Background sync reads the token while the phone is locked, and a backup must not carry it to another phone.
const keychainOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const secureStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, keychainOptions),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, keychainOptions),
  removeItem: (key) => SecureStore.deleteItemAsync(key, keychainOptions),
};

export const nativeSessionManager = createSessionManager(nativeRuntime, secureStorage, nativeLocation);
