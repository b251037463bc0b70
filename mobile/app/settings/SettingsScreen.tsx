import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Section } from '../../components/layout/Section';
import { usePreferences } from '../../context/PreferencesContext';

const LANGUAGES = ['system', 'es', 'en'] as const;
const APPEARANCES = ['system', 'light', 'dark'] as const;

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { preferences, updatePreferences } = usePreferences();
  return (
    <Screen title={t('settings.title')}>
      <ScrollContent>
        <Section title={t('settings.language')}>
          <SegmentedControl
            label={t('settings.language')}
            options={LANGUAGES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
            value={preferences.language}
            onChange={(language) => updatePreferences({ language })}
          />
        </Section>
        <Section title={t('settings.appearance')}>
          <SegmentedControl
            label={t('settings.appearance')}
            options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearances.${value}`) }))}
            value={preferences.appearance}
            onChange={(appearance) => updatePreferences({ appearance })}
          />
        </Section>
      </ScrollContent>
    </Screen>
  );
}
