import { apiClient } from '@/api';
import { getAccountHolderConfig } from '@/api/session';
import type { Page } from '@contract/common';
import type {
  Family,
  FamilyInvitation,
  FamilyUnread,
  NewChild,
} from '@contract/family';
import type { OwnUser } from '@contract/users';

export async function fetchFamily(): Promise<Family> {
  const { data } = await apiClient.get<Family>(
    '/family',
    getAccountHolderConfig(),
  );
  return data;
}

export async function createChild(
  child: NewChild,
  idempotencyKey: string,
): Promise<OwnUser> {
  const { data } = await apiClient.post<OwnUser>('/family/children', child, {
    ...getAccountHolderConfig(),
    headers: { 'Idempotency-Key': idempotencyKey },
  });
  return data;
}

export async function inviteGuardian(email: string): Promise<void> {
  await apiClient.post(
    '/family/invitations',
    { email },
    getAccountHolderConfig(),
  );
}

export async function offerHandover(
  childId: string,
  email: string,
): Promise<void> {
  await apiClient.post(
    `/family/children/${childId}/handover`,
    { email },
    getAccountHolderConfig(),
  );
}

export async function fetchFamilyInvitations(): Promise<FamilyInvitation[]> {
  const { data } = await apiClient.get<Page<FamilyInvitation>>(
    '/family/invitations',
    getAccountHolderConfig(),
  );
  return data.items;
}

export async function acceptFamilyInvitation(
  invitationId: string,
): Promise<OwnUser> {
  const { data } = await apiClient.post<OwnUser>(
    `/family/invitations/${invitationId}/accept`,
    undefined,
    getAccountHolderConfig(),
  );
  return data;
}

export async function approveFamilyInvitation(
  invitationId: string,
): Promise<void> {
  await apiClient.post(
    `/family/invitations/${invitationId}/approve`,
    undefined,
    getAccountHolderConfig(),
  );
}

export async function deleteFamilyInvitation(
  invitationId: string,
): Promise<void> {
  await apiClient.delete(
    `/family/invitations/${invitationId}`,
    getAccountHolderConfig(),
  );
}

export async function deleteFamilyLink(userId: string): Promise<void> {
  await apiClient.delete(`/family/links/${userId}`, getAccountHolderConfig());
}

export async function deleteChild(childId: string): Promise<void> {
  await apiClient.delete('/me', { profileId: childId });
}

export async function fetchFamilyUnread(): Promise<FamilyUnread> {
  const { data } = await apiClient.get<FamilyUnread>(
    '/family/unread',
    getAccountHolderConfig(),
  );
  return data;
}
