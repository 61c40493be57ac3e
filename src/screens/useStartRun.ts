import type { CourseContext } from '../state/courseContext';
import type { Practice } from '../state/run/run';
import { useRunActor } from '../state/run/useRun';
import { isCourseLocked, useOwnsMasterPack } from '../state/usePurchases';
import { useStackNavigation } from './routes';

/** Returns a function that begins a run without the countdown and shows it in Drive. */
export function useStartRun(courseContext: CourseContext): (practice: Practice | null) => void {
  const navigation = useStackNavigation();
  const runActor = useRunActor();
  const { course } = courseContext;
  const isLocked = isCourseLocked(course, useOwnsMasterPack());
  return (practice) => {
    // Drive redirects a locked course to Unlock.
    if (!isLocked) runActor.send({ type: 'RESTART', courseContext, practice });
    navigation.popTo('Drive', { courseId: course.id });
  };
}
