import type { FieldFile } from './FileField';
import { usePlatform } from '../../platform/PlatformContext';
import { useUploadMediaFormMutation } from '../../services/complianceApi';
import { buildMediaForm } from '../../services/mediaUpload';

interface Mutation<Data> {
  unwrap(): Promise<Data>;
}

/** Returns a function that uploads `file`, unless the server has it, and then starts the mutation that uses it. */
export function useFileUpload(vehicleId: string) {
  const { fileStore } = usePlatform();
  const [uploadMediaForm] = useUploadMediaFormMutation();

  async function uploadFile({ id, category, fileName, document }: FieldFile): Promise<void> {
    const form = buildMediaForm({ id, vehicleId, category });
    if (fileName) {
      await fileStore.appendFileToForm(form, fileName);
    }
    document?.appendToForm(form);
    await uploadMediaForm(form).unwrap();
  }

  return function sendAfterUpload<Data>(
    file: FieldFile | null,
    startMutation: () => Mutation<Data>,
  ): Mutation<Data> {
    return {
      async unwrap() {
        if (file?.fileName || file?.document) {
          await uploadFile(file);
        }
        return startMutation().unwrap();
      },
    };
  };
}
