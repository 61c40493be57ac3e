import { useSelector } from '@xstate/react';
import type { SnapshotFrom } from 'xstate';

import { useAppModel } from '../appModel';
import type { RunActor } from './runMachine';

type RunSnapshot = SnapshotFrom<RunActor>;

type RunPhase =
  'idle' | 'tutorial' | 'countdown' | 'driving' | 'paused' | 'completed' | 'failed' | 'abandoned';

export function getRunPhase({ value }: RunSnapshot): RunPhase {
  return typeof value === 'string' ? value : value.active;
}

export function useRunActor(): RunActor {
  return useAppModel().runActor;
}

export function useRunSelector<Value>(selectValue: (snapshot: RunSnapshot) => Value): Value {
  return useSelector(useRunActor(), selectValue);
}
