import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { CatalogCourse } from '../courses/catalog';

interface StepText {
  readonly instruction: string;
  readonly referencePoint: string;
}

/** Returns the text of each step, with left and right named for the course's traffic side. */
export function useCourseSteps({ id, trafficSide }: CatalogCourse): readonly StepText[] {
  const { t } = useTranslation();
  return useMemo(() => {
    const steps: readonly (readonly [string, string])[] = t(`courses.${id}.steps`, {
      returnObjects: true,
      curbSide: t(`sides.${trafficSide}`),
      roadSide: t(trafficSide === 'left' ? 'sides.right' : 'sides.left'),
    });
    return steps.map(([instruction, referencePoint]) => ({ instruction, referencePoint }));
  }, [t, id, trafficSide]);
}
