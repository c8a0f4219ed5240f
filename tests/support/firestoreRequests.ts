import type { Page, Request } from '@playwright/test';

const FIRESTORE_URL = /google\.firestore/;

const getBody = (request: Request) => request.postData() ?? '';

/** Delays the page's Firestore requests that contain `bodyText` until the returned function is called. */
export async function pauseFirestore(page: Page, bodyText = '') {
  const { promise, resolve } = Promise.withResolvers<void>();
  await page.route(FIRESTORE_URL, async (route, request) => {
    if (getBody(request).includes(encodeURIComponent(bodyText))) await promise;
    await route.fallback();
  });
  return resolve;
}

/** Fails the page's new queries by renaming their collection to one that has no security rule. */
export const failFirestoreQueries = (page: Page) =>
  page.route(FIRESTORE_URL, (route, request) =>
    route.continue({
      postData: getBody(request).replaceAll(encodeURIComponent('"collectionId":"'), '$&unknown'),
    }),
  );
