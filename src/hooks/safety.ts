import { StackActions, useNavigation } from '@react-navigation/native';
import { useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  blockUser,
  createReport,
  fetchBlockedUsers,
  fetchCircle,
  fetchReports,
  moderateReport,
  removeCircleMember,
  unblockUser,
} from '@/api/safety';
import { useGuardedMutation } from '@/hooks/useGuardedMutation';
import { usePagedQuery, type PagedQuery } from '@/hooks/usePagedQuery';
import { showToast } from '@/utils/toast';
import type { UserSummary } from '@contract/common';
import type {
  CircleMember,
  ModerationRequest,
  NewReport,
  Report,
  ReportStatus,
} from '@contract/safety';

/** For a write that changes who sees whom, which can affect any query. */
function useVisibilityMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<void>,
  {
    onSuccess,
    hasInlineError,
  }: {
    onSuccess?: (variables: Variables) => void;
    hasInlineError?: boolean;
  } = {},
): UseMutationResult<void, Error, Variables> {
  const queryClient = useQueryClient();
  return useGuardedMutation({
    mutationFn,
    hasInlineError,
    onSuccess(_result, variables) {
      onSuccess?.(variables);
      queryClient.invalidateQueries();
    },
  });
}

export function useBlockedUsers(): PagedQuery<UserSummary> {
  return usePagedQuery({ queryKey: ['blocks'], fetchPage: fetchBlockedUsers });
}

/** Returns to the tabs, since the pages in between may show the blocked person. */
export function useBlockUser(): UseMutationResult<void, Error, string> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return useVisibilityMutation(blockUser, {
    onSuccess() {
      navigation.dispatch(StackActions.popToTop());
      showToast(t('safety.block.done'));
    },
  });
}

export function useUnblockUser(): UseMutationResult<void, Error, string> {
  return useVisibilityMutation(unblockUser);
}

/** Without `minorId`, the acting profile's circle. */
export function useCircle(minorId?: string): PagedQuery<CircleMember> {
  return usePagedQuery({
    queryKey: ['circle', { minorId }],
    fetchPage: (cursor, signal) => fetchCircle({ minorId, cursor }, signal),
    staleTime: 0,
  });
}

export function useRemoveCircleMember(
  minorId?: string,
): UseMutationResult<void, Error, string> {
  return useVisibilityMutation(memberId =>
    removeCircleMember(memberId, minorId),
  );
}

export function useCreateReport(): UseMutationResult<void, Error, NewReport> {
  return useGuardedMutation({ mutationFn: createReport, hasInlineError: true });
}

/** Reported content is never stored on the moderator's device. */
export function useReports(status: ReportStatus): PagedQuery<Report> {
  return usePagedQuery({
    queryKey: ['reports', status],
    fetchPage: (cursor, signal) => fetchReports({ status, cursor }, signal),
    meta: { isTransient: true },
  });
}

export function useModerateReport(
  reportId: string,
  { hasInlineError = false } = {},
): UseMutationResult<void, Error, ModerationRequest> {
  const { t } = useTranslation();
  return useVisibilityMutation<ModerationRequest>(
    request => moderateReport(reportId, request),
    {
      hasInlineError,
      onSuccess: ({ action }) =>
        showToast(t(`safety.moderation.done.${action}`)),
    },
  );
}
