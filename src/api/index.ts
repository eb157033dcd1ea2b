import axios, {
  AxiosError,
  isAxiosError,
  isCancel,
  type InternalAxiosRequestConfig,
} from 'axios';
import i18next from 'i18next';
import * as v from 'valibot';

import { getApiUrl } from '@/api/address';
import { checkConnectivity } from '@/api/connectivity';
import { handleUnauthorizedToken } from '@/api/unauthorized';
import { selectActiveProfileId, useSessionStore } from '@/stores/session';
import { createClientError, RequestError } from '@/utils/requestError';
import { errorResponseSchema } from '@contract/common';
import { SECOND_MS } from '@contract/time';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Sends the request as this family profile instead of the acting one. */
    profileId?: string | null;
  }
}

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
const BEARER_PREFIX = 'Bearer ';
const GATEWAY_STATUSES = [502, 503, 504];

/** Rejects with a `RequestError`, unless the request was cancelled. */
export const apiClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

const pendingChildTokens = new Map<string, Promise<string>>();

async function requestChildToken(childId: string): Promise<string> {
  const { accountToken, ownProfileId } = useSessionStore.getState();
  const { data } = await apiClient.post<{ token: string }>(
    `/family/children/${childId}/token`,
    undefined,
    { profileId: ownProfileId },
  );
  const session = useSessionStore.getState();
  // The account can sign out while the request is in flight.
  if (session.accountToken === accountToken) {
    useSessionStore.setState({
      childTokens: { ...session.childTokens, [childId]: data.token },
    });
  }
  return data.token;
}

/** Resolves to the token that acts as `profileId`, requesting a child's token once. */
export async function getProfileToken(
  profileId: string | null,
): Promise<string | null> {
  const { accountToken, childTokens, ownProfileId } =
    useSessionStore.getState();
  if (!accountToken || !profileId || profileId === ownProfileId) {
    return accountToken;
  }
  if (childTokens[profileId]) {
    return childTokens[profileId];
  }
  const pendingToken =
    pendingChildTokens.get(profileId) ??
    requestChildToken(profileId).finally(() =>
      pendingChildTokens.delete(profileId),
    );
  pendingChildTokens.set(profileId, pendingToken);
  return pendingToken;
}

async function prepareRequest(
  config: InternalAxiosRequestConfig,
): Promise<InternalAxiosRequestConfig> {
  const token = await getProfileToken(
    config.profileId ?? selectActiveProfileId(useSessionStore.getState()),
  );
  if (token) {
    config.headers.Authorization = BEARER_PREFIX + token;
  }
  config.headers['Accept-Language'] = i18next.language;
  config.baseURL = getApiUrl();
  return config;
}

function createRequestError({ code, response }: AxiosError): RequestError {
  if (!response) {
    return createClientError(
      code === AxiosError.ETIMEDOUT ? 'timeout' : 'offline',
    );
  }
  if (v.is(errorResponseSchema, response.data)) {
    return new RequestError(response.data, response.status);
  }
  return createClientError(
    GATEWAY_STATUSES.includes(response.status) ? 'offline' : 'unexpected',
    response.status,
  );
}

async function handleFailure(error: unknown): Promise<never> {
  if (isCancel(error) || !isAxiosError(error)) {
    throw error;
  }
  const requestError = createRequestError(error);
  if (requestError.status === 401) {
    await handleUnauthorizedToken(
      String(error.config?.headers.Authorization).slice(BEARER_PREFIX.length),
    );
  } else if (
    requestError.status === null ||
    GATEWAY_STATUSES.includes(requestError.status)
  ) {
    checkConnectivity();
  }
  throw requestError;
}

apiClient.interceptors.request.use(prepareRequest);
apiClient.interceptors.response.use(undefined, handleFailure);
