import PauseIcon from 'lucide-react-native/icons/pause';
import RotateCcwIcon from 'lucide-react-native/icons/rotate-ccw';
import VideoIcon from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useUpdateSettings } from '../../../components/useUpdateSettings';
import { CAMERA_MODES } from '../../../core/settings/cameraMode';
import { useRunActor } from '../../../state/run/useRun';
import { useSetting } from '../../../state/useSetting';
import { hudStyles } from '../../../ui/hudStyles';
import { Icon, type IconGlyph } from '../../../ui/Icon';
import { layout } from '../../../ui/layout';
import { TapButton } from '../../../ui/TapButton';
import { COLORS, MIN_TOUCH_SIZE } from '../../../ui/theme';
import { useDriveSession } from '../useDriveSession';

export function HudButtons(): ReactElement {
  const { t } = useTranslation();
  const runActor = useRunActor();
  const updateSettings = useUpdateSettings();
  const cameraMode = useSetting('cameraMode');
  const { context, practice } = useDriveSession().run;
  const nextCameraMode = CAMERA_MODES[(CAMERA_MODES.indexOf(cameraMode) + 1) % CAMERA_MODES.length];
  return (
    <>
      <RoundButton
        testID="pause-button"
        icon={PauseIcon}
        label={t('drive.pause')}
        onPress={() => runActor.send({ type: 'PAUSE' })}
      />
      <RoundButton
        testID="restart-button"
        icon={RotateCcwIcon}
        label={t(practice ? 'result.practiceAgain' : 'pause.restart.title')}
        onPress={() => runActor.send({ type: 'RESTART', courseContext: context, practice })}
      />
      <RoundButton
        testID="camera-toggle"
        icon={VideoIcon}
        label={`${t('view.camera')}: ${t(`view.cameras.${cameraMode}`)}`}
        onPress={() => updateSettings({ cameraMode: nextCameraMode })}
      />
    </>
  );
}

interface RoundButtonProps {
  readonly testID: string;
  readonly icon: IconGlyph;
  readonly label: string;
  readonly onPress: () => void;
}

function RoundButton({ icon, ...props }: RoundButtonProps): ReactElement {
  return (
    <TapButton {...props} style={[hudStyles.panel, layout.centered, styles.button]}>
      <Icon glyph={icon} color={COLORS.white} isFilled={icon === PauseIcon} />
    </TapButton>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, borderRadius: MIN_TOUCH_SIZE / 2 },
});
