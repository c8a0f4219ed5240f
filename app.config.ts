import type { ConfigContext } from 'expo/config';

/** Adds to app.json the path of the Firebase project's file, from which Android gets its push token. */
export default function createConfig({ config }: ConfigContext) {
  return { ...config, android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_JSON } };
}
