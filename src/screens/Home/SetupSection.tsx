import { useTranslation } from 'react-i18next';

import { Button } from '../../components/ui/Button';
import { ListCard } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { StepMarker, type StepState } from '../../components/ui/StepMarker';
import { Text } from '../../components/ui/Text';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import type { SetupProgress } from '../../services/generated/api';

export function SetupSection({
  progress: { missingRoles, hasRates, hasLeads },
}: {
  progress: SetupProgress;
}) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const roles = missingRoles.map(role => t(`account.roles.${role}`)).join(', ');
  const steps = [
    { name: 'team', isDone: missingRoles.length === 0, openScreen: () => navigation.navigate('InviteUser') },
    { name: 'rates', isDone: hasRates, openScreen: () => navigation.navigate('Rates') },
    { name: 'leads', isDone: hasLeads, openScreen: () => navigation.navigate('NewLead') },
  ] as const;
  const openSteps = steps.filter(({ isDone }) => !isDone);

  function getStepState(step: (typeof steps)[number]): StepState {
    if (step.isDone) {
      return 'complete';
    }
    return step === openSteps[0] ? 'current' : 'upcoming';
  }

  return (
    <>
      <SectionTitle
        title={t('setup.title')}
        action={
          <Text variant="small" color="neutral">
            {t('setup.progress', { done: steps.length - openSteps.length, total: steps.length })}
          </Text>
        }
      />
      <ListCard>
        {steps.map((step, index) => (
          <ListRow
            key={step.name}
            title={t(`setup.${step.name}`)}
            leading={
              <StepMarker
                state={getStepState(step)}
                stepNumber={index + 1}
                label={step.isDone ? t('common.done') : t('setup.step', { number: index + 1 })}
              />
            }
            {...(step.isDone
              ? { titleColor: 'neutral' }
              : {
                  subtitle: t(`setup.${step.name}Hint`, { roles }),
                  trailing: <Icon name="chevron-forward" size={18} />,
                  onPress: step.openScreen,
                })}
          />
        ))}
      </ListCard>
      {!hasLeads && (
        <Button
          variant="secondary"
          icon="document-attach-outline"
          label={t('setup.import')}
          onPress={() => navigation.navigate('LeadImport')}
        />
      )}
    </>
  );
}
