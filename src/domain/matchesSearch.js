import { splitSearchWords } from './text';

/** Whether each word of `searchText` starts a word of `text`, ignoring case and accents. */
export function matchesSearch(text, searchText) {
  const words = splitSearchWords(text);
  return splitSearchWords(searchText).every(prefix =>
    words.some(word => word.startsWith(prefix)),
  );
}
