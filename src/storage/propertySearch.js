import { splitSearchWords } from '../domain/text';
import { selectJson } from './select';

const MAX_WORD_COUNT = 12;

/**
 * Returns FTS5 queries from the strictest to the loosest, so that "18" finds 18 before 180. This
 * ranks without scoring every match. Words hold only letters and digits, so quoting is enough.
 */
function createMatchQueries(words) {
  const exactTerms = words.map(word => `"${word}"`);
  const prefixTerms = exactTerms.map(term => `${term}*`);
  const parcelTerm = `"${words.join('')}"`;
  return new Set([
    parcelTerm,
    exactTerms.join(' '),
    [...exactTerms.slice(0, -1), ...prefixTerms.slice(-1)].join(' '),
    `${parcelTerm}*`,
    prefixTerms.join(' '),
  ]);
}

/** Finds properties by address or parcel, ignoring case, accents, punctuation and word order. */
export async function searchProperties(executor, text, limit) {
  const words = splitSearchWords(text).slice(0, MAX_WORD_COUNT);
  if (words.length === 0) {
    return [];
  }
  const propertiesById = new Map();
  for (const matchQuery of createMatchQueries(words)) {
    const matches = await selectJson(
      executor,
      `SELECT json FROM property WHERE row_id IN
        (SELECT rowid FROM property_search WHERE property_search MATCH ? LIMIT ?)`,
      [matchQuery, limit],
    );
    matches.forEach(property => propertiesById.set(property.id, property));
    if (propertiesById.size >= limit) {
      break;
    }
  }
  return [...propertiesById.values()].slice(0, limit);
}
