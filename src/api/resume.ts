import { apiClient } from '@/api';
import type { Page } from '@contract/common';
import type {
  Resume,
  ResumeInputs,
  ResumeItems,
  ResumeSectionName,
} from '@contract/resume';

export async function fetchResume(
  userId: string,
  signal: AbortSignal,
): Promise<Resume> {
  const { data } = await apiClient.get<Resume>(
    `/users/${encodeURIComponent(userId)}/resume`,
    { signal },
  );
  return data;
}

export async function fetchSectionItems<Name extends ResumeSectionName>(
  section: Name,
  ownerId: string,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Page<ResumeItems[Name]>> {
  const { data } = await apiClient.get<Page<ResumeItems[Name]>>(`/${section}`, {
    params: { ownerId, cursor },
    signal,
  });
  return data;
}

/** Creates an item, or updates the one with `itemId`. */
export async function saveSectionItem<Name extends ResumeSectionName>(
  section: Name,
  itemId: string | undefined,
  input: ResumeInputs[Name],
): Promise<void> {
  if (itemId) {
    await apiClient.patch(`/${section}/${itemId}`, input);
  } else {
    await apiClient.post(`/${section}`, input);
  }
}

export async function deleteSectionItem(
  section: ResumeSectionName,
  itemId: string,
): Promise<void> {
  await apiClient.delete(`/${section}/${itemId}`);
}

export async function acceptTrainingSuggestion(
  suggestionId: string,
): Promise<void> {
  await apiClient.post(`/training/suggestions/${suggestionId}/accept`);
}

export async function dismissTrainingSuggestion(
  suggestionId: string,
): Promise<void> {
  await apiClient.delete(`/training/suggestions/${suggestionId}`);
}
