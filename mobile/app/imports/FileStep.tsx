import { importKindSchema } from '@carreta/domain/models/import';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Banner, OfflineBanner } from '../../components/cards/Banner';
import { Select, type Option } from '../../components/forms/Select';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { Section } from '../../components/layout/Section';
import { ListRow } from '../../components/lists/ListRow';
import { OptionList } from '../../components/lists/OptionList';
import { RowGroup } from '../../components/lists/RowGroup';
import { AppText } from '../../components/text/AppText';
import { useAppNavigation } from '../../hooks/core/useAppNavigation';
import { useIsOnline } from '../../hooks/core/useIsOnline';
import { useMissingPrerequisite, useShareTemplate, type ImportTarget } from '../../hooks/imports/useImports';
import { useImportText } from '../../hooks/imports/useImportText';

interface FileStepProps {
  target: ImportTarget;
  warehouseOptions: readonly Option<string>[];
  onChange(target: ImportTarget): void;
  onPickFile(): Promise<void>;
}

export function FileStep({
  target: { kind, warehouseId },
  warehouseOptions,
  onChange,
  onPickFile,
}: FileStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { limits } = useImportText();
  const shareTemplate = useShareTemplate();
  const prerequisite = useMissingPrerequisite(kind);
  const kindOptions = importKindSchema.options.map((value) => ({
    value,
    label: t(`imports.kinds.${value}.name`),
    description: t(`imports.kinds.${value}.description`),
  }));

  const footer = (
    <>
      {prerequisite && (
        <Banner
          tone="warning"
          title={t(`imports.prerequisites.${prerequisite}`)}
          onPress={() =>
            prerequisite === 'warehouses'
              ? navigation.navigate('WarehouseForm', {})
              : onChange({ kind: prerequisite })
          }
        />
      )}
      <Button
        icon="folder-open-outline"
        label={t('imports.pickFile')}
        isDisabled={!isOnline || prerequisite !== null}
        onPress={onPickFile}
      />
    </>
  );
  return (
    <Screen title={t('imports.action')} footer={footer}>
      <ScrollContent>
        <OfflineBanner />
        <Section title={t('imports.kindQuestion')}>
          <OptionList options={kindOptions} value={kind} onSelect={(value) => onChange({ kind: value })} />
        </Section>
        {kind === 'stock' && warehouseId !== undefined && (
          <Select
            label={t('imports.fields.warehouse')}
            options={warehouseOptions}
            value={warehouseId}
            onChange={(value) => onChange({ kind, warehouseId: value })}
          />
        )}
        <RowGroup>
          <ListRow
            icon="share-variant-outline"
            title={t('imports.template.share')}
            subtitle={t(`imports.kinds.${kind}.template`)}
            onPress={() => shareTemplate(kind)}
          />
        </RowGroup>
        <AppText variant="caption" color="onSurfaceVariant">
          {t('imports.fileHint', limits)}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
