/** Newest-first lists of strings on the device, such as search queries and work IDs. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';

const MAXIMUM_VALUE_COUNT = 10;

interface RecentValues {
  /** Undefined until the list has been read. */
  values: string[] | undefined;
  replaceValues(values: string[]): void;
}

async function readValues(storageKey: string): Promise<string[]> {
  return JSON.parse((await AsyncStorage.getItem(storageKey)) ?? '[]');
}

async function writeValues(storageKey: string, values: string[]): Promise<void> {
  await AsyncStorage.setItem(storageKey, JSON.stringify(values.slice(0, MAXIMUM_VALUE_COUNT)));
}

export async function addRecentValue(storageKey: string, value: string): Promise<void> {
  const olderValues = await readValues(storageKey);
  await writeValues(storageKey, [...new Set([value, ...olderValues])]);
}

/** Reads the list once, on mount, so that its order stays fixed while it is on screen. */
export function useRecentValues(storageKey: string): RecentValues {
  const [values, setValues] = useState<string[]>();
  useEffect(() => {
    readValues(storageKey).then(setValues, () => setValues([]));
  }, [storageKey]);

  function replaceValues(newValues: string[]): void {
    setValues(newValues);
    void writeValues(storageKey, newValues);
  }

  return { values, replaceValues };
}
