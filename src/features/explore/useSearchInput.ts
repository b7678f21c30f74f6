import { useState } from 'react';

import { storageKeys } from '../../constants/storageKeys';
import { addRecentValue } from '../../hooks/useRecentValues';
import { convertToQuery, type SearchText, useSearchText } from '../../hooks/useSearchText';

/** Search text with a history, to which `submitText` adds the query. */
export interface SearchInput extends SearchText {
  isHistoryVisible: boolean;
  startEditing(): void;
}

export function recordSearch(text: string): void {
  const query = convertToQuery(text);
  if (query) {
    void addRecentValue(storageKeys.recentSearches, query);
  }
}

export function useSearchInput(isInitiallyEditing: boolean): SearchInput {
  const search = useSearchText();
  const [isEditing, setIsEditing] = useState(isInitiallyEditing);

  return {
    ...search,
    isHistoryVisible: isEditing && search.query === '',
    startEditing: () => setIsEditing(true),
    submitText(text) {
      search.submitText(text);
      setIsEditing(false);
      recordSearch(text);
    },
  };
}
