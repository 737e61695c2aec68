import axios, { type AxiosAdapter, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import type { ZodType } from 'zod';

import {
  accountSchema,
  sessionSchema,
  type Account,
  type AccountLanguage,
  type CodeRequest,
  type VerifyRequest,
} from '../../../contract/account';
import { planListSchema, type Plan } from '../../../contract/billing';
import { registeredVehicleSchema, type RegisteredVehicle } from '../../../contract/registration';
import type { SupportRequest } from '../../../contract/support';
import type { NetworkStatus } from '../device/networkStatus';
import type { TokenStore } from '../device/tokenStore';
import { ApiError, convertToApiError, getApiFailure } from './apiError';

const REQUEST_TIMEOUT_MS = 15_000;

interface ApiClientOptions {
  baseUrl: string;
  tokenStore: TokenStore;
  networkStatus: NetworkStatus;
  /** Replaces the HTTP implementation of axios. */
  adapter?: AxiosAdapter;
}

function parseResponse<Body>(schema: ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  throw new ApiError({ code: 'invalidResponse', message: result.error.message });
}

/** Rejects a page that a captive portal returned in place of the server's empty response. */
function assertEmptyResponse(body: unknown): void {
  if (body) throw new ApiError({ code: 'invalidResponse', message: 'Expected an empty body' });
}

/** The backend API. It owns the session token, and rejects with `ApiError` when a call fails. */
export class ApiClient {
  private readonly http: AxiosInstance;
  private readonly tokenStore: TokenStore;
  private readonly networkStatus: NetworkStatus;
  private readonly sessionExpiryListeners = new Set<() => void>();

  constructor({ baseUrl, tokenStore, networkStatus, adapter }: ApiClientOptions) {
    this.http = axios.create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS, adapter });
    this.tokenStore = tokenStore;
    this.networkStatus = networkStatus;
  }

  /** Calls `listener` when the server rejects the stored token. Returns its removal function. */
  addSessionExpiryListener(listener: () => void): () => void {
    this.sessionExpiryListeners.add(listener);
    return () => this.sessionExpiryListeners.delete(listener);
  }

  async requestCode(data: CodeRequest): Promise<void> {
    assertEmptyResponse(await this.sendRequest({ method: 'POST', url: '/auth/code', data }));
  }

  async verifyCode(data: VerifyRequest): Promise<Account> {
    const body = await this.sendRequest({ method: 'POST', url: '/auth/verify', data });
    const { token, account } = parseResponse(sessionSchema, body);
    await this.tokenStore.setToken(token);
    return account;
  }

  /** Deletes the token without waiting for the network. A session that is not revoked expires. */
  async signOut(): Promise<void> {
    const token = await this.tokenStore.getToken();
    if (token === null) return;
    await this.tokenStore.deleteToken();
    const revocationRequest = { method: 'POST', url: '/auth/sign-out', data: {} };
    this.sendRequest(revocationRequest, token).catch(() => undefined);
  }

  async getAccount(): Promise<Account> {
    return parseResponse(accountSchema, await this.sendSessionRequest({ url: '/me' }));
  }

  async updateLanguage(language: AccountLanguage): Promise<Account> {
    const body = await this.sendSessionRequest({ method: 'PATCH', url: '/me', data: { language } });
    return parseResponse(accountSchema, body);
  }

  async deleteAccount(): Promise<void> {
    assertEmptyResponse(await this.sendSessionRequest({ method: 'DELETE', url: '/me' }));
  }

  async getPlans(): Promise<Plan[]> {
    return parseResponse(planListSchema, await this.sendRequest({ url: '/plans' }));
  }

  async lookUpRegistration(registration: string): Promise<RegisteredVehicle> {
    const request = { url: '/vehicles/lookup', params: { reg: registration } };
    return parseResponse(registeredVehicleSchema, await this.sendSessionRequest(request));
  }

  async sendSupportMessage(data: SupportRequest): Promise<void> {
    assertEmptyResponse(await this.sendSessionRequest({ method: 'POST', url: '/support', data }));
  }

  private async sendRequest(request: AxiosRequestConfig, token?: string): Promise<unknown> {
    if (!this.networkStatus.isOnline()) {
      throw new ApiError({ code: 'offline', message: 'The device has no network connection' });
    }
    const headers = token === undefined ? {} : { Authorization: `Bearer ${token}` };
    try {
      return (await this.http.request<unknown>({ ...request, headers })).data;
    } catch (error) {
      throw convertToApiError(error, this.networkStatus.isOnline());
    }
  }

  private async sendSessionRequest(request: AxiosRequestConfig): Promise<unknown> {
    const token = await this.tokenStore.getToken();
    if (token === null) {
      throw new ApiError({ code: 'invalidSession', message: 'No token is stored' });
    }
    try {
      return await this.sendRequest(request, token);
    } catch (error) {
      const isTokenRejected = getApiFailure(error)?.code === 'invalidSession';
      // A late rejection of an earlier token must not end the session that replaced it.
      if (isTokenRejected && token === (await this.tokenStore.getToken())) {
        for (const listener of this.sessionExpiryListeners) listener();
      }
      throw error;
    }
  }
}
