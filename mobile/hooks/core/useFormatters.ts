import { usePreferences } from '../../context/PreferencesContext';
import { useProfile } from '../../context/SessionContext';
import { getFormatters, type Formatters } from '../../utils/formatters';

export function useFormatters(): Formatters {
  const { company, today } = useProfile();
  const { language } = usePreferences();
  return getFormatters({ language, currency: company.currency, timeZone: company.timeZone, today });
}
