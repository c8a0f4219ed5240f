import { once } from 'node:events';
import { createServer } from 'node:http';
import { Agent } from 'node:https';
import { connect } from 'node:net';
import { json } from 'node:stream/consumers';

import { deleteApp, initializeApp } from 'firebase-admin/app';

import { createFcmSender } from './fcmSender';

// The replies follow https://firebase.google.com/docs/cloud-messaging/error-codes.
const SUCCESS = { code: 200, body: { name: 'projects/demo-naptide/messages/1' } };

function createErrorReply(code, status, errorCode) {
  const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
  return { code, body: { error: { code, status, message: errorCode, details } } };
}

const message = {
  title: 'Mila fell asleep',
  body: 'Sleep started by Sam',
  channel: 'caregivers',
  data: { babyId: 'baby' },
};
let requests;
let replies;

const server = createServer(async (request, response) => {
  requests.push({ url: request.url, body: await json(request) });
  const { code, body } = replies.shift() ?? SUCCESS;
  response.writeHead(code, { 'content-type': 'application/json' }).end(JSON.stringify(body));
});

// The SDK has no setting for its host, so the agent connects every request to the mock instead.
const httpAgent = new Agent();
httpAgent.createConnection = () => connect(server.address().port, '127.0.0.1');
const credential = { getAccessToken: async () => ({ access_token: 'test', expires_in: 3600 }) };
const app = initializeApp({ projectId: 'demo-naptide', credential, httpAgent });
const sendPush = createFcmSender(() => app);

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
beforeEach(() => {
  requests = [];
  replies = [];
});
afterAll(() => Promise.all([deleteApp(app), once(server.close(), 'close')]));

it('sends a data message with the keys that expo-notifications reads', async () => {
  await sendPush('token', message);

  expect(requests).toEqual([
    {
      url: '/v1/projects/demo-naptide/messages:send',
      body: {
        message: {
          token: 'token',
          android: { priority: 'high', ttl: '3600s', collapse_key: 'baby' },
          data: {
            title: 'Mila fell asleep',
            message: 'Sleep started by Sam',
            channelId: 'caregivers',
            tag: 'baby',
            body: '{"babyId":"baby"}',
          },
        },
      },
    },
  ]);
});

it('reports an unregistered token', async () => {
  replies = [createErrorReply(404, 'NOT_FOUND', 'UNREGISTERED')];

  await expect(sendPush('token', message)).resolves.toBe('unregistered');
});

it('retries after UNAVAILABLE', async () => {
  replies = [createErrorReply(503, 'UNAVAILABLE', 'UNAVAILABLE')];

  await expect(sendPush('token', message)).resolves.toBe('sent');
});

it.each([
  [400, 'INVALID_ARGUMENT', 'INVALID_ARGUMENT'],
  [403, 'PERMISSION_DENIED', 'SENDER_ID_MISMATCH'],
  [429, 'RESOURCE_EXHAUSTED', 'QUOTA_EXCEEDED'],
  [500, 'INTERNAL', 'INTERNAL'],
])('rejects on %d %s', async (code, status, errorCode) => {
  replies = [createErrorReply(code, status, errorCode)];

  await expect(sendPush('token', message)).rejects.toThrow(errorCode);
});
