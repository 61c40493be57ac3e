import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Attempt, AttemptFilter } from '../core/attempt/attempt';
import type { Progress } from '../guidance/progress/progress';
import type { StoredReplay } from '../storage/attemptRepository';
import { ATTEMPTS_QUERY_KEY, useAppModel } from './appModel';

const PAGE_SIZE = 50;

export function useProgress(): UseQueryResult<Progress> {
  const { attempts, progress } = useAppModel().repositories;
  return useQuery({
    queryKey: [ATTEMPTS_QUERY_KEY, 'progress'],
    queryFn: async () => ({
      bestResults: await progress.listBestResults(),
      masteredCourseIds: await progress.listMasteredCourseIds(),
      latestAttempt: await attempts.findLatestAttempt(),
    }),
  });
}

export interface AttemptHistory {
  /** The pages loaded so far, newest first. */
  readonly attempts: readonly Attempt[];
  readonly totalCount: number;
}

export function useAttemptHistory(filter: AttemptFilter): UseInfiniteQueryResult<AttemptHistory> {
  const repository = useAppModel().repositories.attempts;
  return useInfiniteQuery({
    queryKey: [ATTEMPTS_QUERY_KEY, 'history', filter.courseId, filter.difficulty],
    queryFn: async ({ pageParam: offset }) => ({
      attempts: await repository.listAttempts(filter, { offset, limit: PAGE_SIZE }),
      totalCount: await repository.countAttempts(filter),
    }),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      offset + PAGE_SIZE < page.totalCount ? offset + PAGE_SIZE : null,
    select: ({ pages }) => ({
      attempts: pages.flatMap((page) => page.attempts),
      totalCount: pages[0].totalCount,
    }),
  });
}

export function useStoredReplay(attemptId: string): UseQueryResult<StoredReplay | null> {
  const repository = useAppModel().repositories.attempts;
  return useQuery({
    queryKey: ['replay', attemptId],
    queryFn: () => repository.findReplay(attemptId),
    gcTime: 0,
  });
}

export type DeletionTarget = { readonly attemptId: string } | { readonly courseId: string };

export function useDeleteAttempts(
  onError: () => void,
): UseMutationResult<void, Error, DeletionTarget> {
  const { repositories, queryClient } = useAppModel();
  return useMutation({
    mutationFn: (target: DeletionTarget) =>
      'attemptId' in target
        ? repositories.attempts.deleteAttempt(target.attemptId)
        : repositories.attempts.deleteCourseAttempts(target.courseId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: [ATTEMPTS_QUERY_KEY] }),
    onError,
  });
}
