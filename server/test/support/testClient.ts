import { errorResponseSchema } from '../../../contract/errors.ts';

export const EMAIL = 'driver@example.com';

interface RequestOptions {
  token?: string;
  /** A string is sent unchanged, and an object as JSON. */
  body?: object | string;
  headers?: Record<string, string>;
}

export function createTestClient(baseUrl: string) {
  async function sendRequest(method: string, path: string, options: RequestOptions = {}) {
    const { token, body, headers } = options;
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(token !== undefined && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: typeof body === 'object' ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    const responseBody: unknown = text === '' ? null : JSON.parse(text);
    return { status: response.status, headers: response.headers, body: responseBody };
  }

  return {
    sendRequest,
    requestCode: (email = EMAIL, language = 'en') =>
      sendRequest('POST', '/auth/code', { body: { email, language } }),
    verifyCode: (code: string, email = EMAIL) =>
      sendRequest('POST', '/auth/verify', { body: { email, code } }),
  };
}

export function parseError(response: { body: unknown }) {
  return errorResponseSchema.parse(response.body);
}

export function getWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

/** Sends `requestCount` requests in parallel, and counts the responses by status. */
export async function countStatuses(
  requestCount: number,
  sendRequest: (index: number) => Promise<{ status: number }>,
) {
  const requests = Array.from({ length: requestCount }, (_, index) => sendRequest(index));
  const counts: Record<number, number> = {};
  for (const { status } of await Promise.all(requests)) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}
