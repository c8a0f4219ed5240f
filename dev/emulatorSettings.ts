export const PROJECT_ID = 'demo-naptide';
export const LOOPBACK_HOST = '127.0.0.1';
export const EMULATOR_PORTS = { auth: 9099, firestore: 8080, functions: 5001 };
export const PREVIEW_PORT = 8090;
export const EMULATOR_FIREBASE_OPTIONS = { projectId: PROJECT_ID, apiKey: 'emulator', appId: 'emulator' };
