import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { NameSheet } from '../../../components/dialogs/NameSheet';
import { Select } from '../../../components/forms/Select';
import { useCategoryList, useCreateCategory } from '../../../hooks/categories/useCategories';
import type { ProductFormHandle } from '../../../hooks/products/productFormSchema';

const NEW_CATEGORY_OPTION = 'new';

/** Picks a category, or creates one without leaving the form. */
export function CategoryField({ form }: { form: ProductFormHandle }): ReactElement {
  const { t } = useTranslation();
  const createCategory = useCreateCategory();
  const { data: categories = [] } = useCategoryList();
  const { field } = useController({ control: form.control, name: 'categoryId' });
  const [isCreating, setIsCreating] = useState(false);
  const options = [
    { value: '', label: t('catalog.form.noCategory') },
    ...categories
      .filter((category) => category.archivedAt === null || category.id === field.value)
      .map((category) => ({ value: category.id, label: category.name })),
    { value: NEW_CATEGORY_OPTION, label: t('catalog.form.newCategory') },
  ];
  return (
    <>
      <Select
        label={t('catalog.fields.category')}
        options={options}
        value={field.value}
        isFlexible
        onChange={(value) => (value === NEW_CATEGORY_OPTION ? setIsCreating(true) : field.onChange(value))}
      />
      {isCreating && (
        <NameSheet
          title={t('catalog.categories.newTitle')}
          existingItems={categories}
          submitLabel={t('catalog.categories.submit')}
          onSubmit={async (name) => field.onChange(await createCategory(name))}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}
