// The Firestore emulator closes connections that Node's `fetch` keeps for reuse, which fails a later request
// with UND_ERR_SOCKET. So each request gets its own connection.
const sendRequest = globalThis.fetch;

globalThis.fetch = (input, init) => {
  const headers = new Headers(input instanceof Request ? input.headers : init?.headers);
  headers.set('Connection', 'close');
  return sendRequest(input, { ...init, headers });
};
