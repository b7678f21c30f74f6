import debounce from 'lodash.debounce';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { storageKeys } from '../../constants/storageKeys';
import { addRecentValue } from '../../hooks/useRecentValues';
import { zListWorksQuery } from '../../services/api/generated/zod.gen';
import { Store } from '../../utils/Store';
import { normalizeText } from '../../utils/text';

const DEBOUNCE_DELAY_MS = 300;
const MAXIMUM_QUERY_LENGTH = zListWorksQuery.shape.query.unwrap().unwrap().maxLength ?? Infinity;
// A Hangul syllable that is still being composed: its initial consonant, as in "달항ㅇ", and the
// dots from which a Cheonjiin keypad builds a vowel.
const INCOMPLETE_SYLLABLE_PATTERN = /[ㄱ-ㅎ]?[\u318D\u119E-\u11A2]{0,2}$/;

export interface SearchInput {
  /** A store rather than state, so that a keystroke re-renders only the field that reads it. */
  textStore: Store<string>;
  /** The normalized text, updated after a pause in typing. */
  query: string;
  isHistoryVisible: boolean;
  startEditing(): void;
  changeText(text: string): void;
  /** Searches at once, records the query and closes the keyboard. */
  submitText(text: string): void;
}

function convertToQuery(text: string): string {
  return [...normalizeText(text)].slice(0, MAXIMUM_QUERY_LENGTH).join('');
}

export function recordSearch(text: string): void {
  const query = convertToQuery(text);
  if (query) {
    void addRecentValue(storageKeys.recentSearches, query);
  }
}

export function useSearchInput(isInitiallyEditing: boolean): SearchInput {
  const [textStore] = useState(() => new Store(''));
  const [query, setQuery] = useState('');
  const [isEditing, setIsEditing] = useState(isInitiallyEditing);
  const [scheduleQuery] = useState(() => debounce(setQuery, DEBOUNCE_DELAY_MS));
  useEffect(() => scheduleQuery.cancel, [scheduleQuery]);

  return {
    textStore,
    query,
    isHistoryVisible: isEditing && query === '',
    startEditing: () => setIsEditing(true),
    changeText(text) {
      textStore.setValue(text);
      scheduleQuery(convertToQuery(text.replace(INCOMPLETE_SYLLABLE_PATTERN, '')));
      if (text === '') {
        scheduleQuery.flush();
      }
    },
    submitText(text) {
      textStore.setValue(text);
      scheduleQuery.cancel();
      setQuery(convertToQuery(text));
      setIsEditing(false);
      recordSearch(text);
      Keyboard.dismiss();
    },
  };
}
