import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CheckField } from './CheckField';
import { papersSchema, type PapersValues, toPapersValues } from './papersSchema';
import { SubjectCard } from '../../components/SubjectCard';
import { ChoiceField } from '../../components/form/ChoiceField';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { setFieldError } from '../../components/form/setFieldError';
import { QueryScreen } from '../../components/layout/QueryScreen';
import { MessageButton } from '../../components/messages/MessageButton';
import type { ReadyMessage } from '../../components/messages/types';
import { ReadyCountPill } from '../../components/papers/PapersPills';
import { Card, Divider } from '../../components/ui/Card';
import { SelectableRow } from '../../components/ui/ListRow';
import { SplitRow } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useAwaitMutation } from '../../hooks/useAwaitMutation';
import { useChangeTracker } from '../../hooks/useChangeTracker';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useZodForm } from '../../hooks/useZodForm';
import { useGetLeadPapersQuery, useUpdateLeadPapersMutation } from '../../services/complianceApi';
import type { LeadPapers, Paper } from '../../services/generated/api';
import { zSellerType } from '../../services/generated/zod.gen';
import { spacing } from '../../theme';
import type { StackScreenProps } from '../../types/navigation';

function buildPapersMessage(papers: Paper[]): ReadyMessage {
  return {
    kind: 'papers',
    buildBody: ({ t, vehicle }) =>
      [
        t('papers.message', { vehicle }),
        ...papers.map((paper, index) => `${index + 1}. ${t(`papers.names.${paper}`)}`),
      ].join('\n'),
  };
}

function PapersForm({ leadId, leadPapers }: { leadId: string; leadPapers: LeadPapers }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const awaitMutation = useAwaitMutation();
  const [updatePapers] = useUpdateLeadPapersMutation();
  const [initialValues] = useState(() => toPapersValues(leadPapers));
  const { control, formState, handleSubmit, setError, setValue, watch } = useZodForm(
    papersSchema,
    initialValues,
  );
  const discardGuard = useDiscardGuard(formState.isDirty);
  const trackSeller = useChangeTracker<Omit<PapersValues, 'papers' | 'checks'>>(initialValues);
  const trackPapers = useChangeTracker<PapersValues['papers']>(initialValues.papers);
  const trackChecks = useChangeTracker<PapersValues['checks']>(initialValues.checks);

  const { paperLists, phone, subject } = leadPapers;
  const [sellerType, readiness] = watch(['sellerType', 'papers']);
  const listedPapers = paperLists.find(list => list.sellerType === (sellerType ?? 'owner'))?.papers ?? [];
  const paperStates = listedPapers.map(paper => ({ paper, isReady: readiness[paper] }));

  const submitForm = handleSubmit(async ({ papers, checks, ...seller }) => {
    const papersChanges = {
      ...trackSeller(seller),
      papers: trackPapers(papers),
      checks: trackChecks(checks),
    };
    const result = await awaitMutation(updatePapers({ leadId, papersChanges }), t('papers.saved'));
    if (result.status === 'sent') {
      discardGuard.allowLeaving();
      navigation.goBack();
    } else {
      setFieldError(setError, result.error);
    }
  });

  return (
    <FormScreen
      title={t('papers.title')}
      submitLabel={t('common.save')}
      isSubmitting={formState.isSubmitting}
      secondaryAction={
        <MessageButton
          fill
          label={t('papers.sendList')}
          recipient={{ leadId, subject, phone }}
          messages={[buildPapersMessage(listedPapers)]}
        />
      }
      discardGuard={discardGuard}
      onSubmit={submitForm}
    >
      <SubjectCard subject={subject} />
      <ChoiceField
        isClearable
        control={control}
        name="sellerType"
        label={t('papers.sellerQuestion')}
        options={zSellerType.options.map(value => ({ value, label: t(`papers.sellers.${value}`) }))}
      />
      <Card role="group" aria-label={t('papers.listTitle')} style={styles.card}>
        <SplitRow style={styles.heading}>
          <Text role="heading" variant="bodyStrong">
            {t('papers.listTitle')}
          </Text>
          <ReadyCountPill papers={paperStates} isStarted={sellerType !== null} />
        </SplitRow>
        <Divider />
        {paperStates.map(({ paper, isReady }) => (
          <SelectableRow
            key={paper}
            role="checkbox"
            title={t(`papers.names.${paper}`)}
            isSelected={isReady}
            onPress={() => setValue(`papers.${paper}`, !isReady, { shouldDirty: true })}
          />
        ))}
      </Card>
      <Card role="group" aria-label={t('papers.checksTitle')} style={styles.card}>
        <Text role="heading" variant="bodyStrong" style={styles.heading}>
          {t('papers.checksTitle')}
        </Text>
        <Divider />
        {leadPapers.checks.map(state => (
          <CheckField key={state.check} control={control} savedState={state} />
        ))}
      </Card>
      <TextField
        control={control}
        name="registeredOwnerName"
        label={t('papers.registeredOwner')}
        placeholder={t('papers.registeredOwnerHint')}
        autoCapitalize="words"
        returnKeyType="done"
      />
    </FormScreen>
  );
}

export function PapersScreen({ route }: StackScreenProps<'Papers'>) {
  const { t } = useTranslation();
  const { leadId } = route.params;
  const papersQuery = useGetLeadPapersQuery({ leadId });
  return (
    <QueryScreen title={t('papers.title')} errorTitle={t('papers.errorTitle')} query={papersQuery}>
      {leadPapers => <PapersForm leadId={leadId} leadPapers={leadPapers} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.xs },
  heading: { paddingBottom: spacing.md },
});
