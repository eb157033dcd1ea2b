import { useState } from 'react';
import {
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  acceptTrainingSuggestion,
  deleteSectionItem,
  dismissTrainingSuggestion,
  fetchResume,
  fetchSectionItems,
  saveSectionItem,
} from '@/api/resume';
import { useGuardedMutation } from '@/hooks/useGuardedMutation';
import {
  usePagedQuery,
  type PagedData,
  type PagedQuery,
} from '@/hooks/usePagedQuery';
import { RESUME_KEY } from '@/hooks/users';
import { selectActiveProfileId, useSessionStore } from '@/stores/session';
import type {
  Resume,
  ResumeInputs,
  ResumeItems,
  ResumeSectionName,
  SectionPreviews,
} from '@contract/resume';

export function useResume(userId: string): UseQueryResult<Resume> {
  return useQuery({
    queryKey: [...RESUME_KEY, userId],
    queryFn: ({ signal }) => fetchResume(userId, signal),
  });
}

/** Pages mount only once there is an acting profile. */
function useOwnerId(): string {
  return useSessionStore(selectActiveProfileId) ?? '';
}

export function useOwnResume(): UseQueryResult<Resume> {
  return useResume(useOwnerId());
}

export function useSectionItems<Name extends ResumeSectionName>(
  section: Name,
  ownerId: string,
): PagedQuery<ResumeItems[Name]> {
  return usePagedQuery({
    queryKey: [...RESUME_KEY, ownerId, section],
    fetchPage: (cursor, signal) =>
      fetchSectionItems(section, ownerId, cursor, signal),
  });
}

/** Returns the own item as it was listed when the calling form opened. */
export function useListedItem<Name extends ResumeSectionName>(
  section: Name,
  itemId: string | undefined,
): ResumeItems[Name] | undefined {
  const queryClient = useQueryClient();
  const resumeKey = [...RESUME_KEY, useOwnerId()];
  const [item] = useState(() => {
    const previews = queryClient.getQueryData<SectionPreviews>(resumeKey);
    const list = queryClient.getQueryData<PagedData<ResumeItems[Name]>>([
      ...resumeKey,
      section,
    ]);
    const listedItems = [
      ...(previews?.[section].items ?? []),
      ...(list?.pages.flatMap(page => page.items) ?? []),
    ];
    return listedItems.find(({ id }) => id === itemId);
  });
  return item;
}

/** Returns a function that resolves once the own resume and its open lists are refetched. */
export function useRefreshOwnResume(): () => Promise<void> {
  const queryClient = useQueryClient();
  const queryKey = [...RESUME_KEY, useOwnerId()];
  return () => queryClient.invalidateQueries({ queryKey });
}

export function useSaveSectionItem<Name extends ResumeSectionName>(
  section: Name,
  itemId: string | undefined,
): UseMutationResult<void, Error, ResumeInputs[Name]> {
  return useGuardedMutation({
    hasInlineError: true,
    mutationFn: (input: ResumeInputs[Name]) =>
      saveSectionItem(section, itemId, input),
    onSuccess: useRefreshOwnResume(),
  });
}

export function useDeleteSectionItem(
  section: ResumeSectionName,
): UseMutationResult<void, Error, string> {
  return useGuardedMutation({
    mutationFn: (itemId: string) => deleteSectionItem(section, itemId),
    onSuccess: useRefreshOwnResume(),
  });
}

export function useAnswerTrainingSuggestion(
  suggestionId: string,
): UseMutationResult<void, Error, 'accept' | 'dismiss'> {
  return useGuardedMutation({
    mutationFn: (answer: 'accept' | 'dismiss') =>
      answer === 'accept'
        ? acceptTrainingSuggestion(suggestionId)
        : dismissTrainingSuggestion(suggestionId),
    onSuccess: useRefreshOwnResume(),
  });
}
