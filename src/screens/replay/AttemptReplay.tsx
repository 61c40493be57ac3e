import type { TFunction } from 'i18next';
import ActivityIcon from 'lucide-react-native/icons/activity';
import ArrowLeftRightIcon from 'lucide-react-native/icons/arrow-left-right';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import LightbulbIcon from 'lucide-react-native/icons/lightbulb';
import OctagonXIcon from 'lucide-react-native/icons/octagon-x';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatEventName } from '../../components/formatEventName';
import { formatRunTitle } from '../../components/formatRunTitle';
import type { Formatters } from '../../components/formatting';
import { useAdvice } from '../../components/useAdvice';
import { useFormatters } from '../../components/useFormatters';
import type { Attempt } from '../../core/attempt/attempt';
import type { Diagnosis } from '../../core/attempt/diagnosis';
import { getEndTimeSec, type Recording } from '../../core/replay/recording';
import type { RunEvent } from '../../core/simulation/runEvent';
import { recordCounterfactualRun } from '../../guidance/diagnosis/counterfactualRun';
import { createSnapshot, findPracticeTimeSec } from '../../guidance/snapshot';
import { loadCourseContext } from '../../state/courseContext';
import { PlateBadge, type IconGlyph } from '../../ui/Icon';
import type { PlateColor } from '../../ui/theme';
import { useStartRun } from '../useStartRun';
import { Caption } from './Caption';
import { ReplayPlayer } from './ReplayPlayer';

const END_MARGIN_SEC = 0.5;

const EVENT_BADGES: Record<RunEvent['type'], { icon: IconGlyph; color: PlateColor }> = {
  curbHit: { icon: TriangleAlertIcon, color: 'red' },
  redLight: { icon: OctagonXIcon, color: 'red' },
  correction: { icon: ArrowLeftRightIcon, color: 'blue' },
  harshBrake: { icon: CircleAlertIcon, color: 'yellow' },
  steeringJerk: { icon: ActivityIcon, color: 'yellow' },
};

export function AttemptReplay({
  attempt,
  recording,
}: {
  attempt: Attempt;
  recording: Recording;
}): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { diagnosis } = attempt;
  const context = useMemo(() => loadCourseContext(attempt), [attempt]);
  const ghostRecording = useMemo(
    () => diagnosis && recordCounterfactualRun(context, recording, diagnosis),
    [context, recording, diagnosis],
  );
  const startRun = useStartRun(context);

  const markers = recording.events.map((event) => ({
    timeSec: event.t,
    isMajor: event.type === 'curbHit' || event.type === 'redLight',
    badge: <PlateBadge {...EVENT_BADGES[event.type]} size={28} />,
    title: formatEventName(t, event),
    detail: describeEvent(t, formatters, event),
  }));

  function startPractice(timeSec: number): void {
    // From the last frames there is nothing left to drive, so practice starts before the mistake.
    const isAtEnd = timeSec > getEndTimeSec(recording) - END_MARGIN_SEC;
    const startTimeSec = isAtEnd ? findPracticeTimeSec(recording, diagnosis) : timeSec;
    startRun({ snapshot: createSnapshot(context, recording, startTimeSec), recoveryPath: null });
  }

  return (
    <ReplayPlayer
      course={context.course}
      title={formatRunTitle(t, context)}
      recording={recording}
      ghostRecording={ghostRecording}
      markers={markers}
      renderCaption={() => diagnosis && ghostRecording && <GhostCaption diagnosis={diagnosis} />}
      onPractice={startPractice}
    />
  );
}

function GhostCaption({ diagnosis }: { diagnosis: Diagnosis }): ReactElement {
  const { t } = useTranslation();
  return (
    <Caption
      badge={<PlateBadge icon={LightbulbIcon} color="yellow" size={28} />}
      title={useAdvice(diagnosis)}
      detail={t('replay.ghostCar')}
    />
  );
}

function describeEvent(
  t: TFunction,
  { formatSpeed, speedUnit }: Formatters,
  event: RunEvent,
): string | null {
  switch (event.type) {
    case 'curbHit':
      return t(`bodyParts.${event.bodyPart}.name`);
    case 'correction':
      return t(`events.causes.${event.cause}`);
    case 'harshBrake':
      return t('events.fromSpeed', { speed: `${formatSpeed(event.speedKmh)} ${speedUnit}` });
    default:
      return null;
  }
}
