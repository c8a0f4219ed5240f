import { generateKeyPairSync, verify } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http2';
import { connect } from 'node:net';
import { json } from 'node:stream/consumers';

import { createApnsSender } from './apnsSender';

const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const message = {
  title: 'Mila fell asleep',
  body: 'Sleep started by Sam',
  channel: 'caregivers',
  data: { babyId: 'baby' },
};
const sessions = [];
let requests;
let replies;
let sendPush;

// The replies follow Apple's "Handling notification responses from APNs".
const server = createServer(async (request, response) => {
  requests.push({ headers: request.headers, body: await json(request) });
  const { status, ...error } = replies.shift() ?? { status: 200 };
  response.writeHead(status).end(status === 200 ? '' : JSON.stringify(error));
}).on('session', (session) => sessions.push(session));

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
beforeEach(() => {
  requests = [];
  replies = [];
  sendPush = createApnsSender(() => ({
    token: { key: privateKey.export({ type: 'pkcs8', format: 'pem' }), keyId: 'KEY', teamId: 'TEAM' },
    address: '127.0.0.1',
    port: server.address().port,
    // Passed on to `http2.connect`, so that the mock needs no certificate.
    createConnection: () => connect(server.address().port, '127.0.0.1'),
  }));
});
afterEach(() => sessions.splice(0).forEach((session) => session.destroy()));
afterAll(() => new Promise((resolve) => server.close(resolve)));

it('sends an alert that also starts the background task', async () => {
  await sendPush('a1b2', message);

  expect(requests[0].body).toEqual({
    aps: {
      alert: { title: 'Mila fell asleep', body: 'Sleep started by Sam' },
      sound: 'default',
      'content-available': 1,
      'thread-id': 'baby',
    },
    body: { babyId: 'baby' },
  });
});

it('addresses the device and the app', async () => {
  await sendPush('a1b2', message);

  expect(requests[0].headers).toMatchObject({
    ':method': 'POST',
    ':path': '/3/device/a1b2',
    'apns-topic': 'app.naptide',
    'apns-push-type': 'alert',
    'apns-collapse-id': 'baby',
  });
});

it('signs the provider token with the private key', async () => {
  await sendPush('a1b2', message);

  const [header, claims, signature] = requests[0].headers.authorization.replace('bearer ', '').split('.');
  const key = { key: publicKey, dsaEncoding: 'ieee-p1363' };
  expect(verify('sha256', Buffer.from(`${header}.${claims}`), key, Buffer.from(signature, 'base64url'))).toBe(
    true,
  );
});

it('omits the sound of a silent message', async () => {
  await sendPush('a1b2', { ...message, channel: 'silent' });

  expect(requests[0].body.aps).not.toHaveProperty('sound');
});

it('keeps a malformed token inside the device path', async () => {
  await sendPush('a/b', message);

  expect(requests[0].headers[':path']).toBe('/3/device/a%2Fb');
});

it('reuses its connection', async () => {
  await sendPush('a1b2', message);
  await sendPush('c3d4', message);

  expect(sessions).toHaveLength(1);
});

it.each(['Unregistered', 'ExpiredToken'])('reports an unregistered token on 410 %s', async (reason) => {
  replies = [{ status: 410, reason, timestamp: 1799500000000 }];

  await expect(sendPush('a1b2', message)).resolves.toBe('unregistered');
});

it.each([
  [400, 'BadDeviceToken'],
  [400, 'DeviceTokenNotForTopic'],
  [403, 'InvalidProviderToken'],
])('rejects on %d %s', async (status, reason) => {
  replies = [{ status, reason }];

  await expect(sendPush('a1b2', message)).rejects.toThrow(`APNs returned status ${status}: ${reason}`);
});

it.each([
  [403, 'ExpiredProviderToken'],
  [429, 'TooManyRequests'],
  [500, 'InternalServerError'],
  [503, 'ServiceUnavailable'],
])('retries after %d %s', async (status, reason) => {
  replies = [{ status, reason }];

  await expect(sendPush('a1b2', message)).resolves.toBe('sent');
});
