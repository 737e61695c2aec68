export const DEFAULT_METRO_PORT = 8081;

/**
 * The local backend listens just above the port that serves the app, so the app finds it from its
 * own address in a browser, on a phone and in Playwright.
 */
export function getBackendPorts(appPort: number): { apiPort: number; inboxPort: number } {
  return { apiPort: appPort + 1, inboxPort: appPort + 2 };
}
