import type { Page, Request } from '@playwright/test';

const FIRESTORE_URL = /google\.firestore/;

const getBody = (request: Request) => request.postData() ?? '';

/** Delays the page's Firestore requests until the returned function is called. */
export async function pauseFirestore(page: Page) {
  const { promise, resolve } = Promise.withResolvers<void>();
  await page.route(FIRESTORE_URL, (route) => promise.then(() => route.continue()));
  return resolve;
}

/** Blocks the page's Firestore messages from the first one that contains `text`. Earlier listeners stay connected. */
export async function blockFirestoreFrom(page: Page, text: string) {
  await page.route(FIRESTORE_URL, async (route, request) => {
    const body = new URLSearchParams(getBody(request));
    const messages = [...body].filter(([key]) => key.startsWith('req'));
    const blockedIndex = messages.findIndex(([, message]) => message.includes(text));
    if (blockedIndex === -1) return route.continue();

    // The SDK batches messages. The server gets the start of the batch, and the page gets no response.
    for (const [key] of messages.slice(blockedIndex)) body.delete(key);
    body.set('count', String(blockedIndex));
    await route.fetch({ postData: body.toString() });
  });
}

/** Fails the page's new queries by renaming their collection to one that has no security rule. */
export const failFirestoreQueries = (page: Page) =>
  page.route(FIRESTORE_URL, (route, request) =>
    route.continue({
      postData: getBody(request).replaceAll(encodeURIComponent('"collectionId":"'), '$&unknown'),
    }),
  );
