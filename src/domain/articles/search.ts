const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

interface SearchDocument<Item> {
  item: Item;
  /** The title, summary and tags. A match here ranks above any match in `body`. */
  heading: string;
  body: string;
}

/** Returns lowercase words without accents or punctuation. */
function splitWords(text: string): string[] {
  const plainText = text.toLowerCase().normalize('NFD').replace(COMBINING_ACCENTS, '').replaceAll('œ', 'oe');
  return plainText.match(/[a-z0-9]+/g) ?? [];
}

/** Puts a space before each word, so that a substring search can match the start of a word. */
function normalizeText(text: string): string {
  return ` ${splitWords(text).join(' ')}`;
}

export function buildSearchIndex<Item>(documents: readonly SearchDocument<Item>[]): SearchDocument<Item>[] {
  return documents.map(({ item, heading, body }) => ({
    item,
    heading: normalizeText(heading),
    body: normalizeText(body),
  }));
}

/** Returns the items in which every word of `query` starts a word, those with more words in the heading first. */
export function searchIndex<Item>(index: readonly SearchDocument<Item>[], query: string): Item[] {
  const terms = splitWords(query).map((word) => ` ${word}`);
  if (terms.length === 0) return [];
  const countHeadingMatches = ({ heading }: SearchDocument<Item>) =>
    terms.filter((term) => heading.includes(term)).length;
  return index
    .filter(({ heading, body }) => terms.every((term) => heading.includes(term) || body.includes(term)))
    .sort((first, second) => countHeadingMatches(second) - countHeadingMatches(first))
    .map(({ item }) => item);
}
