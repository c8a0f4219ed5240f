import { parseFirebaseOptions } from './firebaseOptions';

it('names every missing environment variable', () => {
  const environment = {
    EXPO_PUBLIC_FIREBASE_API_KEY: undefined,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'naptide',
    EXPO_PUBLIC_FIREBASE_APP_ID: '',
  };

  expect(() => parseFirebaseOptions(environment)).toThrow(
    'EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_FIREBASE_APP_ID',
  );
});
