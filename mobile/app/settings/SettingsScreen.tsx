import { supportsEBilling } from '@carreta/domain/ebilling/validation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/forms/SegmentedControl';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Section } from '../../components/layout/Section';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { usePreferences } from '../../context/PreferencesContext';
import { useProfile } from '../../context/SessionContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';

const LANGUAGES = ['system', 'es', 'en'] as const;
const APPEARANCES = ['system', 'light', 'dark'] as const;

function DisplaySections(): ReactElement {
  const { t } = useTranslation();
  const { preferences, updatePreferences } = usePreferences();
  return (
    <>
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
    </>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { user, company, isAdmin } = useProfile();
  const { printer } = usePreferences().preferences;
  const navigation = useAppNavigation();
  return (
    <Screen title={t('settings.title')}>
      <ScrollContent>
        <RowGroup>
          {isAdmin && (
            <ListRow
              icon="domain"
              title={t('settings.company.title')}
              subtitle={company.name}
              onPress={() => navigation.navigate('CompanyForm')}
            />
          )}
          {isAdmin && supportsEBilling(company) && (
            <ListRow
              icon="file-certificate-outline"
              title={t('eBilling.title')}
              subtitle={company.eBillingEnabledAt === null ? t('eBilling.off') : t('eBilling.on')}
              onPress={() => navigation.navigate('EBilling')}
            />
          )}
          <ListRow
            icon="printer-outline"
            title={t('printing.settings.title')}
            subtitle={printer?.name ?? t('printing.settings.system')}
            onPress={() => navigation.navigate('PrinterSettings')}
          />
          {isAdmin && (
            <ListRow
              icon="account-group-outline"
              title={t('settings.team')}
              onPress={() => navigation.navigate('TeamList')}
            />
          )}
        </RowGroup>
        <DisplaySections />
        <Section title={t('settings.account')}>
          <RowGroup>
            <ListRow icon="account-outline" title={user.name} subtitle={user.email} />
            <ListRow
              icon="lock-outline"
              title={t('settings.password.title')}
              onPress={() => navigation.navigate('ChangePassword')}
            />
            <ListRow
              icon="shield-check-outline"
              title={t('privacy.title')}
              onPress={() => navigation.navigate('Privacy')}
            />
            <ListRow
              icon="delete-outline"
              title={t('privacy.deletion.title')}
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </RowGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
