import type { ImportOptions, ImportReview } from '@carreta/domain/api/imports';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ColumnEditor } from './ColumnEditor';
import { ReadingOptions } from './ReadingOptions';
import { RowReview } from './RowReview';
import type { ButtonAction } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { Banner } from '../../components/cards/Banner';
import { QueryView } from '../../components/layout/QueryView';
import { Screen } from '../../components/layout/Screen';
import type { HeaderProps } from '../../components/layout/ScreenHeader';
import { EmptyState } from '../../components/lists/EmptyState';
import { ListControls } from '../../components/lists/VirtualList';
import { useImportPreview, type ImportSource } from '../../hooks/imports/useImports';
import { useImportText } from '../../hooks/imports/useImportText';

interface PreviewStepProps {
  source: ImportSource;
  onChangeOptions(changes: Partial<ImportOptions>): void;
  onPickFile(): Promise<void>;
  onSave(review: ImportReview): Promise<void>;
}

function LoadedPreview({
  header,
  review,
  source: { options },
  onChangeOptions,
  onPickFile,
  onSave,
}: PreviewStepProps & { header: HeaderProps; review: ImportReview }): ReactElement {
  const [isEditingColumns, setIsEditingColumns] = useState(review.headerErrors.length > 0);

  if (isEditingColumns) {
    return (
      <ColumnEditor
        header={header}
        kind={options.kind}
        review={review}
        onSelectSheet={(sheet) => onChangeOptions({ sheet, columns: undefined })}
        onConfirm={(fields) => {
          setIsEditingColumns(false);
          onChangeOptions({ columns: fields.join(',') });
        }}
      />
    );
  }
  return (
    <RowReview header={header} review={review} onPickFile={onPickFile} onSave={onSave}>
      <ReadingOptions
        review={review}
        options={options}
        onChange={onChangeOptions}
        onEditColumns={() => setIsEditingColumns(true)}
      />
    </RowReview>
  );
}

export function PreviewStep(props: PreviewStepProps): ReactElement {
  const { source, onPickFile } = props;
  const { t } = useTranslation();
  const { limits } = useImportText();
  const query = useImportPreview(source);
  const pickAction = {
    icon: 'folder-open-outline',
    label: t('imports.pickOtherFile'),
    onPress: onPickFile,
  } as const;
  const retryAction: ButtonAction = {
    icon: 'refresh',
    label: t('common.retry'),
    onPress: () => query.refetch(),
  };
  const header = {
    title: t(`imports.kinds.${source.options.kind}.name`),
    subtitle: source.file.name,
    actions: <IconButton {...pickAction} />,
  };

  if (query.isSuccess && query.data.ok) {
    return <LoadedPreview {...props} header={header} review={query.data.value} />;
  }
  return (
    <Screen {...header}>
      {query.isPending && (
        <ListControls>
          <Banner
            icon="file-search-outline"
            title={t('imports.loadingTitle')}
            message={t('imports.loadingMessage')}
          />
        </ListControls>
      )}
      <QueryView query={query} skeleton="cards">
        {(result) =>
          !result.ok && (
            <EmptyState
              icon="file-alert-outline"
              tone="warning"
              title={t(`imports.refusals.${result.error}.title`)}
              message={t(`imports.refusals.${result.error}.message`, limits)}
              action={result.error === 'unsynced_changes' ? retryAction : pickAction}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
