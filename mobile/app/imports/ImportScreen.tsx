import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { FileStep } from './FileStep';
import { PreviewStep } from './PreviewStep';
import { RunStep } from './RunStep';
import { useServices } from '../../context/ServicesContext';
import { useNamedRowOptions } from '../../hooks/core/useNamedRows';
import { useImportRun } from '../../hooks/imports/useImportRun';
import { useImportRowCleanup, type ImportSource, type ImportTarget } from '../../hooks/imports/useImports';
import type { ScreenProps } from '../navigation/types';

export function ImportScreen({ route }: ScreenProps<'Import'>): ReactElement {
  const { files, runtime } = useServices();
  const warehouseOptions = useNamedRowOptions('warehouses');
  const [selection, setSelection] = useState<ImportTarget>(route.params ?? { kind: 'customers' });
  const [source, setSource] = useState<ImportSource | null>(null);
  const { run, startRun, clearRun } = useImportRun();
  const target = { warehouseId: warehouseOptions[0]?.value, ...selection };
  useImportRowCleanup();

  // Going back stops a running import, and returns from the preview to the first step.
  usePreventRemove(run ? run.status === 'saving' : source !== null, () =>
    run ? run.stop() : setSource(null),
  );

  async function pickFile(): Promise<void> {
    const file = await files.pickFile();
    if (file) {
      setSource({ id: runtime.createId(), file, options: target });
    }
  }

  function restartWithSource(nextSource: ImportSource | null): void {
    setSource(nextSource);
    clearRun();
  }

  if (!source) {
    return (
      <FileStep
        target={target}
        warehouseOptions={warehouseOptions}
        onChange={setSelection}
        onPickFile={pickFile}
      />
    );
  }
  if (run) {
    return (
      <RunStep
        run={run}
        fileName={source.file.name}
        onResume={() => restartWithSource({ ...source, id: runtime.createId() })}
        onRestart={() => restartWithSource(null)}
      />
    );
  }
  return (
    <PreviewStep
      source={source}
      onChangeOptions={(changes) => setSource({ ...source, options: { ...source.options, ...changes } })}
      onPickFile={pickFile}
      onSave={startRun}
    />
  );
}
