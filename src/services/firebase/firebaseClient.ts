import { initializeApp, type FirebaseApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, httpsCallable, type Functions } from 'firebase/functions';

import { SECOND_MS } from '../../domain/time/duration';
import { rethrowAsAppError } from './firebaseErrors';

const CALL_TIMEOUT_MS = 60 * SECOND_MS;

export interface FirebaseClient {
  app: FirebaseApp;
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function createFirebaseClient(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): FirebaseClient {
  const app = initializeApp(options, appName);
  const auth = initializeAuth(app, { persistence });
  return { app, auth, firestore: getFirestore(app), functions: getFunctions(app) };
}

/** Calls a Cloud Function. The server recognizes a retry by `data.requestId`. */
export async function callFunction<Result>(
  { functions }: FirebaseClient,
  name: string,
  data: Record<string, unknown> & { requestId: string },
): Promise<Result> {
  const sendRequest = httpsCallable<unknown, Result>(functions, name, { timeout: CALL_TIMEOUT_MS });
  return (await sendRequest(data).catch(rethrowAsAppError)).data;
}
