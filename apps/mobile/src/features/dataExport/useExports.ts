import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { exportAccount } from '@yaylov/api-client';

import { DOWNLOAD_TIMEOUT_MS } from '../../api';
import { useToday } from '../../i18n';
import { useServices } from '../../services';
import { useStore, useSyncEngine } from '../../sync';
import { writeFarmWorkbook } from './workbook/writeFarmWorkbook';

const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

export type ExportMutation = UseMutationResult<void, Error, void>;

export function useWorkbookExport(): ExportMutation {
  const { db } = useStore();
  const { documents } = useServices();
  const today = useToday();
  return useMutation({
    mutationFn: async () => {
      const content = await writeFarmWorkbook(db);
      await documents.shareFile({
        name: `yaylov-${today}.xlsx`,
        mimeType: XLSX_MIME_TYPE,
        content,
      });
    },
  });
}

export function useJsonExport(): ExportMutation {
  const { syncNow } = useSyncEngine();
  const { documents } = useServices();
  const today = useToday();
  return useMutation({
    mutationFn: async () => {
      await syncNow();
      const { data } = await exportAccount({ timeout: DOWNLOAD_TIMEOUT_MS, throwOnError: true });
      await documents.shareFile({
        name: `yaylov-${today}.json`,
        mimeType: 'application/json',
        content: JSON.stringify(data, null, 2),
      });
    },
  });
}
