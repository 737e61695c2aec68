import { randomInt, randomUUID } from 'node:crypto';

import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

import {
  accountUpdateSchema,
  codeRequestSchema,
  verifyRequestSchema,
  type Account,
  type VerifyRequest,
} from '../contract/account';
import { FREE_ENTITLEMENT, type Entitlement } from '../contract/billing';
import { ERROR_STATUS_CODES, type ErrorResponse } from '../contract/errors';
import { lookupQuerySchema } from '../contract/registration';
import { supportRequestSchema, type SupportRequest } from '../contract/support';
import { PLANS } from '../server/src/plans';

export const TEST_EMAIL = 'driver@example.com';

export const PRO_ENTITLEMENT: Entitlement = {
  pro: true,
  plan: 'year',
  expiresAt: '2099-01-08T09:00:00.000Z',
  inTrial: false,
};

interface FakeResponse {
  status: number;
  data: unknown;
}

const EMPTY_RESPONSE: FakeResponse = { status: 204, data: '' };

export function createErrorResponse(code: ErrorResponse['code'], fields?: Partial<ErrorResponse>) {
  return { status: ERROR_STATUS_CODES[code], data: { code, message: code, ...fields } };
}

/**
 * An axios adapter that parses each request with the contract's schemas. It has no lockouts or rate
 * limits: `server/test` covers those, and `setNextResponse` supplies their responses.
 */
export class FakeBackend {
  /** Each request as method and path, such as `GET /me`. */
  readonly requestLog: string[] = [];
  readonly supportRequests: SupportRequest[] = [];
  readonly accountsByEmail = new Map<string, Account>();
  private readonly codesByEmail = new Map<string, string>();
  private readonly emailsByToken = new Map<string, string>();
  private readonly nextResponses = new Map<string, FakeResponse | 'timeout'>();

  readonly adapter: AxiosAdapter = async (config) => {
    const route = `${config.method?.toUpperCase() ?? ''} ${config.url ?? ''}`;
    this.requestLog.push(route);
    const result = this.nextResponses.get(route) ?? this.handleRequest(route, config);
    this.nextResponses.delete(route);

    if (result === 'timeout') {
      await new Promise((resolve) => setTimeout(resolve, config.timeout));
      throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED, config);
    }
    const response = { ...result, statusText: '', headers: {}, config };
    if (config.validateStatus?.(response.status)) return response;
    throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };

  /** Replaces the next response of `route`. `timeout` fails after the client's own timeout. */
  setNextResponse(route: string, response: FakeResponse | 'timeout') {
    this.nextResponses.set(route, response);
  }

  getMailedCode(email = TEST_EMAIL) {
    const code = this.codesByEmail.get(email);
    if (code === undefined) throw new Error(`No code was requested for ${email}`);
    return code;
  }

  /** Creates the account with `entitlement` unless it exists, and starts a session. */
  createSession(email = TEST_EMAIL, entitlement = FREE_ENTITLEMENT) {
    const account: Account = this.accountsByEmail.get(email) ?? {
      id: randomUUID(),
      email,
      language: 'en',
      createdAt: '2027-01-08T09:00:00.000Z',
      entitlement,
    };
    const token = randomUUID();
    this.accountsByEmail.set(email, account);
    this.emailsByToken.set(token, email);
    return { token, account };
  }

  expireSessions() {
    this.emailsByToken.clear();
  }

  private handleRequest(route: string, config: InternalAxiosRequestConfig): FakeResponse {
    const input: unknown = config.data ? JSON.parse(String(config.data)) : config.params;
    const token = String(config.headers.Authorization).replace('Bearer ', '');
    switch (route) {
      case 'GET /plans':
        return { status: 200, data: PLANS };
      case 'POST /auth/code':
        this.codesByEmail.set(codeRequestSchema.parse(input).email, String(randomInt(1e5, 1e6)));
        return EMPTY_RESPONSE;
      case 'POST /auth/verify':
        return this.verifyCode(verifyRequestSchema.parse(input));
      case 'POST /auth/sign-out':
        this.emailsByToken.delete(token);
        return EMPTY_RESPONSE;
      default:
        return this.handleSessionRequest(route, token, input);
    }
  }

  private verifyCode({ email, code }: VerifyRequest): FakeResponse {
    if (this.codesByEmail.get(email) !== code) {
      return createErrorResponse('invalidCode', { remainingAttemptCount: 4 });
    }
    this.codesByEmail.delete(email);
    return { status: 200, data: this.createSession(email) };
  }

  private handleSessionRequest(route: string, token: string, input: unknown): FakeResponse {
    const account = this.accountsByEmail.get(this.emailsByToken.get(token) ?? '');
    if (!account) return createErrorResponse('invalidSession');
    switch (route) {
      case 'GET /me':
        return { status: 200, data: account };
      case 'PATCH /me':
        return { status: 200, data: Object.assign(account, accountUpdateSchema.parse(input)) };
      case 'DELETE /me':
        this.accountsByEmail.delete(account.email);
        return EMPTY_RESPONSE;
      case 'POST /support':
        this.supportRequests.push(supportRequestSchema.parse(input));
        return EMPTY_RESPONSE;
      case 'GET /vehicles/lookup':
        return lookupQuerySchema.parse(input).reg === 'AB12CDE'
          ? { status: 200, data: { make: 'VOLKSWAGEN', year: 2018, fuel: 'diesel' } }
          : createErrorResponse('vehicleNotFound');
      default:
        return createErrorResponse('routeNotFound');
    }
  }
}
