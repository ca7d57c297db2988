import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FollowUpRow, MentionRow, TeamTaskRow, TaskRow } from './HomeRows';
import { PickupCard, PickupRow } from './PickupCard';
import { useSectionLink } from './useSectionLink';
import type { CallCustomer } from '../../components/interactions/useCustomerCall';
import { ListCard } from '../../components/ui/Card';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { VehicleCard } from '../../components/vehicles/VehicleCard';
import type { Home } from '../../services/generated/api';
import { sizes, spacing } from '../../theme';
import type { HomeSectionName } from '../../types/navigation';

interface SectionPreviewProps {
  home: Home;
  section: HomeSectionName;
  onCall: CallCustomer;
}

function SectionItems({ home, section, onCall }: SectionPreviewProps) {
  switch (section) {
    case 'pickups': {
      const [nextPickup, ...laterPickups] = home.pickups;
      return (
        <>
          {nextPickup && <PickupCard key={nextPickup.id} pickup={nextPickup} onCall={onCall} />}
          {laterPickups.length > 0 && (
            <ListCard>
              {laterPickups.map(pickup => (
                <PickupRow key={pickup.id} pickup={pickup} />
              ))}
            </ListCard>
          )}
        </>
      );
    }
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

export function SectionPreview(props: SectionPreviewProps) {
  const { t } = useTranslation();
  const { title, openSection } = useSectionLink(props.home, props.section);
  return (
    <>
      <SectionTitle
        title={props.section === 'pickups' ? t('home.titles.nextPickup') : title}
        action={
          <Touchable aria-label={t('home.seeAllLabel', { title })} onPress={openSection} style={styles.link}>
            <Text variant="smallStrong" color="primary">
              {t('home.seeAll')}
            </Text>
          </Touchable>
        }
      />
      <SectionItems {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingLeft: spacing.md },
});
