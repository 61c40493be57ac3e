import type { TFunction } from 'i18next';

import type { CourseContext } from '../state/courseContext';

export function formatRunTitle(t: TFunction, { course, difficulty }: CourseContext): string {
  return `${t(`courses.${course.id}.name`)} • ${t(`difficulties.${difficulty}.name`)}`;
}
