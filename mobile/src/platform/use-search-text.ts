import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 150;
const LONGEST_SEARCH = 100;

/** What to ask the server for: the text of a search box, once the typing pauses. */
export function useSearchText(typed: string) {
  const text = typed.trim().slice(0, LONGEST_SEARCH);
  const [search, setSearch] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSearch(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return search;
}
