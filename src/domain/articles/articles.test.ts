import { groupArticlesByAge } from './articles';

const getIds = (articles) => articles.map(({ id }) => id);

it('has a current article for every week from birth to 3 years', () => {
  const allWeeks = Array.from({ length: 158 }, (_, week) => week);

  expect(allWeeks.filter((week) => groupArticlesByAge(week).current.length === 0)).toEqual([]);
});

it('puts a current regression before a stage that began later', () => {
  expect(getIds(groupArticlesByAge(20).current)).toEqual(['regression4Months', 'fourToThreeNaps']);
});

it.each([
  [14, 'upcoming'],
  [15, 'current'],
  [21, 'current'],
  [22, 'earlier'],
])('lists the 4-month regression at %i weeks as %s', (ageWeeks, group) => {
  expect(getIds(groupArticlesByAge(ageWeeks)[group])).toContain('regression4Months');
});

it('lists upcoming articles nearest first', () => {
  const startWeeks = groupArticlesByAge(0).upcoming.map(({ ageRange }) => ageRange.fromWeeks);

  expect(startWeeks).toEqual([...startWeeks].sort((first, second) => first - second));
});

it('lists earlier articles most recent first', () => {
  expect(getIds(groupArticlesByAge(20).earlier)).toEqual(['firstRhythm', 'dayAndNight', 'newbornSleep']);
});
