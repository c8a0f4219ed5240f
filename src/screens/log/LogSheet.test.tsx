import { act, screen } from '@testing-library/react-native';

import { createDiaper, createFeeding } from '../../../tests/support/careEvents';
import { createBaby, parseTime } from '../../../tests/support/fixtures';
import {
  advanceTo,
  pickValue,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../../tests/support/renderApp';

const OUNCE_LOCALE = { usesOunces: true };

describe('diaper', () => {
  it('is logged in two taps', async () => {
    const { server } = await renderApp({ now: '12:48' });

    await pressButton('Diaper');
    await pressButton('Save');

    expect(server.revisions).toMatchObject([{ type: 'diaper', kind: 'wet', time: parseTime('12:48') }]);
  });

  it('saves the kind, a recent time and the note', async () => {
    const { server } = await renderApp({ now: '12:48' });
    await pressButton('Diaper');

    await pressControl('radio', 'Both');
    await pressControl('radio', '15 m ago');
    await typeText('Add a note', ' Rash ');
    await pressButton('Save');

    expect(server.revisions).toMatchObject([{ kind: 'both', time: parseTime('12:33'), note: 'Rash' }]);
  });

  it.each([
    ['12:49', true],
    ['12:53', false],
  ])('opened at 12:48, at %s has "Now" selected: %s', async (now, isExpectedSelected) => {
    const services = await renderApp({ now: '12:48' });
    await pressButton('Diaper');

    await advanceTo(services, now);

    expect(screen.getByRole('radio', { name: 'Now', checked: isExpectedSelected })).toBeVisible();
  });

  it('names the baby in the toast when there are several', async () => {
    await renderApp({ babies: [createBaby(), createBaby({ id: 'leo', name: 'Leo' })] });
    await pressButton('Diaper');

    await pressButton('Save');

    expect(screen.getByText('Diaper saved · Mila')).toBeOnTheScreen();
  });

  it('is removed by undo', async () => {
    const { server } = await renderApp();
    await pressButton('Diaper');
    await pressButton('Save');

    await pressButton('Undo');

    expect(server.revisions.at(-1)).toMatchObject({ id: server.revisions[0].id, deleted: true });
  });

  it('refuses a time six minutes ahead', async () => {
    await renderApp({ now: '12:48' });
    await pressButton('Diaper');

    await pickValue('When date', '2027-01-09');
    await pickValue('When time', '12:54');
    await pressButton('Save');

    expect(screen.getByRole('alert', { name: 'This time is in the future' })).toBeVisible();
  });
});

describe('feeding', () => {
  it('repeats the last bottle in two taps', async () => {
    const { server } = await renderApp({ now: '12:48', events: [createFeeding('09:00', { amountMl: 120 })] });

    await pressButton('Feeding');
    await pressButton('Save');

    expect(server.revisions[1]).toMatchObject({ kind: 'bottle', amountMl: 120, time: parseTime('12:48') });
  });

  it('saves the other breast with a duration and no amount', async () => {
    const events = [
      createFeeding('06:00', { amountMl: 120 }),
      createFeeding('09:00', { kind: 'breastLeft' }),
    ];
    const { server } = await renderApp({ events });
    await pressButton('Feeding');

    await typeText('Duration in minutes', '12');
    await pressButton('Save');

    expect(server.revisions[2]).toMatchObject({ kind: 'breastRight', durationMin: 12, amountMl: null });
  });

  it('steps the amount by 10 ml', async () => {
    await renderApp({ events: [createFeeding('09:00', { amountMl: 120 })] });
    await pressButton('Feeding');

    await pressButton('Increase');

    expect(screen.getByLabelText('Amount in ml')).toHaveDisplayValue('130');
  });

  it.each([
    ['4', '4'],
    ['4,5', '4.5'],
  ])('reopens %s typed ounces as %s', async (typedText, expectedText) => {
    await renderApp({ locale: OUNCE_LOCALE });
    await pressButton('Feeding');
    await typeText('Amount in oz', typedText);
    await pressButton('Save');

    await pressButton(/^Fed/);

    expect(screen.getByLabelText('Amount in oz')).toHaveDisplayValue(expectedText);
  });

  it('keeps untouched quantities when the note is edited in ounces', async () => {
    const events = [createFeeding('09:00', { amountMl: 100, durationMin: 9 })];
    const { server } = await renderApp({ locale: OUNCE_LOCALE, events });
    await pressButton(/^Fed/);

    await typeText('Add a note', 'Formula');
    await pressButton('Save');

    expect(server.revisions[1]).toMatchObject({ amountMl: 100, durationMin: 9, note: 'Formula' });
  });

  it.each([
    ['501', 'Enter an amount from 0 to 500 ml (16.9 oz)'],
    ['1,000', 'Enter only a number, with at most two decimals'],
  ])('refuses the amount %s', async (typedText, expectedMessage) => {
    await renderApp();
    await pressButton('Feeding');

    await typeText('Amount in ml', typedText);
    await pressButton('Save');

    expect(screen.getByRole('alert', { name: expectedMessage })).toBeVisible();
  });

  it('keeps a typed amount across a change of kind', async () => {
    await renderApp();
    await pressButton('Feeding');
    await typeText('Amount in ml', '95');

    await pressControl('radio', 'Solids');
    await pressControl('radio', 'Bottle');

    expect(screen.getByLabelText('Amount in ml')).toHaveDisplayValue('95');
  });

  it('says so when the entry was deleted during the edit', async () => {
    const feeding = createFeeding('09:00');
    const { events } = await renderApp({ events: [feeding] });
    await pressButton(/^Fed/);
    await act(() => events.writeRevision({ ...feeding, deleted: true, updatedBy: 'member' }));

    await pressButton('Save');

    expect(screen.getByText('This entry was deleted on another phone')).toBeOnTheScreen();
  });
});

describe('type switch', () => {
  it('replaces an untouched form without a question', async () => {
    await renderApp();
    await pressButton('Feeding');

    await pressControl('radio', 'Diaper');

    expect(screen.getByText('Log a diaper')).toBeVisible();
  });

  it.each([
    ['Keep editing', 'Unsaved'],
    ['Discard', ''],
  ])('after "%s", leaves the note as "%s"', async (answer, expectedNote) => {
    await renderApp();
    await pressButton('Feeding');
    await typeText('Add a note', 'Unsaved');

    await pressControl('radio', 'Diaper');
    await pressButton(answer);

    expect(screen.getByLabelText('Add a note')).toHaveDisplayValue(expectedNote);
  });
});

describe('care summary', () => {
  it('shows the time since the last feeding', async () => {
    await renderApp({
      now: '12:48',
      events: [createFeeding('11:50', { amountMl: 120 }), createFeeding('08:00')],
    });

    expect(screen.getByRole('button', { name: /^Fed/ })).toHaveTextContent(/58 m agoBottle · 120 ml/);
  });

  it.each([
    ['12:48', /1 h 5 m ago/],
    ['tomorrow 13:00', /1 day ago/],
  ])('at %s, shows a diaper from 11:43 as %s', async (now, expectedText) => {
    const services = await renderApp({ now: '11:43', events: [createDiaper('11:43')] });

    await advanceTo(services, now);

    expect(screen.getByRole('button', { name: /^Changed/ })).toHaveTextContent(expectedText);
  });
});
