import { useTranslation } from 'react-i18next';

import { MatchedNumberLabel } from './MatchedNumberLabel';
import { VehicleResultCard } from './VehicleResultCard';
import type { DisplayedResults } from './useSearchResults';
import type { CallCustomer } from '../../components/interactions/useCustomerCall';
import { LeadCard } from '../../components/leads/LeadCard';
import { TaskPills } from '../../components/tasks/TaskPills';
import { formatDueTime } from '../../components/tasks/dueTimes';
import { ListCard } from '../../components/ui/Card';
import { IconRow } from '../../components/ui/ListRow';
import { Notice } from '../../components/ui/Notice';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { formatTaskTitle } from '../../utils/formatNames';
import { joinDetails } from '../../utils/formatting';

interface ResultSectionsProps {
  results: DisplayedResults;
  searchTerm: string;
  onCall: CallCustomer;
}

export function ResultSections({ results, searchTerm, onCall }: ResultSectionsProps) {
  const { t } = useTranslation();
  const dates = useDateFormatter();
  const navigation = useStackNavigation();
  const { vehicles, leads, tasks } = results;
  return (
    <>
      {vehicles.length > 0 && <SectionTitle title={t('common.tabs.Vehicles')} />}
      {vehicles.map(vehicle => (
        <VehicleResultCard key={vehicle.id} vehicle={vehicle} searchTerm={searchTerm} />
      ))}
      {leads.length > 0 && <SectionTitle title={t('common.tabs.Leads')} />}
      {leads.map(lead => (
        <LeadCard key={lead.id} lead={lead} onCall={onCall}>
          <MatchedNumberLabel matchedNumber={lead.matchedNumber} searchTerm={searchTerm} />
        </LeadCard>
      ))}
      {tasks.length > 0 && (
        <>
          <SectionTitle title={t('common.tabs.Tasks')} />
          <ListCard>
            {tasks.map(task => (
              <IconRow
                key={task.id}
                icon="checkbox-outline"
                title={formatTaskTitle(task, t)}
                subtitle={joinDetails(task.assignee.name, formatDueTime(task, dates, t))}
                badge={<TaskPills compact task={task} />}
                onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
              />
            ))}
          </ListCard>
        </>
      )}
      {results.isTruncated && (
        <Notice
          tone="neutral"
          icon="funnel-outline"
          title={t('search.truncatedTitle')}
          message={t('search.truncatedMessage')}
        />
      )}
    </>
  );
}
