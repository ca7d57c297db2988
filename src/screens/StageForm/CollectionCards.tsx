import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { HandoverCard } from './HandoverCard';
import { PaperPhotosCard } from './PaperPhotosCard';
import { VehiclePhotosCard } from './VehiclePhotosCard';
import type { MediaFieldProps } from './useMediaField';
import { OptionalFields } from '../../components/form/OptionalFields';
import type { MediaRequirement } from '../../services/generated/api';

interface CollectionCardsProps extends Omit<MediaFieldProps, 'requirement'> {
  requirements: MediaRequirement[];
}

export function CollectionCards({ requirements, ...fieldProps }: CollectionCardsProps) {
  const { t } = useTranslation();
  const handover = useWatch({ control: fieldProps.form.control, name: 'handover' }) ?? {};
  const vehicleRequirement = requirements.find(({ category }) => category === 'vehicle');
  const [documentRequirement, ...optionalRequirements] = requirements.filter(
    requirement => requirement !== vehicleRequirement,
  );
  const hasPrice = fieldProps.vehicle.agreedPricePaise !== null;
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
      <OptionalFields
        label={t('forms.optional.handover')}
        hint={t(hasPrice ? 'forms.optional.handoverHintWithPrice' : 'forms.optional.handoverHint')}
        hasValue={Object.values(handover).flat().some(Boolean)}
      >
        <HandoverCard form={fieldProps.form} vehicle={fieldProps.vehicle} />
      </OptionalFields>
    </>
  );
}
