import { NavigationContext } from '@react-navigation/native';
import { useContext, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/FeedbackContext';
import { classifyError } from '../../utils/classifyError';

export type PressHandler = () => Promise<unknown> | void;

/**
 * Guards a control's handler against a second tap, both while it runs and while its screen animates away.
 * A rejection is shown to the user, and the screen keeps its input.
 */
export function usePressHandler(
  onPress: PressHandler,
  failureMessage?: string,
): { isBusy: boolean; handlePress(): void } {
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const navigation = useContext(NavigationContext);
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);

  async function waitForResult(result: Promise<unknown>): Promise<void> {
    isRunning.current = true;
    setIsBusy(true);
    try {
      await result;
    } catch (error) {
      const kind = classifyError(error);
      if (kind === 'unexpected') {
        console.error('press handler failed', error);
      }
      showError(failureMessage ?? t(`errors.action.${kind}`));
    } finally {
      isRunning.current = false;
      setIsBusy(false);
    }
  }

  function handlePress(): void {
    if (isRunning.current || navigation?.isFocused() === false) {
      return;
    }
    const result = onPress();
    if (result) {
      void waitForResult(result);
    }
  }

  return { isBusy, handlePress };
}
