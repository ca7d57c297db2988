import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { usePlatform } from '../../platform/PlatformContext';
import type { PickedDocument } from '../../platform/documentPicker';
import { toApiError } from '../../services/apiError';
import { MAX_IMPORT_FILE_BYTES } from '../../services/leadImportApi';
import { reportError } from '../../services/reportError';
import { toMegabytes } from '../../utils/numbers';

export interface FileError {
  message: string;
  /** The network or the server failed, so the same file can be uploaded again. */
  isRetryable?: boolean;
}

/** Holds the picked file, and the reason why it could not be opened or why `uploadDocument` rejected it. */
export function useImportFile(uploadDocument: (pickedDocument: PickedDocument) => Promise<void>) {
  const { t } = useTranslation();
  const { crashReporter, documentPicker } = usePlatform();
  const getErrorMessage = useErrorMessage();
  const [isPicking, setIsPicking] = useState(false);
  const [pickedDocument, setPickedDocument] = useState<PickedDocument>();
  const [fileError, setFileError] = useState<FileError>();

  useEffect(
    () => () => {
      pickedDocument?.deleteCopy().catch(error => crashReporter.recordError(error));
    },
    [crashReporter, pickedDocument],
  );

  const tooLargeMessage = t('leadImport.file.tooLarge', { megabytes: toMegabytes(MAX_IMPORT_FILE_BYTES) });

  function describeFileError(error: unknown): FileError {
    const { code, formatName, rowNumber, httpStatus } = toApiError(error);
    if (code === 'request_too_large') {
      return { message: tooLargeMessage };
    }
    if (formatName) {
      const key = formatName === 'vCard' ? 'contactsFile' : 'unsupportedFormat';
      return { message: t(`leadImport.file.${key}`, { formatName }) };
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
      await uploadDocument(newDocument);
      setFileError(undefined);
    } catch (error) {
      setFileError(describeFileError(error));
    }
  }

  async function pickFile(): Promise<void> {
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

  const retryUpload = () => pickedDocument && openDocument(pickedDocument);
  return { pickedDocument, fileError, isPicking, pickFile, retryUpload };
}
