import { flattenObject, mapValues } from 'es-toolkit/object';

import { TRANSLATIONS } from './i18n';

const getPlaceholders = (text) =>
  [...new Set(text.match(/{{\w+}}/g))].filter((name) => name !== '{{count}}').sort();
const getPlaceholdersByKey = (language) => mapValues(flattenObject(TRANSLATIONS[language]), getPlaceholders);

it.each(['es', 'fr'])('has the keys and placeholders of English in %s', (language) => {
  expect(getPlaceholdersByKey(language)).toEqual(getPlaceholdersByKey('en'));
});
