import {
  createContext,
  useCallback,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';
import { Row } from '../components/layout/Row';
import { AppText } from '../components/text/AppText';
import { Icon } from '../components/text/Icon';
import { useColors } from '../styles/theme';
import { radius, SCREEN_MARGIN } from '../styles/tokens';

/** Keeps the snackbar clear of the tab bar. */
const DEFAULT_BOTTOM_OFFSET = 64;

const MESSAGE_STYLES = {
  success: { icon: 'check-circle', background: 'onSurface', foreground: 'surface', durationMs: 2500 },
  error: { icon: 'alert-circle', background: 'error', foreground: 'onError', durationMs: 7000 },
} as const;

interface Feedback {
  showSuccess(text: string): void;
  showError(text: string): void;
  /** Removes a confirmation that would cover a sheet. An error stays. */
  dismissSuccess(): void;
  /** Shows messages this far above the bottom safe area until the returned function is called. */
  raiseMessages(offset: number): () => void;
}

interface Message {
  kind: keyof typeof MESSAGE_STYLES;
  text: string;
}

const FeedbackContext = createContext<Feedback | null>(null);

/** Shows a snackbar with haptic feedback. */
export function useFeedback(): Feedback {
  return useRequiredContext(FeedbackContext, 'FeedbackProvider');
}

function MessageBar({
  message,
  bottomOffset,
  onDismiss,
}: {
  message: Message;
  bottomOffset: number;
  onDismiss(): void;
}): ReactElement {
  const colors = useColors();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const { icon, background, foreground, durationMs } = MESSAGE_STYLES[message.kind];
  return (
    <Snackbar
      visible
      duration={durationMs}
      onDismiss={onDismiss}
      wrapperStyle={[styles.wrapper, { bottom: bottomOffset + keyboardHeight }]}
      style={[styles.snackbar, { backgroundColor: colors[background] }]}
      pointerEvents="none"
    >
      <Row>
        <Icon name={icon} size={20} color={foreground} />
        <AppText variant="captionMedium" color={foreground} isFlexible>
          {message.text}
        </AppText>
      </Row>
    </Snackbar>
  );
}

export function FeedbackProvider({ children }: PropsWithChildren): ReactElement {
  const { haptics } = useServices();
  const [message, setMessage] = useState<Message | null>(null);
  const [bottomOffset, setBottomOffset] = useState(DEFAULT_BOTTOM_OFFSET);
  const dismissMessage = useCallback(() => setMessage(null), []);
  const feedback = useMemo<Feedback>(() => {
    function showMessage(kind: Message['kind'], text: string): void {
      haptics.playFeedback(kind);
      setMessage({ kind, text });
    }
    return {
      showSuccess: (text) => showMessage('success', text),
      showError: (text) => showMessage('error', text),
      dismissSuccess: () => setMessage((current) => (current?.kind === 'success' ? null : current)),
      raiseMessages(offset) {
        setBottomOffset(offset);
        return () => setBottomOffset(DEFAULT_BOTTOM_OFFSET);
      },
    };
  }, [haptics]);

  return (
    <FeedbackContext value={feedback}>
      {children}
      {message && (
        <MessageBar
          key={message.text}
          message={message}
          bottomOffset={bottomOffset}
          onDismiss={dismissMessage}
        />
      )}
    </FeedbackContext>
  );
}

const styles = StyleSheet.create({
  wrapper: { pointerEvents: 'none' },
  snackbar: { marginHorizontal: SCREEN_MARGIN, borderRadius: radius.control },
});
