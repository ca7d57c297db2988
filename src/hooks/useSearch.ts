import { useState } from 'react';
import { useDebounce } from 'use-debounce';

export const SEARCH_DEBOUNCE_MS = 250;

interface Search {
  searchText: string;
  setSearchText(text: string): void;
  /** `searchText` once typing has paused. Clearing the text applies at once. */
  searchTerm: string;
}

export function useSearch(): Search {
  const [searchText, setSearchText] = useState('');
  const [debouncedText] = useDebounce(searchText.trim(), SEARCH_DEBOUNCE_MS);
  return { searchText, setSearchText, searchTerm: searchText ? debouncedText : '' };
}
