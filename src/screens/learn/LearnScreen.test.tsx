import { screen } from '@testing-library/react-native';

import { createBaby, createSleep } from '../../../tests/support/fixtures';
import { pressButton, pressControl, renderApp, typeText } from '../../../tests/support/renderApp';

const FREE_TIER = { babies: [createBaby({ premiumExpiresAt: null })] };

async function openLearn(scenario = {}) {
  const services = await renderApp(scenario);
  await pressControl('tab', 'Learn');
  return services;
}

async function openKnowledge(scenario = {}) {
  const services = await openLearn(scenario);
  await pressControl('radio', 'Knowledge & tools');
  return services;
}

describe('development', () => {
  it('highlights the current regression', async () => {
    await openLearn();

    expect(
      await screen.findByRole('button', { name: /4-month regression likely now.*2 min read/ }),
    ).toBeVisible();
  });

  it('counts down to an article that is coming up', async () => {
    await openLearn();

    expect(screen.getByRole('button', { name: /6-month regression.*In about 4 weeks/ })).toBeVisible();
  });

  it('follows adjusted age', async () => {
    await openLearn({ babies: [createBaby({ birthDate: '2026-08-22', dueDate: '2026-10-17' })] });

    expect(
      screen.getByRole('button', { name: /12 weeks adjusted.*The first signs of a rhythm/ }),
    ).toBeVisible();
  });
});

describe('the notice on Today', () => {
  const morning = { now: '07:30', events: [createSleep('yesterday 19:30', '07:00')] };

  it('is hidden at night', async () => {
    await renderApp({ now: '02:10', events: [createSleep('yesterday 19:30', '02:00')] });

    await screen.findByText('Sleep, last 24 h');

    expect(screen.queryByText(/likely now/)).toBeNull();
  });

  it('goes away once the article is read', async () => {
    await renderApp(morning);

    await pressButton(/4-month regression likely now/);
    await screen.findByRole('heading', { name: 'What to try tonight' });
    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /Start sleep/ })).toBeVisible();
    expect(screen.queryByText(/likely now/)).toBeNull();
  });

  it('goes away when it is dismissed', async () => {
    await renderApp(morning);
    await screen.findByText(/4-month regression likely now/);

    await pressButton('Dismiss');

    expect(screen.queryByText(/likely now/)).toBeNull();
  });

  it('does not offer a locked article', async () => {
    await renderApp({ ...morning, babies: [createBaby({ ageWeeks: 38, premiumExpiresAt: null })] });
    await screen.findByText('Sleep, last 24 h');

    expect(screen.queryByText(/likely now/)).toBeNull();
  });
});

describe('the reader', () => {
  it('shows the body in the app’s language', async () => {
    await renderApp({ locale: { languageTags: ['fr-FR'] } });
    await pressControl('tab', 'Conseils');

    await pressButton(/Régression des 4 mois/);

    expect(await screen.findByRole('heading', { name: 'À essayer ce soir' })).toBeVisible();
  });

  it('opens a source', async () => {
    const { device } = await openLearn();
    await pressButton(/^8-month regression/);

    await pressButton(/^Scher & Cohen, 2015/);

    expect(device.openedUrls).toEqual(['https://doi.org/10.1111/mono.12145']);
  });

  it('retries after a failed read', async () => {
    const { device } = await openKnowledge();
    jest.spyOn(device, 'readTextAsset').mockRejectedValueOnce(new Error('cache directory is full'));
    await pressButton(/^Safe sleep/);

    await pressButton('Try again');

    expect(await screen.findByText(/^On the back, in their own crib/)).toBeVisible();
  });

  it('shows safe sleep without Premium', async () => {
    await openKnowledge(FREE_TIER);

    await pressButton(/^Safe sleep/);

    expect(await screen.findByText(/^On the back, in their own crib/)).toBeVisible();
  });

  it('withholds the body of a Premium article without Premium', async () => {
    await openKnowledge(FREE_TIER);

    await pressButton(/^Short naps/);
    await screen.findByText('2 min read');

    expect(screen.queryByText('What to try tonight')).toBeNull();
  });
});

describe('search', () => {
  it('finds a word that only a body contains', async () => {
    await openKnowledge();

    await typeText('Search articles', 'PEEKABOO');

    expect(await screen.findByRole('button', { name: /^Separation anxiety/ })).toBeVisible();
  });

  it('returns to the library from an empty result', async () => {
    await openKnowledge();
    await typeText('Search articles', 'xylophone');

    await pressButton('Browse articles');

    expect(screen.getByRole('heading', { name: 'Everyday sleep' })).toBeVisible();
  });
});

describe('the wake-window calculator', () => {
  async function openCalculator(scenario) {
    await openKnowledge(scenario);
    await pressButton(/^Wake-window calculator/);
  }

  it('starts at the baby’s age', async () => {
    await openCalculator();

    expect(screen.getByText('1 h 40 m – 2 h 20 m')).toBeVisible();
  });

  it('jumps to an age in months', async () => {
    await openCalculator();

    await pressControl('radio', '12 months');

    expect(screen.getByText('3 h 15 m – 4 h 15 m')).toBeVisible();
  });

  it('steps into the next row of the age table', async () => {
    await openCalculator({ babies: [createBaby({ ageWeeks: 21 })] });

    await pressButton('One week older');

    expect(screen.getByText('2 h – 2 h 45 m')).toBeVisible();
  });

  it('does not go below the first week', async () => {
    await openCalculator({ babies: [createBaby({ ageWeeks: 0 })] });

    expect(screen.getByRole('button', { name: 'One week younger' })).toBeDisabled();
  });
});
