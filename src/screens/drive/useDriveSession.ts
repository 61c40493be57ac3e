import { createContext, useContext, useMemo } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useAppModel } from '../../state/appModel';
import type { Run } from '../../state/run/run';
import { useSetting } from '../../state/useSetting';
import { createDriveFeedback } from './driveFeedback';
import { createDriveSession, type DriveSession, type HudSnapshot } from './driveSession';

export const DriveSessionContext = createContext<DriveSession | null>(null);

export function useDriveSession(): DriveSession {
  const session = useContext(DriveSessionContext);
  if (session === null) throw new Error('useDriveSession requires a DriveSessionContext');
  return session;
}

/** Re-renders only when the selected value changes, so round it to what is displayed. */
export function useHud<Value>(selectValue: (snapshot: HudSnapshot) => Value): Value {
  return useStore(useDriveSession().hudStore, selectValue);
}

export function getSteeringMarkDeg({ cue }: HudSnapshot): number | null {
  return cue === null || cue.action === 'offPath' || cue.action === 'waitInGoal'
    ? null
    : cue.steeringMarkDeg;
}

export function useCreateDriveSession(run: Run): DriveSession {
  const { services } = useAppModel();
  const haptics = useSetting('haptics');
  const volume = useSetting('volume');
  const steeringWheelAngleDeg = useSharedValue(0);
  const throttle = useSharedValue(0);
  const brake = useSharedValue(0);
  return useMemo(
    () =>
      createDriveSession(run, createDriveFeedback(services, { haptics, volume }), {
        steeringWheelAngleDeg,
        throttle,
        brake,
      }),
    [run, services, haptics, volume, steeringWheelAngleDeg, throttle, brake],
  );
}
