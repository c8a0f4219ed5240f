import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { countWords } from '../../domain/articles/readingTime';
import { ARTICLE_ASSETS } from './articleAssets';
import { ARTICLES } from './catalog';

const REQUIRED_TEXT = [
  {
    language: 'en',
    headings: ['What is happening', 'What to try tonight', 'How sure is the evidence?'],
    regressionCaveat: /no good evidence .*“leaps?”/,
  },
  {
    language: 'es',
    headings: ['Qué está pasando', 'Qué probar esta noche', '¿Qué solidez tiene la evidencia?'],
    regressionCaveat: /no hay pruebas sólidas .*«saltos?»/i,
  },
  {
    language: 'fr',
    headings: ['Ce qui se passe', 'À essayer ce soir', 'Que valent les preuves\u00A0?'],
    regressionCaveat: /pas de preuve solide .*«\sbonds?\s»/,
  },
];

describe.each(REQUIRED_TEXT)('articles in $language', ({ language, headings, regressionCaveat }) => {
  const readBody = (id) => readFileSync(ARTICLE_ASSETS[language][id], 'utf8');

  it('has exactly one file for each catalog entry', () => {
    const fileNames = readdirSync(path.join(__dirname, language)).filter((name) => name.endsWith('.md'));

    expect(fileNames.sort()).toEqual(ARTICLES.map(({ id }) => `${id}.md`).sort());
  });

  it.each(ARTICLES)('$id has 300 to 500 words', ({ id }) => {
    const wordCount = countWords(readBody(id));

    expect(wordCount).toBeGreaterThanOrEqual(300);
    expect(wordCount).toBeLessThanOrEqual(500);
  });

  it.each(ARTICLES)('$id has the three sections', ({ id }) => {
    expect(readBody(id).match(/^#.*/gm)).toEqual(headings.map((heading) => `## ${heading}`));
  });

  it.each(ARTICLES.filter(({ category }) => category === 'regression'))(
    '$id says that fixed dates and leaps lack evidence',
    ({ id }) => {
      expect(readBody(id)).toMatch(regressionCaveat);
    },
  );
});

it.each(ARTICLES)('$id has the same paragraphs and list items in each translation', ({ id }) => {
  const getOutline = (language) =>
    readFileSync(ARTICLE_ASSETS[language][id], 'utf8').replace(/^(##|-|>)?.+$/gm, '$1text');

  expect([getOutline('es'), getOutline('fr')]).toEqual([getOutline('en'), getOutline('en')]);
});

it('has at least 24 articles', () => {
  expect(ARTICLES.length).toBeGreaterThanOrEqual(24);
});

it('names a source for every article', () => {
  expect(ARTICLES.filter(({ sourceIds }) => sourceIds.length === 0)).toEqual([]);
});

it('keeps safe sleep and when to get help free', () => {
  expect(ARTICLES.filter(({ category }) => category === 'safety')).toMatchObject([
    { id: 'safeSleep', isPremium: false },
    { id: 'whenToGetHelp', isPremium: false },
  ]);
});
