import {
  keepPreviousData,
  matchQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';

import {
  fetchFollowList,
  followUser,
  searchPeople,
  unfollowUser,
} from '@/api/people';
import { useGuardedMutation } from '@/hooks/useGuardedMutation';
import { useIsOnline } from '@/hooks/useIsOnline';
import {
  usePagedQuery,
  type PagedData,
  type PagedQuery,
} from '@/hooks/usePagedQuery';
import { RESUME_KEY } from '@/hooks/users';
import type { FollowListName, PeopleFilters, Person } from '@contract/people';
import type { Resume } from '@contract/resume';
import { MINUTE_MS } from '@contract/time';

const PEOPLE_KEY = ['people'];

export function usePeopleSearch(filters: PeopleFilters): PagedQuery<Person> {
  const isOnline = useIsOnline();
  return usePagedQuery<Person>({
    queryKey: [...PEOPLE_KEY, 'search', filters],
    fetchPage: (cursor, signal) => searchPeople(filters, cursor, signal),
    // Offline, the previous results would stay on screen as if they matched.
    placeholderData: isOnline ? keepPreviousData : undefined,
    // Each typed prefix is a query, which is not worth keeping.
    ...(filters.q && { gcTime: MINUTE_MS, meta: { isTransient: true } }),
  });
}

export function useFollowList(
  userId: string,
  listName: FollowListName,
): PagedQuery<Person> {
  return usePagedQuery({
    queryKey: [...PEOPLE_KEY, listName, userId],
    fetchPage: (cursor, signal) =>
      fetchFollowList(userId, listName, cursor, signal),
  });
}

function setFollowingInPages(
  data: PagedData<Person>,
  userId: string,
  isFollowing: boolean,
): PagedData<Person> {
  const pages = data.pages.map(page => ({
    ...page,
    items: page.items.map(person =>
      person.id === userId ? { ...person, isFollowing } : person,
    ),
  }));
  return { ...data, pages };
}

export function useSetFollowing(
  userId: string,
): UseMutationResult<void, Error, boolean> {
  const queryClient = useQueryClient();
  return useGuardedMutation({
    mutationFn: (isFollowing: boolean) =>
      isFollowing ? followUser(userId) : unfollowUser(userId),
    onSuccess(_result, isFollowing) {
      queryClient.setQueriesData<PagedData<Person>>(
        { queryKey: PEOPLE_KEY },
        data => data && setFollowingInPages(data, userId, isFollowing),
      );
      queryClient.setQueryData<Resume>(
        [...RESUME_KEY, userId],
        resume =>
          resume && { ...resume, profile: { ...resume.profile, isFollowing } },
      );
      // Open lists keep their rows, so that an unfollow can be undone.
      queryClient.invalidateQueries({
        queryKey: PEOPLE_KEY,
        refetchType: 'none',
      });
      // A follow also changes counts, the Following feed, a minor's circle and pending conversations.
      queryClient.invalidateQueries({
        predicate: query => !matchQuery({ queryKey: PEOPLE_KEY }, query),
      });
    },
  });
}
