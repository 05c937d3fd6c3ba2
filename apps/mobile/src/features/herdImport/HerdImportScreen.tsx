import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ColumnsStep } from './steps/ColumnsStep';
import { PickStep } from './steps/PickStep';
import { PreviewStep } from './steps/PreviewStep';
import { ProgressStep } from './steps/ProgressStep';
import { ResultStep } from './steps/ResultStep';
import { useHerdImport } from './useHerdImport';

export function HerdImportScreen(): ReactElement {
  const { step, progress, error, pickFile, showColumns, showPreview, savePreview } =
    useHerdImport();

  // Back leads from the preview to the columns, and does nothing until a running save has ended.
  usePreventRemove(step.name === 'preview', () => {
    if (step.name === 'preview' && !progress) showColumns(step.setup);
  });

  if (progress) return <ProgressStep {...progress} />;
  switch (step.name) {
    case 'pick':
      return <PickStep error={error} onPick={pickFile} />;
    case 'columns':
      return (
        <ColumnsStep
          setup={step.setup}
          error={error}
          onChange={showColumns}
          onPickAnother={pickFile}
          onContinue={() => showPreview(step.setup)}
        />
      );
    case 'preview':
      return <PreviewStep plan={step.plan} error={error} onImport={() => savePreview(step)} />;
    case 'result':
      return <ResultStep plan={step.plan} />;
  }
}
