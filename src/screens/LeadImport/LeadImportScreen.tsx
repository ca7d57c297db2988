import { usePreventRemove } from '@react-navigation/native';

import { ColumnsStep } from './ColumnsStep';
import { FileStep } from './FileStep';
import { OwnersStep } from './OwnersStep';
import { ResultStep } from './ResultStep';
import { RowsStep } from './RowsStep';
import { IMPORT_STEPS, useLeadImport } from './useLeadImport';
import type { StackScreenProps } from '../../types/navigation';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

export function LeadImportScreen({ navigation }: StackScreenProps<'LeadImport'>) {
  const leadImport = useLeadImport();
  const { step, setStep, preview, result, isBusy } = leadImport;

  // Back returns to the previous step. During a request it leaves, since the response would change the step.
  usePreventRemove(step !== 'file' && !result, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type) && !isBusy) {
      setStep(IMPORT_STEPS[IMPORT_STEPS.indexOf(step) - 1] ?? 'file');
    } else {
      navigation.dispatch(action);
    }
  });

  function openLeads(): void {
    // Remounting the tabs clears the search text and filters, which could hide the imported leads.
    navigation.reset({ routes: [{ name: 'Tabs', state: { routes: [{ name: 'Leads' }] } }] });
  }

  if (result) {
    return <ResultStep result={result} onViewLeads={openLeads} />;
  }
  if (step === 'file' || !preview) {
    return (
      <FileStep
        error={leadImport.fileError}
        isBusy={isBusy}
        onPick={leadImport.pickFile}
        onRetry={leadImport.retryUpload}
      />
    );
  }
  switch (step) {
    case 'columns':
      return (
        <ColumnsStep
          key={preview.sheetIndex}
          fileName={leadImport.fileName}
          preview={preview}
          initialIsMonthFirst={Boolean(leadImport.options.isMonthFirst)}
          isBusy={isBusy}
          onSelectSheet={leadImport.selectSheet}
          onConfirm={leadImport.confirmColumns}
        />
      );
    case 'rows':
      return <RowsStep preview={preview} leadImport={leadImport} />;
    case 'owners':
      return (
        <OwnersStep
          leadCount={leadImport.leadCount}
          ownerlessCount={leadImport.ownerlessCount}
          ownerIds={leadImport.ownerIds}
          isBusy={isBusy}
          onChange={leadImport.setOwnerIds}
          onImport={leadImport.importLeads}
        />
      );
  }
}
