import { useEffect, useMemo, type ReactElement } from 'react';

import { getCatalogEntry, isCourseId, type CourseId } from '../courses/catalog';
import { loadCourseContext, type CourseContext } from '../state/courseContext';
import { isCourseLocked, useOwnsMasterPack } from '../state/usePurchases';
import { useSetting } from '../state/useSetting';
import { LoadingState } from '../ui/MessageState';
import { NotFoundScreen } from './NotFoundScreen';
import { useStackNavigation } from './routes';

interface CourseGateProps {
  readonly courseId: string;
  readonly children: (courseContext: CourseContext) => ReactElement;
}

/** Opens a course under the present settings. A locked one is replaced by Unlock. */
export function CourseGate({ courseId, children }: CourseGateProps): ReactElement {
  const ownsMasterPack = useOwnsMasterPack();
  if (!isCourseId(courseId)) return <NotFoundScreen />;
  if (isCourseLocked(getCatalogEntry(courseId), ownsMasterPack))
    return <UnlockRedirect courseId={courseId} />;
  return <CourseLoader courseId={courseId}>{children}</CourseLoader>;
}

function CourseLoader({ courseId, children }: CourseGateProps): ReactElement {
  const difficulty = useSetting('difficulty');
  const trafficSide = useSetting('trafficSide');
  const courseContext = useMemo(
    () => loadCourseContext({ courseId, difficulty, trafficSide }),
    [courseId, difficulty, trafficSide],
  );
  return children(courseContext);
}

function UnlockRedirect({ courseId }: { courseId: CourseId }): ReactElement {
  const navigation = useStackNavigation();
  // After a refund, the screens below this one can belong to the locked course too.
  useEffect(
    () =>
      navigation.reset({
        index: 1,
        routes: [{ name: 'Tabs' }, { name: 'Unlock', params: { courseId } }],
      }),
    [navigation, courseId],
  );
  return <LoadingState />;
}
