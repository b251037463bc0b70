import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/cards/Avatar';
import { NameSheet } from '../../components/dialogs/NameSheet';
import { QueryView } from '../../components/layout/QueryView';
import { Screen } from '../../components/layout/Screen';
import { ArchivableList } from '../../components/lists/ArchivableList';
import { EmptyState } from '../../components/lists/EmptyState';
import { ListRow } from '../../components/lists/ListRow';
import { useFeedback } from '../../context/FeedbackContext';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useCreatePriceList, usePriceLists } from '../../hooks/priceLists/usePriceLists';
import type { PriceListSummary } from '../../services/queries/priceListQueries';

function PriceListList({ priceLists }: { priceLists: readonly PriceListSummary[] }): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const navigation = useAppNavigation();
  const createPriceList = useCreatePriceList();
  const [isCreating, setIsCreating] = useState(false);
  const addAction = { label: t('catalog.priceLists.add'), onPress: (): void => setIsCreating(true) };

  async function addPriceList(name: string): Promise<void> {
    navigation.navigate('PriceListDetail', { priceListId: await createPriceList(name) });
    showSuccess(t('catalog.priceLists.saved'));
  }

  return (
    <>
      <ArchivableList
        items={priceLists}
        searchPlaceholder={t('catalog.priceLists.searchPlaceholder')}
        addAction={addAction}
        renderItem={({ id, name, archivedAt, overrideCount, customerCount }) => (
          <ListRow
            leading={<Avatar icon="tag-multiple-outline" tone={archivedAt ? 'neutral' : 'info'} />}
            title={name}
            subtitle={[
              t('catalog.priceLists.overrideCount', { count: overrideCount }),
              t('catalog.priceLists.customerCount', { count: customerCount }),
            ].join(' · ')}
            onPress={() => navigation.navigate('PriceListDetail', { priceListId: id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="tag-multiple-outline"
            title={t('catalog.priceLists.emptyTitle')}
            message={t('catalog.priceLists.emptyMessage')}
            action={{ ...addAction, icon: 'plus' }}
          />
        }
      />
      {isCreating && (
        <NameSheet
          title={t('catalog.priceLists.newTitle')}
          existingItems={priceLists}
          submitLabel={t('catalog.priceLists.submit')}
          onSubmit={addPriceList}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}

export function PriceListListScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('catalog.priceLists.title')}>
      <QueryView query={usePriceLists()} skeleton="searchRows">
        {(priceLists) => <PriceListList priceLists={priceLists} />}
      </QueryView>
    </Screen>
  );
}
