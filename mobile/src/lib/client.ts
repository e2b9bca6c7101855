import { tokensReply, type Tokens } from '@tidyround/core';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { Transport } from '../device/network';
import { failureOfReply, OFFLINE, SIGNED_OUT } from './failure';
import { shared } from './turns';

export const REQUEST_TIMEOUT_MS = 20_000;
const HEALTH_TIMEOUT_MS = 8_000;
const NEEDS_NO_TOKEN = /^\/(auth\/|config$)/;

export type ApiRequest = { url: string } & Pick<
  AxiosRequestConfig,
  'method' | 'params' | 'data' | 'signal' | 'timeout' | 'responseType'
>;

export interface Credentials {
  tokens(): Tokens | null;
  /** Counts sign-ins and sign-outs, so that a request never passes from one person to the next. */
  generation(): number;
  rotate(tokens: Tokens): Promise<void>;
}

export interface ClientEvents {
  /** A request got an answer of some kind, or got none. */
  onExchange(answered: boolean): void;
  onHealthCheck(answered: boolean): void;
  /** The server has refused the refresh token. */
  onExpired(): void;
}

export interface Client {
  /** Resolves with the reply's body, and rejects with an `ApiFailure`. */
  request<Reply = unknown>(request: ApiRequest): Promise<Reply>;
  isServerUp(): Promise<boolean>;
}

/** The server never answers in text. A hotspot's or a proxy's page, or a reply cut short, is text. */
function isGarbled({ status, data }: AxiosResponse): boolean {
  return status < 500 && typeof data === 'string' && data !== '';
}

function bodyOf(reply: AxiosResponse) {
  if (reply.status >= 300) throw failureOfReply(reply);
  return reply.data;
}

export function createClient(
  { baseUrl, adapter }: Transport,
  credentials: Credentials,
  events: ClientEvents,
): Client {
  const http = axios.create({
    baseURL: baseUrl,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
  });

  async function answerTo(config: AxiosRequestConfig) {
    const reply = await http.request(config).catch(() => null);
    return reply?.status && !isGarbled(reply) ? reply : null;
  }

  const isServerUp = shared(async () => {
    const reply = await answerTo({ url: '/health', timeout: HEALTH_TIMEOUT_MS });
    events.onHealthCheck(reply !== null);
    return reply?.status === 200;
  });

  async function exchange(config: ApiRequest, accessToken?: string) {
    const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
    const reply = await answerTo({ ...config, headers });
    if (!config.signal?.aborted) events.onExchange(reply !== null);
    if (!reply) throw OFFLINE;
    return reply;
  }

  const refresh = shared(async () => {
    const generation = credentials.generation();
    const data = { refresh_token: credentials.tokens()?.refresh_token };
    const reply = await exchange({ method: 'post', url: '/auth/refresh', data });
    if (generation !== credentials.generation()) return;
    if (reply.status === 401) events.onExpired();
    else await credentials.rotate(tokensReply.parse(bodyOf(reply)));
  });

  async function exchangeSignedIn(config: ApiRequest) {
    const generation = credentials.generation();
    function accessToken() {
      const tokens = credentials.tokens();
      if (!tokens || generation !== credentials.generation()) throw SIGNED_OUT;
      return tokens.access_token;
    }

    const firstToken = accessToken();
    let reply = await exchange(config, firstToken);
    if (reply.status === 401) {
      if (accessToken() === firstToken) await refresh();
      reply = await exchange(config, accessToken());
    }
    if (generation !== credentials.generation()) throw SIGNED_OUT;
    return reply;
  }

  return {
    isServerUp,
    request: async config =>
      bodyOf(await (NEEDS_NO_TOKEN.test(config.url) ? exchange(config) : exchangeSignedIn(config))),
  };
}
