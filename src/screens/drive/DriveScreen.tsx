import { useEffect, useLayoutEffect, type ReactElement } from 'react';

import { useAppModel } from '../../state/appModel';
import type { CourseContext } from '../../state/courseContext';
import { useRunSelector } from '../../state/run/useRun';
import { LoadingState } from '../../ui/MessageState';
import { CourseGate } from '../CourseGate';
import { useStackNavigation, type StackScreenProps } from '../routes';
import { DriveView } from './DriveView';

export function DriveScreen({ route }: StackScreenProps<'Drive'>): ReactElement {
  return (
    <CourseGate courseId={route.params.courseId}>
      {(courseContext) => <RunLifecycle courseContext={courseContext} />}
    </CourseGate>
  );
}

/** Starts a run when Drive opens, shows Result when it ends, and abandons it when Drive closes. */
function RunLifecycle({ courseContext }: { courseContext: CourseContext }): ReactElement {
  const navigation = useStackNavigation();
  const { runActor, settingsStore } = useAppModel();
  const run = useRunSelector((snapshot) =>
    snapshot.matches('idle') || snapshot.matches('abandoned') ? null : snapshot.context.run,
  );

  useLayoutEffect(() => {
    const showsTutorial = !settingsStore.getState().settings.tutorialCompleted;
    runActor.send({ type: 'START', courseContext, showsTutorial });
    return () => runActor.send({ type: 'QUIT' });
  }, [runActor, settingsStore, courseContext]);

  useEffect(
    () => runActor.on('finished', () => navigation.navigate('Result')).unsubscribe,
    [runActor, navigation],
  );

  return run === null ? <LoadingState /> : <DriveView run={run} />;
}
