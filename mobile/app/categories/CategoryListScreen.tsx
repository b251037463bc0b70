import type { Category } from '@carreta/domain/models/category';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/cards/Avatar';
import { ArchiveButton } from '../../components/dialogs/ArchiveButton';
import { NameSheet } from '../../components/dialogs/NameSheet';
import { QueryView } from '../../components/layout/QueryView';
import { Screen } from '../../components/layout/Screen';
import { ArchivableList } from '../../components/lists/ArchivableList';
import { EmptyState } from '../../components/lists/EmptyState';
import { ListRow } from '../../components/lists/ListRow';
import { useFeedback } from '../../context/FeedbackContext';
import { useCategoryList, useCreateCategory, useUpdateCategory } from '../../hooks/categories/useCategories';
import type { CategoryListItem } from '../../services/queries/catalogQueries';

interface CategorySheetProps {
  /** Left out to create a category. */
  category?: Category;
  categories: readonly Category[];
  onClose(): void;
}

function CategorySheet({ category, categories, onClose }: CategorySheetProps): ReactElement {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const createCategory = useCreateCategory();
  const updateCategory = useUpdateCategory();

  async function saveCategory(name: string): Promise<void> {
    await (category ? updateCategory(category.id, { name }) : createCategory(name));
    showSuccess(t('catalog.categories.saved'));
  }

  const archiveButton = category && (
    <ArchiveButton
      item={category}
      consequence={t('catalog.categories.archiveConsequence')}
      onChange={(changes) => updateCategory(category.id, changes).then(onClose)}
    />
  );
  return (
    <NameSheet
      title={category ? t('catalog.categories.editTitle') : t('catalog.categories.newTitle')}
      currentName={category?.name}
      existingItems={categories}
      submitLabel={t('catalog.categories.submit')}
      accessory={archiveButton}
      onSubmit={saveCategory}
      onClose={onClose}
    />
  );
}

function CategoryList({ categories }: { categories: readonly CategoryListItem[] }): ReactElement {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<{ category?: Category } | null>(null);
  const addAction = { label: t('catalog.categories.add'), onPress: (): void => setSheet({}) };
  return (
    <>
      <ArchivableList
        items={categories}
        searchPlaceholder={t('catalog.categories.searchPlaceholder')}
        addAction={addAction}
        renderItem={(category) => (
          <ListRow
            leading={<Avatar icon="shape-outline" tone={category.archivedAt ? 'neutral' : 'info'} />}
            title={category.name}
            subtitle={t('catalog.productCount', { count: category.productCount })}
            onPress={() => setSheet({ category })}
          />
        )}
        emptyState={
          <EmptyState
            icon="shape-outline"
            title={t('catalog.categories.emptyTitle')}
            message={t('catalog.categories.emptyMessage')}
            action={{ ...addAction, icon: 'plus' }}
          />
        }
      />
      {sheet && (
        <CategorySheet category={sheet.category} categories={categories} onClose={() => setSheet(null)} />
      )}
    </>
  );
}

export function CategoryListScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('catalog.categories.title')}>
      <QueryView query={useCategoryList()} skeleton="searchRows">
        {(categories) => <CategoryList categories={categories} />}
      </QueryView>
    </Screen>
  );
}
