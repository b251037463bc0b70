import type { Language } from '@carreta/domain/api/auth';
import { createContext, useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';
import { createTranslator } from '../locales/createTranslator';
import {
  DEFAULT_PREFERENCES,
  loadPreferences,
  resolveLanguage,
  savePreferences,
  type Preferences,
} from '../services/preferences';
import { darkTheme, lightTheme } from '../styles/theme';

interface PreferencesValue {
  preferences: Preferences;
  /** The language in effect, after resolving "system". */
  language: Language;
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
}

const PreferencesContext = createContext<PreferencesValue | null>(null);

export function usePreferences(): PreferencesValue {
  return useRequiredContext(PreferencesContext, 'PreferencesProvider');
}

/** Provides the stored language and appearance, and the translations and theme that follow from them. */
export function PreferencesProvider({ children }: PropsWithChildren): ReactNode {
  const { settingsStorage, languageCode } = useServices();
  const systemAppearance = useColorScheme();
  const [storedPreferences, setStoredPreferences] = useState<Preferences | null>(null);

  useEffect(() => {
    loadPreferences(settingsStorage).then(setStoredPreferences, (error: unknown) => {
      console.error('stored preferences are unreadable', error);
      setStoredPreferences(DEFAULT_PREFERENCES);
    });
  }, [settingsStorage]);

  const preferences = storedPreferences ?? DEFAULT_PREFERENCES;
  const language = resolveLanguage(preferences, languageCode);
  const appearance = preferences.appearance === 'system' ? systemAppearance : preferences.appearance;
  const translator = useMemo(() => createTranslator(language), [language]);
  const value = useMemo<PreferencesValue>(
    () => ({
      preferences,
      language,
      updatePreferences(changes) {
        const updated = { ...preferences, ...changes };
        setStoredPreferences(updated);
        return savePreferences(settingsStorage, updated);
      },
    }),
    [preferences, language, settingsStorage],
  );

  if (storedPreferences === null) {
    return null;
  }
  return (
    <PreferencesContext value={value}>
      <I18nextProvider i18n={translator}>
        <PaperProvider theme={appearance === 'dark' ? darkTheme.paper : lightTheme.paper}>
          {children}
        </PaperProvider>
      </I18nextProvider>
    </PreferencesContext>
  );
}
