import { usePreferences } from '../../context/PreferencesContext';
import { useProfile } from '../../context/SessionContext';
import { getFormatters, type Formatters } from '../../utils/formatters';

export function useFormatters(): Formatters {
  const { company, today } = useProfile();
  const { language } = usePreferences();
  const { country, currency, timeZone } = company;
  return getFormatters({ language, country, currency, timeZone, today });
}
