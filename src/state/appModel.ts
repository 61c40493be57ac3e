import { QueryClient } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { createActor } from 'xstate';
import type { StoreApi } from 'zustand';

import type { Settings } from '../core/settings/settings';
import { findBestResult } from '../guidance/progress/progress';
import type { Services } from '../services/services';
import type { Entitlement } from '../storage/entitlementRepository';
import { openRepositories, type Repositories } from '../storage/openRepositories';
import { createEntitlementStore } from './entitlementStore';
import { runMachine, type RunActor, type RunDependencies } from './run/runMachine';
import { createSettingsStore, type SettingsState } from './settingsStore';

/** The long-lived objects of the running app. */
export interface AppModel {
  readonly services: Services;
  readonly repositories: Repositories;
  readonly queryClient: QueryClient;
  readonly settingsStore: StoreApi<SettingsState>;
  readonly entitlementStore: StoreApi<Entitlement>;
  readonly runActor: RunActor;
}

export async function createAppModel(
  services: Services,
  defaultSettings: Settings,
): Promise<AppModel> {
  const repositories = await openRepositories(await services.openDatabase());
  // Every query reads the local database, so none waits for a network or goes stale by itself.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
  });
  const runDependencies: RunDependencies = {
    generateId: services.generateId,
    async saveAttempt(attempt, recording) {
      const previousBest = findBestResult(await repositories.progress.listBestResults(), attempt);
      await repositories.attempts.saveAttempt(attempt, recording);
      void queryClient.invalidateQueries({ queryKey: [ATTEMPTS_QUERY_KEY] });
      return { previousBestScore: previousBest?.bestScore ?? null };
    },
  };

  return {
    services,
    repositories,
    queryClient,
    settingsStore: await createSettingsStore(repositories.settings, defaultSettings),
    entitlementStore: await createEntitlementStore(
      repositories.entitlements,
      services.purchaseService,
    ),
    runActor: createActor(runMachine, { input: runDependencies }).start(),
  };
}

/** The first key of every query that depends on the stored attempts. */
export const ATTEMPTS_QUERY_KEY = 'attempts';

export const AppModelContext = createContext<AppModel | null>(null);

export function useAppModel(): AppModel {
  const model = useContext(AppModelContext);
  if (model === null) throw new Error('useAppModel requires an AppModelContext');
  return model;
}
