import { useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

export const SEARCH_DEBOUNCE_MS = 250;

interface Search {
  searchText: string;
  setSearchText(text: string): void;
  /** `searchText` once typing has paused. Clearing the text applies at once. */
  searchTerm: string;
}

export function useSearch(initialText = ''): Search {
  const [searchText, setSearchText] = useState(initialText);
  const [searchTerm, setSearchTerm] = useState(initialText);
  const scheduleSearchTerm = useDebouncedCallback(setSearchTerm, SEARCH_DEBOUNCE_MS);

  function changeSearchText(text: string): void {
    setSearchText(text);
    scheduleSearchTerm(text.trim());
    if (!text) {
      scheduleSearchTerm.flush();
    }
  }

  return { searchText, setSearchText: changeSearchText, searchTerm };
}
