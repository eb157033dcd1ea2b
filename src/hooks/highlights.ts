import {
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  createHighlight,
  deleteHighlight,
  fetchFollowingHighlights,
  fetchHighlights,
  updateHighlight,
} from '@/api/highlights';
import { useGuardedMutation } from '@/hooks/useGuardedMutation';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import type {
  Highlight,
  HighlightFields,
  NewHighlight,
} from '@contract/highlights';
import { MINUTE_MS, SECOND_MS } from '@contract/time';

const HIGHLIGHTS_KEY = ['highlights'];

/** Media links are valid for at least an hour. */
const LINK_RENEWAL_INTERVAL_MS = 30 * MINUTE_MS;
const PROCESSING_POLL_INTERVAL_MS = 5 * SECOND_MS;

export function useHighlights(ownerId: string): UseQueryResult<Highlight[]> {
  return useQuery({
    queryKey: [...HIGHLIGHTS_KEY, ownerId],
    queryFn: ({ signal }) => fetchHighlights(ownerId, signal),
    refetchInterval: ({ state }) =>
      state.data?.some(highlight => highlight.processing)
        ? PROCESSING_POLL_INTERVAL_MS
        : LINK_RENEWAL_INTERVAL_MS,
  });
}

export function useFollowingHighlights(): PagedQuery<Highlight> {
  return usePagedQuery({
    queryKey: [...HIGHLIGHTS_KEY, 'following'],
    fetchPage: fetchFollowingHighlights,
    refetchInterval: LINK_RENEWAL_INTERVAL_MS,
  });
}

function useHighlightMutation<Variables>(options: {
  mutationFn: (variables: Variables) => Promise<void>;
  hasInlineError?: boolean;
}): UseMutationResult<void, Error, Variables> {
  const queryClient = useQueryClient();
  return useGuardedMutation({
    ...options,
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: HIGHLIGHTS_KEY }),
  });
}

export function useCreateHighlight(): UseMutationResult<
  void,
  Error,
  NewHighlight
> {
  return useHighlightMutation({
    mutationFn: createHighlight,
    hasInlineError: true,
  });
}

export function useUpdateHighlight(
  highlightId: string,
): UseMutationResult<void, Error, HighlightFields> {
  return useHighlightMutation({
    mutationFn: fields => updateHighlight(highlightId, fields),
    hasInlineError: true,
  });
}

export function useDeleteHighlight(): UseMutationResult<void, Error, string> {
  return useHighlightMutation({ mutationFn: deleteHighlight });
}
