import type { SharedValue } from 'react-native-reanimated';
import { createStore, type StoreApi } from 'zustand';

import type { ViewFrame } from '../../components/drivingView/DrivingView';
import { DIFFICULTY_RULES } from '../../core/course/difficulty';
import type { Proximity } from '../../core/simulation/obstacleIndex';
import { getRunTimeSec, type SimulationState } from '../../core/simulation/simulationState';
import type { Driver } from '../../core/simulation/stepSimulation';
import type { Cue } from '../../guidance/cues/cue';
import { createCueSelector } from '../../guidance/cues/cueSelector';
import type { Run } from '../../state/run/run';
import { createTouchInput, type PedalName, type TouchInput } from './controls/touchInput';
import type { DriveFeedback } from './driveFeedback';

/** The HUD's text and the sound loops follow the simulation at this interval. */
const PUBLISH_INTERVAL_SEC = 0.09;

export interface HudSnapshot {
  readonly state: SimulationState;
  readonly cue: Cue | null;
}

/** The values that move on screen in every frame. */
type AnimatedValues = Readonly<Record<'steeringWheelAngleDeg' | PedalName, SharedValue<number>>>;

/** Connects one run to the touch controls, the scene, the HUD and the sound. */
export interface DriveSession {
  readonly run: Run;
  readonly touchInput: TouchInput;
  readonly feedback: DriveFeedback;
  readonly animatedValues: AnimatedValues;
  readonly hudStore: StoreApi<HudSnapshot>;
  /** Unless `canMove`, the wheel and the gear work but the accelerator does not. */
  readonly advanceFrame: (deltaSec: number, canMove: boolean) => void;
  readonly getFrame: () => ViewFrame;
}

export function createDriveSession(
  run: Run,
  feedback: DriveFeedback,
  animatedValues: AnimatedValues,
): DriveSession {
  const { context, loop, practice } = run;
  const rules = DIFFICULTY_RULES[context.difficulty];
  const cuedPath =
    practice?.recoveryPath ?? (rules.hasGuidance ? context.course.referencePath : null);
  const selectCue =
    cuedPath === null ? () => null : createCueSelector(context, cuedPath, loop.getState());
  const touchInput = createTouchInput();
  const hudStore = createStore<HudSnapshot>(() => ({
    state: loop.getState(),
    cue: selectCue(loop.getState()),
  }));
  const stationaryDriver: Driver = (state) => ({ ...touchInput.driver(state), throttle: 0 });
  const getWarningProximity = (): Proximity | null =>
    rules.hasClearanceWarning ? loop.getState().proximity : null;
  const publishWheelAngle = createChangePublisher(animatedValues.steeringWheelAngleDeg);
  const publishThrottle = createChangePublisher(animatedValues.throttle);
  const publishBrake = createChangePublisher(animatedValues.brake);
  let unpublishedSec = 0;

  function advanceFrame(deltaSec: number, canMove: boolean): void {
    const previousState = loop.getState();
    loop.advanceFrame(deltaSec, canMove ? touchInput.driver : stationaryDriver);
    const state = loop.getState();
    const cue = selectCue(state);

    feedback.reportChanges(previousState, state);
    publishWheelAngle(state.vehicle.steeringWheelAngleDeg);
    publishThrottle(touchInput.getPressure('throttle'));
    publishBrake(touchInput.getPressure('brake'));

    unpublishedSec += deltaSec;
    const hasNewInstruction = cue?.action !== hudStore.getState().cue?.action;
    if (unpublishedSec >= PUBLISH_INTERVAL_SEC || hasNewInstruction) {
      unpublishedSec = 0;
      hudStore.setState({ state, cue }, true);
      feedback.adjustLoops(state.vehicle, getWarningProximity());
    }
  }

  function getFrame(): ViewFrame {
    const state = loop.getState();
    return {
      vehicle: loop.getInterpolatedVehicle(),
      runTimeSec: getRunTimeSec(state),
      events: state.events,
      proximity: getWarningProximity(),
      ghostVehicle: null,
    };
  }

  return { run, touchInput, feedback, animatedValues, hudStore, advanceFrame, getFrame };
}

/** Each write schedules work on the UI thread, and a read can wait for it, so compare a copy. */
function createChangePublisher(sharedValue: SharedValue<number>): (value: number) => void {
  let publishedValue: number | null = null;
  return (value) => {
    if (value !== publishedValue) sharedValue.set(value);
    publishedValue = value;
  };
}
