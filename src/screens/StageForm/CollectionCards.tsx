import { HandoverCard } from './HandoverCard';
import { PaperPhotosCard } from './PaperPhotosCard';
import { VehiclePhotosCard } from './VehiclePhotosCard';
import type { MediaFieldProps } from './useMediaField';
import type { MediaRequirement } from '../../services/generated/api';

interface CollectionCardsProps extends Omit<MediaFieldProps, 'requirement'> {
  requirements: MediaRequirement[];
}

export function CollectionCards({ requirements, ...fieldProps }: CollectionCardsProps) {
  const vehicleRequirement = requirements.find(({ category }) => category === 'vehicle');
  const [documentRequirement, ...optionalRequirements] = requirements.filter(
    requirement => requirement !== vehicleRequirement,
  );
  return (
    <>
      {vehicleRequirement && <VehiclePhotosCard {...fieldProps} requirement={vehicleRequirement} />}
      {documentRequirement && (
        <PaperPhotosCard
          {...fieldProps}
          requirement={documentRequirement}
          optionalRequirements={optionalRequirements}
        />
      )}
      <HandoverCard form={fieldProps.form} vehicle={fieldProps.vehicle} />
    </>
  );
}
