import Constants from 'expo-constants';

import { getBackendPorts } from './ports';

/** A development build has Metro's address in its manifest, and a browser in its location. */
const appUrl = new URL(`http://${Constants.expoConfig?.hostUri ?? location.host}`);
const { apiPort, inboxPort } = getBackendPorts(Number(appUrl.port));

export const API_URL = `http://${appUrl.hostname}:${apiPort}`;

/** The SMTP sink listens on loopback, so a phone cannot reach it. */
export const LAST_CODE_URL = `http://127.0.0.1:${inboxPort}/last-code`;
