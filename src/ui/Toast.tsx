import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from './accessibility';
import { PlateBadge, type IconGlyph } from './Icon';
import { useScreenMargin } from './layout';
import { ListRow } from './ListRow';
import { useEntranceStyle } from './motion';
import {
  DARK_THEME,
  FLOATING_SHADOW,
  LIGHT_THEME,
  RADII,
  ThemeOverrideContext,
  useTheme,
  type PlateColor,
} from './theme';

const TOAST_DURATION_MS = 4000;
/** A toast appears below a screen's title and its close button. */
const TOOLBAR_HEIGHT = 64;

export interface ToastMessage {
  readonly color: PlateColor;
  readonly icon: IconGlyph;
  readonly title: string;
  readonly body: string;
}

type ShowToast = (message: ToastMessage) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function useShowToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (showToast === null) throw new Error('useShowToast requires a ToastProvider');
  return showToast;
}

export function ToastProvider({ children }: PropsWithChildren): ReactElement {
  const [message, setMessage] = useState<ToastMessage | null>(null);

  useEffect(() => {
    if (message === null) return;

    const timeoutId = setTimeout(() => setMessage(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [message]);

  return (
    <ToastContext value={setMessage}>
      {children}
      {message !== null && <Toast key={message.title} {...message} />}
    </ToastContext>
  );
}

function Toast({ color, icon, title, body }: ToastMessage): ReactElement {
  const inverseTheme = useTheme().isDark ? LIGHT_THEME : DARK_THEME;
  const insets = useSafeAreaInsets();
  const margin = useScreenMargin();
  useAnnouncement(`${title}. ${body}`);
  const entranceStyle = useEntranceStyle(-24);
  return (
    <Animated.View
      testID="toast"
      role="alert"
      style={[
        styles.toast,
        {
          top: insets.top + TOOLBAR_HEIGHT,
          left: margin,
          right: margin,
          backgroundColor: inverseTheme.card,
        },
        entranceStyle,
      ]}
    >
      <ThemeOverrideContext value={inverseTheme}>
        <ListRow
          title={title}
          subtitle={body}
          leading={<PlateBadge icon={icon} color={color} size={40} />}
        />
      </ThemeOverrideContext>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    paddingVertical: 3,
    borderRadius: RADII.card,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
});
