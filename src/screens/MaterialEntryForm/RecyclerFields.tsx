import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { EntryFields, EntryValues } from './entrySchema';
import { TextField } from '../../components/form/TextField';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { useListRecyclersQuery } from '../../services/materialsApi';

export function RecyclerFields({ form }: { form: UseFormReturn<EntryValues, unknown, EntryFields> }) {
  const { t } = useTranslation();
  const { control, setFocus, setValue } = form;
  const { data: recyclers = [] } = useListRecyclersQuery();
  const typedName = useWatch({ control, name: 'recyclerName' });

  function selectRecycler(name: string): void {
    const authorizationNo = recyclers.find(
      ({ recyclerName }) => recyclerName === name,
    )?.recyclerAuthorizationNo;
    setValue('recyclerName', name, { shouldDirty: true, shouldValidate: true });
    setValue('recyclerAuthorizationNo', authorizationNo ?? '', { shouldDirty: true });
  }

  return (
    <>
      <TextField
        control={control}
        name="recyclerName"
        label={t('materials.form.recycler')}
        placeholder={t('forms.examples.recycler')}
        autoCapitalize="words"
        onNext={() => setFocus('recyclerAuthorizationNo')}
      />
      {recyclers.length > 0 && !typedName && (
        <ChipGroup
          label={t('materials.form.recentRecyclers')}
          options={recyclers.map(({ recyclerName }) => ({ value: recyclerName, label: recyclerName }))}
          value={typedName}
          onChange={selectRecycler}
        />
      )}
      <TextField
        control={control}
        name="recyclerAuthorizationNo"
        label={t('materials.form.authorizationNo')}
        placeholder={t('forms.examples.authorizationNo')}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
    </>
  );
}
