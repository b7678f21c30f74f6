import AsyncStorage from '@react-native-async-storage/async-storage';
import { useLocales } from 'expo-localization';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
  useEffect,
  useLayoutEffect,
  useState,
} from 'react';
import { z } from 'zod';

import { storageKeys } from '../constants/storageKeys';
import { applyLanguage } from '../i18n';

const preferencesSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  language: z.enum(['system', 'en', 'ko']).catch('system'),
  hasPromptedForPush: z.boolean().catch(false),
});

export type Preferences = z.infer<typeof preferencesSchema>;

interface PreferencesContextValue {
  preferences: Preferences;
  updatePreferences(changes: Partial<Preferences>): void;
}

const DEFAULT_PREFERENCES: Preferences = {
  appearance: 'system',
  language: 'system',
  hasPromptedForPush: false,
};

const PreferencesContext = createContext<PreferencesContextValue>({
  preferences: DEFAULT_PREFERENCES,
  updatePreferences: () => {},
});

async function readPreferences(): Promise<Preferences> {
  const storedJson = await AsyncStorage.getItem(storageKeys.preferences);
  return preferencesSchema.parse({ ...DEFAULT_PREFERENCES, ...JSON.parse(storedJson ?? '{}') });
}

/** Device settings that outlive a sign-out. Renders nothing until they are loaded. */
export function PreferencesProvider({ children }: PropsWithChildren): ReactElement | null {
  const [preferences, setPreferences] = useState<Preferences | null>(null);
  const deviceLanguage = useLocales()[0].languageCode === 'ko' ? 'ko' : 'en';
  const chosenLanguage = preferences?.language ?? 'system';

  useEffect(() => {
    readPreferences().then(setPreferences, () => setPreferences(DEFAULT_PREFERENCES));
  }, []);

  useLayoutEffect(() => {
    applyLanguage(chosenLanguage === 'system' ? deviceLanguage : chosenLanguage);
  }, [chosenLanguage, deviceLanguage]);

  if (!preferences) {
    return null;
  }

  const updatePreferences = (changes: Partial<Preferences>): void => {
    const updatedPreferences = { ...preferences, ...changes };
    setPreferences(updatedPreferences);
    void AsyncStorage.setItem(storageKeys.preferences, JSON.stringify(updatedPreferences));
  };

  return (
    <PreferencesContext value={{ preferences, updatePreferences }}>{children}</PreferencesContext>
  );
}

export function usePreferences(): PreferencesContextValue {
  return useContext(PreferencesContext);
}
