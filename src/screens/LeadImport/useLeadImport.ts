import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useImportFile } from './useImportFile';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useToast } from '../../hooks/useToast';
import { useWriteAttempts } from '../../hooks/useWriteAttempts';
import type {
  CellCorrection,
  ColumnMatch,
  DuplicateChoice,
  DuplicateRow,
  ImportPreview,
  PreviewOptions,
  StatusChoice,
} from '../../services/generated/api';
import { useImportLeadFileMutation, usePreviewLeadFileMutation } from '../../services/leadImportApi';

export const IMPORT_STEPS = ['file', 'columns', 'rows', 'owners'] as const;
export type ImportStep = (typeof IMPORT_STEPS)[number];

export type LeadImport = ReturnType<typeof useLeadImport>;

export function useLeadImport() {
  const { t } = useTranslation();
  const showToast = useToast();
  const awaitMutation = useAwaitMutation();
  const attempts = useWriteAttempts();
  const [previewFile, previewMutation] = usePreviewLeadFileMutation();
  const [importFile, importMutation] = useImportLeadFileMutation();
  const [step, setStep] = useState<ImportStep>('file');
  const [preview, setPreview] = useState<ImportPreview>();
  // These options reproduce `preview`.
  const [options, setOptions] = useState<PreviewOptions>({});
  const [duplicateChoices, setDuplicateChoices] = useState<DuplicateChoice[]>([]);
  const [ownerIds, setOwnerIds] = useState<string[]>([]);

  function showPreview(newPreview: ImportPreview, newOptions: PreviewOptions): void {
    setPreview(newPreview);
    setOptions({ ...newOptions, sheetIndex: newPreview.sheetIndex, matches: newPreview.matches });
  }

  const { pickedDocument, ...file } = useImportFile(async newDocument => {
    showPreview(await previewFile({ pickedDocument: newDocument, options: {} }).unwrap(), {});
    setDuplicateChoices([]);
    attempts.startNewWrite();
    setStep('columns');
  });

  /** Returns the new preview, or undefined if the request failed. */
  async function reloadPreview(newOptions: PreviewOptions): Promise<ImportPreview | undefined> {
    const result =
      pickedDocument && (await awaitMutation(previewFile({ pickedDocument, options: newOptions })));
    if (result?.status !== 'sent') {
      return undefined;
    }
    showPreview(result.data, newOptions);
    return result.data;
  }

  async function selectSheet(sheetIndex: number): Promise<void> {
    if (await reloadPreview({ sheetIndex })) {
      setDuplicateChoices([]);
    }
  }

  async function confirmColumns(matches: ColumnMatch[], isMonthFirst: boolean): Promise<void> {
    const isUnchanged = matches === options.matches && isMonthFirst === Boolean(options.isMonthFirst);
    if (isUnchanged || (await reloadPreview({ ...options, matches, isMonthFirst }))) {
      setStep('rows');
    }
  }

  async function correctRow(rowCorrections: CellCorrection[]): Promise<void> {
    const rowNumber = rowCorrections[0]?.rowNumber;
    // The server applies corrections in order, so a later one replaces an earlier one.
    const corrections = [...(options.corrections ?? []), ...rowCorrections];
    const newPreview = await reloadPreview({ ...options, corrections });
    if (newPreview?.invalidRows.every(row => row.rowNumber !== rowNumber)) {
      showToast({ type: 'success', text: t('leadImport.correction.saved', { rowNumber }) });
    }
  }

  function chooseDuplicate(choice: DuplicateChoice): void {
    setDuplicateChoices(choices => [
      ...choices.filter(({ rowNumber }) => rowNumber !== choice.rowNumber),
      choice,
    ]);
  }

  function isDuplicateImported({ row, isSameVehicle }: DuplicateRow): boolean {
    return duplicateChoices.find(choice => choice.rowNumber === row.rowNumber)?.isImported ?? !isSameVehicle;
  }

  async function importLeads(): Promise<void> {
    if (!pickedDocument) {
      return;
    }
    const result = await attempts.attemptWrite(id =>
      awaitMutation(importFile({ pickedDocument, options: { ...options, id, ownerIds, duplicateChoices } })),
    );
    const errorCode = result.status === 'rejected' && result.error.code;
    // After either error the preview is outdated: its rows were imported, or one of its owners has left.
    if (errorCode === 'id_conflict' || errorCode === 'user_unavailable') {
      await reloadPreview(options);
      setStep(errorCode === 'id_conflict' ? 'rows' : 'owners');
    }
  }

  const chosenDuplicates = preview?.duplicateRows.filter(isDuplicateImported) ?? [];
  return {
    step,
    setStep,
    fileName: pickedDocument?.fileName ?? '',
    fileError: file.fileError,
    preview,
    options,
    leadCount: (preview?.newCount ?? 0) + chosenDuplicates.length,
    ownerlessCount:
      (preview?.ownerlessCount ?? 0) + chosenDuplicates.filter(({ row }) => !row.ownerName).length,
    ownerIds,
    setOwnerIds,
    result: importMutation.data,
    hasEarlierAttempt: attempts.savedId !== null,
    isBusy: file.isPicking || previewMutation.isLoading || importMutation.isLoading,
    pickFile() {
      setStep('file');
      return file.pickFile();
    },
    retryUpload: file.retryUpload,
    selectSheet,
    confirmColumns,
    correctRow,
    chooseStatuses: async (statusChoices: StatusChoice[]) =>
      Boolean(await reloadPreview({ ...options, statusChoices })),
    chooseDuplicate,
    isDuplicateImported,
    importLeads,
  };
}
