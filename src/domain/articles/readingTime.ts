const WORDS_PER_MINUTE = 200;

/** Markdown marks and lone punctuation are not words. */
export function countWords(markdown: string): number {
  return markdown.split(/\s+/).filter((token) => /[\wÀ-ÿ]/.test(token)).length;
}

export function getReadingMinutes(markdown: string): number {
  return Math.ceil(countWords(markdown) / WORDS_PER_MINUTE);
}
