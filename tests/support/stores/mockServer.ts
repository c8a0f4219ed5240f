import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

interface MockRequest {
  method: string;
  path: string;
  bearerToken: string;
}

interface MockReply {
  status: number;
  body?: unknown;
}

/** Serves `handleRequest` on a free loopback port. While `failure` is set, it answers every request. */
export async function startMockServer(handleRequest: (request: MockRequest) => MockReply) {
  const server = createServer(({ method = '', url = '', headers }, response) => {
    const request = {
      method,
      path: url.replace(/\?.*/, ''),
      bearerToken: headers.authorization?.split(' ')[1] ?? '',
    };
    mock.requests.push(request);
    const { status, body } = mock.failure ?? handleRequest(request);
    response.writeHead(status, { 'content-type': 'application/json', connection: 'close' });
    response.end(JSON.stringify(body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const mock = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests: [] as MockRequest[],
    failure: null as MockReply | null,
    stopServer: () => new Promise((resolve) => server.close(resolve)),
  };
  return mock;
}
