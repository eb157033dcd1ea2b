import { apiClient } from '@/api';
import type { Page, UserSummary } from '@contract/common';
import type {
  CircleMember,
  ModerationRequest,
  NewReport,
  Report,
  ReportStatus,
} from '@contract/safety';

export async function fetchBlockedUsers(
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Page<UserSummary>> {
  return (await apiClient.get('/blocks', { params: { cursor }, signal })).data;
}

export async function blockUser(blockedId: string): Promise<void> {
  await apiClient.post('/blocks', { blockedId });
}

export async function unblockUser(blockedId: string): Promise<void> {
  await apiClient.delete(`/blocks/${blockedId}`);
}

export async function fetchCircle(
  params: { minorId?: string; cursor?: string },
  signal: AbortSignal,
): Promise<Page<CircleMember>> {
  return (await apiClient.get('/circle', { params, signal })).data;
}

export async function removeCircleMember(
  memberId: string,
  minorId?: string,
): Promise<void> {
  await apiClient.delete(`/circle/${memberId}`, { params: { minorId } });
}

export async function createReport(report: NewReport): Promise<void> {
  await apiClient.post('/reports', report);
}

export async function fetchReports(
  params: { status: ReportStatus; cursor?: string },
  signal: AbortSignal,
): Promise<Page<Report>> {
  return (await apiClient.get('/reports', { params, signal })).data;
}

export async function moderateReport(
  reportId: string,
  request: ModerationRequest,
): Promise<void> {
  await apiClient.post(`/reports/${reportId}/actions`, request);
}
