import { apiClient } from '@/api';
import type { Page } from '@contract/common';
import type {
  Highlight,
  HighlightFields,
  NewHighlight,
} from '@contract/highlights';
import { LIMITS } from '@contract/limits';
import { MINUTE_MS } from '@contract/time';

/** The server remuxes the whole video before it answers. */
const CREATE_TIMEOUT_MS = 2 * MINUTE_MS;

export async function fetchHighlights(
  ownerId: string,
  signal: AbortSignal,
): Promise<Highlight[]> {
  const { data } = await apiClient.get<Page<Highlight>>('/highlights', {
    params: { ownerId, limit: LIMITS.highlightsPerUser },
    signal,
  });
  return data.items;
}

export async function fetchFollowingHighlights(
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Page<Highlight>> {
  const { data } = await apiClient.get<Page<Highlight>>(
    '/highlights/following',
    {
      params: { cursor },
      signal,
    },
  );
  return data;
}

export async function createHighlight(
  newHighlight: NewHighlight,
): Promise<void> {
  await apiClient.post('/highlights', newHighlight, {
    timeout: CREATE_TIMEOUT_MS,
  });
}

export async function updateHighlight(
  highlightId: string,
  fields: HighlightFields,
): Promise<void> {
  await apiClient.patch(`/highlights/${highlightId}`, fields);
}

export async function deleteHighlight(highlightId: string): Promise<void> {
  await apiClient.delete(`/highlights/${highlightId}`);
}
