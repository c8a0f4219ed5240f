import { buildSearchIndex, searchIndex } from './search';

const index = buildSearchIndex([
  { item: 'daycare', heading: 'La crèche', body: 'Une **sieste** courte allonge l’éveil. Le cœur y est.' },
  { item: 'naps', heading: 'Les siestes courtes', body: 'Un cycle dure 30 minutes.' },
  { item: 'cues', heading: 'Señales de sueño', body: 'Bostezos.' },
]);

it.each([
  ['ignores missing accents', 'sueno', ['cues']],
  ['ignores case', 'CRÈCHE', ['daycare']],
  ['accepts decomposed accents', 'cre\u0300che', ['daycare']],
  ['accepts a straight apostrophe', "l'eveil", ['daycare']],
  ['accepts a ligature as two letters', 'coeur', ['daycare']],
  ['searches bodies', 'bostezos', ['cues']],
  ['requires every word, in any order', ' cycle   sieste ', ['naps']],
  ['matches only the start of a word', 'este', []],
  ['ranks a heading match above a body match', 'sieste', ['naps', 'daycare']],
  ['finds nothing for punctuation alone', '.*(', []],
])('%s', (_name, query, expectedItems) => {
  expect(searchIndex(index, query)).toEqual(expectedItems);
});
