import { languageSchema, type Language } from '@carreta/domain/api/auth';
import { z } from 'zod';
import { bluetoothPrinterSchema } from './device/printerService';
import type { KeyValueStorage } from './session/sessionManager';

const PREFERENCES_KEY = 'carreta.preferences';

const preferencesSchema = z.object({
  language: z.enum(['system', ...languageSchema.options]).default('system'),
  appearance: z.enum(['system', 'light', 'dark']).default('system'),
  printer: bluetoothPrinterSchema.nullable().default(null),
  paperWidth: z.enum(['58', '80']).default('58'),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES = preferencesSchema.parse({});

export async function loadPreferences(storage: KeyValueStorage): Promise<Preferences> {
  return preferencesSchema.parse(JSON.parse((await storage.getItem(PREFERENCES_KEY)) ?? '{}'));
}

export function savePreferences(storage: KeyValueStorage, preferences: Preferences): Promise<void> {
  return storage.setItem(PREFERENCES_KEY, JSON.stringify(preferences));
}

export function resolveLanguage({ language }: Preferences, deviceLanguageCode: string | null): Language {
  const deviceLanguage = deviceLanguageCode === 'es' ? 'es' : 'en';
  return language === 'system' ? deviceLanguage : language;
}
