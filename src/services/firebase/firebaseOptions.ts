import type { FirebaseOptions } from 'firebase/app';

interface FirebaseEnvironment {
  EXPO_PUBLIC_FIREBASE_API_KEY: string | undefined;
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: string | undefined;
  EXPO_PUBLIC_FIREBASE_APP_ID: string | undefined;
}

export function parseFirebaseOptions(environment: FirebaseEnvironment): FirebaseOptions {
  const missingNames = Object.entries(environment)
    .filter(([, value]) => !value)
    .map(([name]) => name);
  if (missingNames.length > 0) {
    throw new Error(`Missing environment variables: ${missingNames.join(', ')}. See .env.example.`);
  }
  return {
    apiKey: environment.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: environment.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: environment.EXPO_PUBLIC_FIREBASE_APP_ID,
  };
}
