import { act, renderHook } from '@testing-library/react-native';

import { SEARCH_DEBOUNCE_MS, useSearch } from './useSearch';

function renderSearch(text) {
  const { result } = renderHook(useSearch);
  act(() => result.current.setSearchText(text));
  return result;
}

test('applies the trimmed text after the debounce delay', () => {
  const search = renderSearch(' 4821 ');
  expect(search.current.searchTerm).toBe('');

  act(() => jest.advanceTimersByTime(SEARCH_DEBOUNCE_MS));

  expect(search.current.searchTerm).toBe('4821');
});

test('does not restore a cleared term when typing resumes', () => {
  const search = renderSearch('4821');
  act(() => jest.advanceTimersByTime(SEARCH_DEBOUNCE_MS));

  act(() => search.current.setSearchText(''));
  act(() => search.current.setSearchText('R'));

  expect(search.current.searchTerm).toBe('');
});
