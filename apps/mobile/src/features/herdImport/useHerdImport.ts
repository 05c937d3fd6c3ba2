import { useState } from 'react';

import { useToday } from '../../i18n';
import { useServices } from '../../services';
import { useStore } from '../../sync';
import type { Species } from '../farm';
import { importHerd, readHerd } from './importHerd';
import {
  type ColumnMapping,
  type DateOrder,
  HerdFileError,
  type HerdTable,
  type ImportPlan,
  isWeighingList,
  matchColumns,
  MAX_FILE_BYTE_COUNT,
  type ParseResult,
  parseRows,
  planImport,
  type PlanOptions,
  readHerdTable,
} from './parser';

/** The picked file and the user's answers about it. */
export interface ImportSetup {
  fileName: string;
  table: HerdTable;
  mapping: ColumnMapping;
  defaultSpecies: Species | null;
  dateOrder: DateOrder | null;
}

interface PreviewStep {
  name: 'preview';
  setup: ImportSetup;
  parsed: ParseResult;
  options: PlanOptions;
  plan: ImportPlan;
}

type Step =
  | { name: 'pick' }
  | { name: 'columns'; setup: ImportSetup }
  | PreviewStep
  | { name: 'result'; plan: ImportPlan };

export interface ImportProgress {
  phase: 'reading' | 'checking' | 'saving';
  fraction: number;
}

interface HerdImport {
  step: Step;
  /** Null unless work is running. */
  progress: ImportProgress | null;
  /** Why the latest action failed. The step stays as it was. */
  error: unknown;
  pickFile: () => void;
  showColumns: (setup: ImportSetup) => void;
  showPreview: (setup: ImportSetup) => void;
  savePreview: (preview: PreviewStep) => void;
}

export function useHerdImport(): HerdImport {
  const { documents, haptics } = useServices();
  const store = useStore();
  const today = useToday();
  const [step, setStep] = useState<Step>({ name: 'pick' });
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const [error, setError] = useState<unknown>(null);

  /** Yields to the event loop, so that the screen draws and takes touches between batches. */
  function reportProgress(phase: ImportProgress['phase'], fraction: number): Promise<void> {
    setProgress({ phase, fraction });
    return new Promise((resolve) => setTimeout(resolve, 0));
  }

  function runAction(getNextStep: () => Promise<Step>): void {
    setError(null);
    void getNextStep()
      .then(setStep, setError)
      .finally(() => setProgress(null));
  }

  async function readPickedFile(): Promise<Step> {
    const document = await documents.pickDocument();
    if (!document) return step;
    if (document.sizeBytes > MAX_FILE_BYTE_COUNT) throw new HerdFileError('file_too_large');
    await reportProgress('reading', 0);
    const bytes = await document.readBytes();
    const table = await readHerdTable(bytes, (fraction) => reportProgress('reading', fraction));
    const mapping = matchColumns(table.headers);
    return {
      name: 'columns',
      setup: { fileName: document.name, table, mapping, defaultSpecies: null, dateOrder: null },
    };
  }

  async function buildPreview(setup: ImportSetup): Promise<Step> {
    const { table, mapping, dateOrder, defaultSpecies } = setup;
    const parsed = await parseRows(table, { mapping, dateOrder, today }, (fraction) =>
      reportProgress('checking', fraction),
    );
    const options = { defaultSpecies, isWeighingList: isWeighingList(mapping), today };
    return {
      name: 'preview',
      setup,
      parsed,
      options,
      plan: planImport(parsed, await readHerd(store.db), options),
    };
  }

  async function saveRows({ parsed, options }: PreviewStep): Promise<Step> {
    await reportProgress('saving', 0);
    const plan = await store.write((writer) =>
      importHerd(writer, parsed, options, (fraction) => reportProgress('saving', fraction)),
    );
    haptics.notifySuccess();
    return { name: 'result', plan };
  }

  return {
    step,
    progress,
    error,
    pickFile: () => runAction(readPickedFile),
    showColumns(setup) {
      setError(null);
      setStep({ name: 'columns', setup });
    },
    showPreview: (setup) => runAction(() => buildPreview(setup)),
    savePreview: (preview) => runAction(() => saveRows(preview)),
  };
}
