import firebaseConfig from '../../firebase.dev.json';

/** The `demo-` prefix stops the Firebase CLI and SDKs from reaching a real project. */
export const PROJECT_ID = 'demo-tallgrass';
export const FIREBASE_OPTIONS = { projectId: PROJECT_ID, apiKey: 'emulator', appId: 'emulator' };
export const LOOPBACK_HOST = '127.0.0.1';
export const DEFAULT_WEB_PORT = 8081;

export function getPorts(offset: number) {
  const { auth, firestore, functions, hub, logging, eventarc, tasks } = firebaseConfig.emulators;
  return {
    auth: auth.port + offset,
    firestore: firestore.port + offset,
    firestoreWebsocket: firestore.websocketPort + offset,
    functions: functions.port + offset,
    hub: hub.port + offset,
    logging: logging.port + offset,
    eventarc: eventarc.port + offset,
    tasks: tasks.port + offset,
    web: DEFAULT_WEB_PORT + offset,
  };
}

export function getFunctionsUrl(host: string, port: number): string {
  return `http://${host}:${port}/${PROJECT_ID}/us-central1`;
}
