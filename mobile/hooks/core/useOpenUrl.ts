import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../context/FeedbackContext';
import { useServices } from '../../context/ServicesContext';

/** Opens a URL in another app, and tells the user when there is none for it. */
export function useOpenUrl(): (url: string) => Promise<void> {
  const { t } = useTranslation();
  const { links } = useServices();
  const { showError } = useFeedback();
  return (url) => links.openUrl(url).catch(() => showError(t('errors.noAppForLink')));
}
