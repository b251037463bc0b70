import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignOutButton } from './SignOutButton';
import { useMenuBadges } from './useMenuBadges';
import { Avatar, getInitials } from '../../components/cards/Avatar';
import { Badge } from '../../components/cards/Badge';
import { Screen } from '../../components/layout/Screen';
import { RefreshableContent } from '../../components/layout/ScrollContent';
import { Section } from '../../components/layout/Section';
import { ListRow } from '../../components/lists/ListRow';
import { RowGroup } from '../../components/lists/RowGroup';
import { useProfile } from '../../context/SessionContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';

const MENU_ENTRIES = [
  { section: 'sales', screen: 'TodayRoute', icon: 'steering', isSellerTab: true },
  { section: 'sales', screen: 'InvoiceList', icon: 'receipt-text-outline', isSellerTab: true },
  { section: 'sales', screen: 'PreorderList', icon: 'clipboard-text-clock-outline' },
  { section: 'sales', screen: 'RouteList', icon: 'map-marker-path' },
  { section: 'sales', screen: 'PriceListList', icon: 'tag-multiple-outline' },
  { section: 'sales', screen: 'PromotionList', icon: 'sale-outline' },
  { section: 'money', screen: 'ReportList', icon: 'chart-box-outline' },
  { section: 'money', screen: 'PaymentList', icon: 'cash-multiple' },
  { section: 'money', screen: 'CreditNoteList', icon: 'keyboard-return' },
  { section: 'money', screen: 'ExpenseList', icon: 'gas-station-outline' },
  { section: 'money', screen: 'SettlementList', icon: 'scale-balance' },
  { section: 'company', screen: 'ReviewList', icon: 'flag-outline' },
  { section: 'company', screen: 'TeamList', icon: 'account-group-outline' },
  { section: 'company', screen: 'Import', icon: 'file-table-outline' },
  { section: 'company', screen: 'SyncStatus', icon: 'sync' },
  { section: 'company', screen: 'Settings', icon: 'cog-outline' },
] as const;

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const { user, company, isAdmin } = useProfile();
  const navigation = useAppNavigation();
  const badges = useMenuBadges();
  // The stack registers only the screens that the user's role may open.
  const allowedScreens = navigation.getParent()?.getState().routeNames ?? [];
  const entries = MENU_ENTRIES.filter(
    (entry) => allowedScreens.includes(entry.screen) && (isAdmin || !('isSellerTab' in entry)),
  );
  const sections = [...new Set(entries.map((entry) => entry.section))];

  return (
    <Screen title={t('navigation.tabs.More')}>
      <RefreshableContent>
        <RowGroup>
          <ListRow
            leading={<Avatar text={getInitials(company.name)} />}
            title={company.name}
            subtitle={`${user.name} · ${t(`auth.roles.${user.role}`)}`}
            onPress={() => navigation.navigate('Settings')}
          />
        </RowGroup>
        {sections.map((section) => (
          <Section key={section} title={t(`navigation.sections.${section}`)}>
            <RowGroup>
              {entries
                .filter((entry) => entry.section === section)
                .map(({ screen, icon }) => (
                  <ListRow
                    key={screen}
                    icon={icon}
                    title={t(`navigation.menu.${screen}`)}
                    trailing={badges[screen] && <Badge {...badges[screen]} />}
                    hasChevron={!badges[screen]}
                    onPress={() => navigation.navigate(screen)}
                  />
                ))}
            </RowGroup>
          </Section>
        ))}
        <SignOutButton />
      </RefreshableContent>
    </Screen>
  );
}
