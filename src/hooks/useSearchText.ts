import debounce from 'lodash.debounce';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { zListWorksQuery } from '../services/api/generated/zod.gen';
import { Store } from '../utils/Store';
import { normalizeText } from '../utils/text';

const DEBOUNCE_DELAY_MS = 300;
const MAXIMUM_QUERY_LENGTH = zListWorksQuery.shape.query.unwrap().unwrap().maxLength ?? Infinity;
// A Hangul syllable that is still being composed: its initial consonant, as in "달항ㅇ", and the
// dots from which a Cheonjiin keypad builds a vowel.
const INCOMPLETE_SYLLABLE_PATTERN = /[ㄱ-ㅎ]?[\u318D\u119E-\u11A2]{0,2}$/;

export interface SearchText {
  /** A store rather than state, so that a keystroke re-renders only the field that reads it. */
  textStore: Store<string>;
  /** The normalized text, updated after a pause in typing. */
  query: string;
  changeText(text: string): void;
  /** Searches at once and closes the keyboard. */
  submitText(text: string): void;
}

export function convertToQuery(text: string): string {
  return [...normalizeText(text)].slice(0, MAXIMUM_QUERY_LENGTH).join('');
}

/** The state of a SearchField. */
export function useSearchText(): SearchText {
  const [textStore] = useState(() => new Store(''));
  const [query, setQuery] = useState('');
  const [scheduleQuery] = useState(() => debounce(setQuery, DEBOUNCE_DELAY_MS));
  useEffect(() => scheduleQuery.cancel, [scheduleQuery]);

  return {
    textStore,
    query,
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
      Keyboard.dismiss();
    },
  };
}
