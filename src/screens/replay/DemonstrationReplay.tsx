import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StepNumber } from '../../components/StepNumber';
import { useCourseSteps } from '../../components/useCourseSteps';
import { recordDemonstration } from '../../guidance/demonstration';
import type { CourseContext } from '../../state/courseContext';
import { runInSlices } from '../../state/runInSlices';
import { LoadingState } from '../../ui/MessageState';
import { Caption } from './Caption';
import { ReplayPlayer } from './ReplayPlayer';

export function DemonstrationReplay({ context }: { context: CourseContext }): ReactElement {
  const { t } = useTranslation();
  const { course } = context;
  const steps = useCourseSteps(course);
  const { data: demonstration } = useQuery({
    queryKey: ['demonstration', course.id, course.trafficSide],
    queryFn: ({ signal }) => runInSlices(recordDemonstration(context), signal),
    throwOnError: true,
    structuralSharing: false,
  });
  if (demonstration === undefined) return <LoadingState />;

  const markers = steps.map(({ instruction, referencePoint }, stepIndex) => ({
    timeSec: demonstration.stepStartTimesSec[stepIndex],
    isMajor: false,
    badge: <StepNumber stepIndex={stepIndex} />,
    title: instruction,
    detail: referencePoint,
  }));

  return (
    <ReplayPlayer
      course={course}
      title={t(`courses.${course.id}.name`)}
      recording={demonstration.recording}
      ghostRecording={null}
      markers={markers}
      renderCaption={(activeMarker) => activeMarker && <Caption {...activeMarker} />}
    />
  );
}
