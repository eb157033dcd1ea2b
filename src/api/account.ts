import { apiClient } from '@/api';
import { getAccountHolderConfig } from '@/api/session';
import type { SignInMode } from '@/type/navigation/auth';
import type { CodeVerification } from '@contract/auth';
import type {
  OnboardingRequest,
  OwnUser,
  SignInResponse,
} from '@contract/users';

export async function requestSignInCode(
  mode: SignInMode,
  email: string,
): Promise<void> {
  await apiClient.post(`/auth/${mode}`, { email });
}

export async function verifySignInCode(
  verification: CodeVerification,
): Promise<SignInResponse> {
  const { data } = await apiClient.post<SignInResponse>(
    '/auth/verify',
    verification,
  );
  return data;
}

export async function endServerSession(allDevices: boolean): Promise<void> {
  await apiClient.post(
    '/auth/logout',
    { allDevices },
    getAccountHolderConfig(),
  );
}

export async function deleteAccount(): Promise<void> {
  await apiClient.delete('/me', getAccountHolderConfig());
}

/** Resolves to the JSON text, unparsed. */
export async function fetchAccountExport(): Promise<string> {
  const { data } = await apiClient.get<string>('/me/export', {
    ...getAccountHolderConfig(),
    responseType: 'text',
  });
  return data;
}

export async function createOwnUser(
  profile: OnboardingRequest,
): Promise<OwnUser> {
  const { data } = await apiClient.post<OwnUser>('/users', profile);
  return data;
}
