import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { Schemas } from '@/lib/api/types';
import { buildUploadForm, type LocalFile } from '@/lib/api/uploads';
import { IMPORT_COLLECTIONS, type ImportCollection } from '@/lib/imports/collections';
import { getAppServices } from '@/services/app-services';
import { pickDocument, shareContent } from '@/services/files';
import { api } from '@/stores/api';
import { invalidateResources } from '@/stores/query-client';
import { useActionMutation } from '../api/use-action-mutation';

export interface ImportResult {
  file: LocalFile;
  report: Schemas['ImportReport'];
  isSaved: boolean;
}

export function useImportFormat(collection: ImportCollection) {
  return useQuery({
    queryKey: [IMPORT_COLLECTIONS[collection].resource, 'import-format'],
    queryFn: () => api.get('/imports/{collection}', { path: { collection } }),
  });
}

export function useShareTemplate(collection: ImportCollection) {
  return useActionMutation({
    async mutationFn() {
      const content = await api.download(`/imports/${collection}/template`);
      await shareContent(content, { fileName: `${collection}-template.csv`, mimeType: 'text/csv' });
    },
  });
}

/** Choosing a file previews it; saving sends the same file again. */
export function useImport(collection: ImportCollection) {
  const [result, setResult] = useState<ImportResult | null>(null);
  const [uploadFraction, setUploadFraction] = useState<number | null>(null);

  async function sendFile(file: LocalFile, isDryRun: boolean): Promise<void> {
    setUploadFraction(0);
    const report = await api.upload('/imports/{collection}', {
      path: { collection },
      query: { dryRun: isDryRun },
      formData: await buildUploadForm(getAppServices().fileStorage, file),
      onProgress: setUploadFraction,
    });
    setResult({ file, report, isSaved: !isDryRun });
  }

  async function previewFile(): Promise<void> {
    // Android reports CSV files under many types, so the picker shows every file.
    const file = await pickDocument();
    if (!file) return;
    setResult(null);
    await sendFile(file, true);
  }

  async function saveFile(file: LocalFile): Promise<void> {
    await sendFile(file, false);
    void invalidateResources(IMPORT_COLLECTIONS[collection].resource);
  }

  const mutation = useMutation({
    mutationFn: (previewedFile: LocalFile | null) => (previewedFile ? saveFile(previewedFile) : previewFile()),
    onSettled: () => setUploadFraction(null),
  });

  return {
    result,
    /** Null while no file is being sent. */
    uploadFraction,
    error: mutation.error,
    /** The document picker rejects a second call while the first is open or still copying its file. */
    isPending: mutation.isPending,
    chooseFile: () => mutation.mutate(null),
    savePreviewedFile: (file: LocalFile) => mutation.mutate(file),
  };
}
