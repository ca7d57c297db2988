import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { PickupFormControl } from './pickupSchema';
import { Field } from '../../components/form/Field';
import { QueryFallback } from '../../components/layout/QueryFallback';
import { Avatar } from '../../components/ui/Avatar';
import { ListCard } from '../../components/ui/Card';
import { SelectableRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import type { ListAgentAvailabilityApiArg } from '../../services/generated/api';
import { useListAgentAvailabilityQuery } from '../../services/pickupsApi';

interface AgentFieldProps extends ListAgentAvailabilityApiArg {
  control: PickupFormControl;
}

export function AgentField({ control, date, slot }: AgentFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'agentId' });
  const agentsQuery = useListAgentAvailabilityQuery({ date, slot });
  // The previous slot's list stays while the next one loads, which prevents a layout shift.
  const agents = agentsQuery.isFetching ? agentsQuery.data : agentsQuery.currentData;

  return (
    <Field focusRef={field.ref} label={t('pickups.form.agent')} errorMessage={fieldState.error?.message}>
      {!agents && <QueryFallback compact query={agentsQuery} errorTitle={t('pickups.form.agentsError')} />}
      {agents?.length === 0 && <Notice tone="warning" icon="warning" title={t('pickups.form.noAgents')} />}
      {agents && agents.length > 0 && (
        <ListCard role="radiogroup" aria-label={t('pickups.form.agent')} hasError={fieldState.invalid}>
          {agents.map(({ id, name, pickupCount }) => (
            <SelectableRow
              key={id}
              leading={<Avatar name={name} />}
              title={name}
              subtitle={
                pickupCount > 0
                  ? t('pickups.form.agentLoad', { count: pickupCount })
                  : t('pickups.form.agentFree')
              }
              isSelected={id === field.value}
              onPress={() => field.onChange(id)}
            />
          ))}
        </ListCard>
      )}
    </Field>
  );
}
