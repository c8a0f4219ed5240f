import { TEST_PASSWORD } from '../../../dev/seed/testLogins';
import { createFakeServices } from '../../../tests/support/fakes/fakeServices';
import { createBaby, createEvent, MEMBER, OWNER, parseTime } from '../../../tests/support/fixtures';
import { flushPromises } from '../../../tests/support/session';
import { deleteAccount } from '../account/accountThunks';
import { selectBabies, selectHasNoBaby } from '../babies/babySelectors';
import { selectDiapers } from '../events/eventSelectors';
import { applyEventChanges } from '../events/eventThunks';
import { startSessions } from './startSessions';

const baby = createBaby();
const diaper = { type: 'diaper', time: parseTime('11:00'), kind: 'wet', note: null };
const stopFunctions = [];

afterEach(() => Promise.all(stopFunctions.splice(0).map((stopSessions) => stopSessions())));

async function launchApp(services) {
  const app = { session: undefined };
  const stopApp = startSessions(services, (session) => (app.session = session));
  stopFunctions.push(stopApp);
  await flushPromises();
  return { stopApp, getStore: () => app.session.store, getState: () => app.session.store.getState() };
}

async function switchUser(services, user) {
  services.auth.setUser(user);
  await flushPromises();
}

describe('cold start on a dead connection', () => {
  function silenceServer(services) {
    jest.spyOn(services.auth, 'subscribeToUser').mockReturnValue(() => {});
    jest.spyOn(services.server, 'subscribeToValue').mockReturnValue(() => {});
  }

  it('opens the cached log without waiting for Auth', async () => {
    const services = createFakeServices({ events: [createEvent(diaper)] });
    await (await launchApp(services)).stopApp();
    silenceServer(services);

    const { getState } = await launchApp(services);

    expect(selectBabies(getState())).toEqual([baby]);
    expect(selectDiapers(getState(), baby)).toMatchObject([diaper]);
  });

  it('does not conclude that the user has no baby', async () => {
    const services = createFakeServices();
    services.storage.rows.set('naptide:session', JSON.stringify(OWNER));
    silenceServer(services);

    const { getState } = await launchApp(services);

    expect(selectHasNoBaby(getState())).toBe(false);
  });
});

it('removes every row of a user who signs out with nothing queued', async () => {
  const services = createFakeServices({ events: [createEvent(diaper)] });
  await launchApp(services);

  await switchUser(services, null);

  expect([...services.storage.rows.keys()].filter((key) => !key.startsWith('naptide:device:'))).toEqual([]);
});

describe('sign-out with a queued event', () => {
  async function signOutWithQueuedEvent() {
    const services = createFakeServices();
    const app = await launchApp(services);
    services.network.setIsOnline(false);
    app.getStore().dispatch(applyEventChanges(baby.id, [{ operation: 'create', content: diaper }]));
    await switchUser(services, null);
    services.network.setIsOnline(true);
    return { services, ...app };
  }

  it('neither shows it to the next account nor sends it', async () => {
    const { services, getState } = await signOutWithQueuedEvent();

    await switchUser(services, MEMBER);

    expect(selectDiapers(getState(), baby)).toEqual([]);
    expect(services.server.revisions).toEqual([]);
  });

  it('sends it when the same user signs in again', async () => {
    const { services } = await signOutWithQueuedEvent();

    await switchUser(services, OWNER);

    expect(services.server.revisions).toMatchObject([{ ...diaper, updatedBy: OWNER.id }]);
  });
});

describe('account deletion', () => {
  async function deleteAccountAndListUserKeys(app, services) {
    await app.getStore().dispatch(deleteAccount(TEST_PASSWORD, 'request'));
    await flushPromises();
    return [...services.storage.rows.keys()].filter((key) => key.startsWith('naptide:user:'));
  }

  it('removes a queued event', async () => {
    const services = createFakeServices();
    jest.spyOn(services.events, 'writeRevision').mockReturnValue(new Promise(() => {}));
    const app = await launchApp(services);
    app.getStore().dispatch(applyEventChanges(baby.id, [{ operation: 'create', content: diaper }]));

    expect(await deleteAccountAndListUserKeys(app, services)).toEqual([]);
  });

  it('removes an outbox row that failed to load', async () => {
    const services = createFakeServices();
    services.storage.rows.set('naptide:user:owner:outbox', '{"truncated');
    const app = await launchApp(services);

    expect(await deleteAccountAndListUserKeys(app, services)).toEqual([]);
  });
});
