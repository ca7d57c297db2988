import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { usePlatform } from '../../platform/PlatformContext';
import type { PickedDocument } from '../../platform/documentPicker';
import { toApiError } from '../../services/apiError';
import type { ColumnMatch, ImportPreview, PreviewOptions } from '../../services/generated/api';
import {
  MAX_IMPORT_FILE_BYTES,
  useImportLeadFileMutation,
  usePreviewLeadFileMutation,
} from '../../services/leadImportApi';
import { reportError } from '../../services/reportError';
import { toMegabytes } from '../../utils/numbers';

export const IMPORT_STEPS = ['file', 'columns', 'rows', 'owners'] as const;
export type ImportStep = (typeof IMPORT_STEPS)[number];

export interface FileError {
  message: string;
  /** The network or the server failed, so the same file can be uploaded again. */
  isRetryable?: boolean;
}

export function useLeadImport() {
  const { t } = useTranslation();
  const { crashReporter, documentPicker } = usePlatform();
  const awaitMutation = useAwaitMutation();
  const getErrorMessage = useErrorMessage();
  const [previewFile, previewMutation] = usePreviewLeadFileMutation();
  const [importFile, importMutation] = useImportLeadFileMutation();
  const [step, setStep] = useState<ImportStep>('file');
  const [isPicking, setIsPicking] = useState(false);
  const [pickedDocument, setPickedDocument] = useState<PickedDocument>();
  const [preview, setPreview] = useState<ImportPreview>();
  const [fileError, setFileError] = useState<FileError>();
  const [ownerIds, setOwnerIds] = useState<string[]>([]);

  useEffect(
    () => () => {
      pickedDocument?.deleteCopy().catch(error => crashReporter.recordError(error));
    },
    [crashReporter, pickedDocument],
  );

  const tooLargeMessage = t('leadImport.file.tooLarge', { megabytes: toMegabytes(MAX_IMPORT_FILE_BYTES) });

  function describeFileError(error: unknown): FileError {
    const { code, rowNumber, httpStatus } = toApiError(error);
    if (code === 'request_too_large') {
      return { message: tooLargeMessage };
    }
    if (rowNumber) {
      return { message: t('leadImport.file.malformedRow', { rowNumber }) };
    }
    return { message: getErrorMessage(error), isRetryable: httpStatus === null || httpStatus >= 500 };
  }

  async function openDocument(newDocument: PickedDocument): Promise<void> {
    setPickedDocument(newDocument);
    if ((newDocument.sizeBytes ?? 0) > MAX_IMPORT_FILE_BYTES) {
      setFileError({ message: tooLargeMessage });
      return;
    }
    try {
      setPreview(await previewFile({ pickedDocument: newDocument, options: {} }).unwrap());
      setFileError(undefined);
      setStep('columns');
    } catch (error) {
      setFileError(describeFileError(error));
    }
  }

  async function pickFile(): Promise<void> {
    setStep('file');
    setIsPicking(true);
    const newDocument = await documentPicker.pickSpreadsheet().catch(error => {
      reportError(crashReporter, 'pickSpreadsheet', error);
      setFileError({ message: t('leadImport.file.pickFailed') });
    });
    if (newDocument) {
      await openDocument(newDocument);
    }
    setIsPicking(false);
  }

  async function reloadPreview(options: PreviewOptions, nextStep: ImportStep): Promise<void> {
    const result = pickedDocument && (await awaitMutation(previewFile({ pickedDocument, options })));
    if (result?.status === 'sent') {
      setPreview(result.data);
      setStep(nextStep);
    }
  }

  async function confirmMatches(matches: ColumnMatch[]): Promise<void> {
    if (matches === preview?.matches) {
      setStep('rows');
    } else {
      await reloadPreview({ sheetIndex: preview?.sheetIndex, matches }, 'rows');
    }
  }

  async function importLeads(): Promise<void> {
    if (pickedDocument && preview) {
      const { sheetIndex, matches } = preview;
      await awaitMutation(importFile({ pickedDocument, options: { sheetIndex, matches, ownerIds } }));
    }
  }

  return {
    step,
    setStep,
    fileName: pickedDocument?.fileName ?? '',
    fileError,
    preview,
    ownerIds,
    setOwnerIds,
    result: importMutation.data,
    isBusy: isPicking || previewMutation.isLoading || importMutation.isLoading,
    pickFile,
    retryUpload: () => pickedDocument && openDocument(pickedDocument),
    selectSheet: (sheetIndex: number) => reloadPreview({ sheetIndex }, 'columns'),
    confirmMatches,
    importLeads,
  };
}
