import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { FollowUpRow, MentionRow, TaskRow, TeamTaskRow } from './HomeRows';
import { PickupPreview } from './PickupCard';
import { SectionLink } from './SectionLink';
import { useSectionLink } from './useSectionLink';
import type { CallCustomer } from '../../components/interactions/useCustomerCall';
import { ListCard } from '../../components/ui/Card';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { VehicleCard } from '../../components/vehicles/VehicleCard';
import type { Home } from '../../services/generated/api';
import type { HomeSectionName } from '../../types/navigation';

interface SectionPreviewProps {
  home: Home;
  section: HomeSectionName;
  onCall: CallCustomer;
}

function SectionItems({ home, section, onCall }: SectionPreviewProps) {
  switch (section) {
    case 'pickups':
      return <PickupPreview home={home} onCall={onCall} />;
    case 'followUps':
      return (
        <ListCard>
          {home.followUps.map(lead => (
            <FollowUpRow key={lead.id} lead={lead} onCall={onCall} />
          ))}
        </ListCard>
      );
    case 'vehicles':
      return home.vehicles.map(vehicle => <VehicleCard key={vehicle.id} vehicle={vehicle} showsNextAction />);
    case 'tasks':
      return (
        <ListCard>
          {home.tasks.map(task => (
            <TaskRow key={task.id} task={task} />
          ))}
        </ListCard>
      );
    case 'teamTasks':
      return (
        <ListCard>
          {home.teamTasks.map(task => (
            <TeamTaskRow key={task.id} task={task} />
          ))}
        </ListCard>
      );
    case 'mentions':
      return (
        <ListCard>
          {home.mentions.map(mention => (
            <MentionRow key={mention.id} mention={mention} />
          ))}
        </ListCard>
      );
  }
}

export const SectionPreview = memo(function SectionPreviewView(props: SectionPreviewProps) {
  const { t } = useTranslation();
  const { title, openSection } = useSectionLink(props.home, props.section);
  return (
    <>
      <SectionTitle
        title={props.section === 'pickups' ? t('home.titles.nextPickup') : title}
        action={
          <SectionLink
            label={t('home.seeAll')}
            aria-label={t('home.seeAllLabel', { title })}
            onPress={openSection}
          />
        }
      />
      <SectionItems {...props} />
    </>
  );
});
