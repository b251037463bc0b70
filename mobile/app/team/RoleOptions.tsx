import type { Role } from '@carreta/domain/models/user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/layout/Section';
import { OptionList } from '../../components/lists/OptionList';

const ROLES: Role[] = ['seller', 'admin'];

export function RoleOptions({ value, onSelect }: { value: Role; onSelect(role: Role): void }): ReactElement {
  const { t } = useTranslation();
  const options = ROLES.map((role) => ({
    value: role,
    label: t(`auth.roles.${role}`),
    description: t(`team.roleDescriptions.${role}`),
  }));
  return (
    <Section title={t('team.role')}>
      <OptionList options={options} value={value} onSelect={onSelect} />
    </Section>
  );
}
