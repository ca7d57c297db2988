import { useTranslation } from 'react-i18next';

import { describeCertificate } from '../../components/compliance/describeCertificate';
import { PapersCard } from '../../components/papers/PapersCard';
import { ListCard } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { IconRow, MenuRow } from '../../components/ui/ListRow';
import { Column, Row } from '../../components/ui/Stack';
import { useHasReachedYard } from '../../hooks/useHasReachedYard';
import { useProfile } from '../../hooks/useProfile';
import { useShareFile } from '../../hooks/useShareFile';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { useExportCertificateCopyMutation } from '../../services/complianceApi';
import type { CertificateDetail, VehicleDetail } from '../../services/generated/api';

function CertificateRow({ vehicleId, certificate }: { vehicleId: string; certificate: CertificateDetail }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const shareFile = useShareFile();
  const [exportCopy, { isLoading }] = useExportCertificateCopyMutation();
  const { kind: certificateKind, issueDate, copyMedia, canEdit } = certificate;
  const name = t(`compliance.certificates.names.${certificateKind}`);
  return (
    <Row gap="sm">
      <Column fill>
        <IconRow
          icon="ribbon-outline"
          tone={copyMedia ? 'success' : 'primary'}
          title={name}
          subtitle={describeCertificate(copyMedia !== null, issueDate, t)}
          trailing={canEdit && <Icon name="chevron-forward" size={18} />}
          onPress={
            canEdit ? () => navigation.navigate('Certificate', { vehicleId, certificateKind }) : undefined
          }
        />
      </Column>
      {copyMedia?.canView && (
        <IconButton
          variant="secondary"
          icon="share-outline"
          label={t('compliance.certificates.share', { name })}
          onPress={() => !isLoading && shareFile(exportCopy({ vehicleId, certificateKind }))}
        />
      )}
    </Row>
  );
}

/** Renders the papers, certificate copies and recovered weights that the user may see. */
export function VehicleFileCards({ vehicle }: { vehicle: VehicleDetail }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { canViewMaterials } = useProfile().permissions;
  const hasReachedYard = useHasReachedYard();
  const { id, subject } = vehicle;
  const certificates = (vehicle.certificates ?? []).filter(
    ({ canEdit, copyMedia, issueDate }) => canEdit || copyMedia || issueDate,
  );
  const showsMaterials = canViewMaterials && hasReachedYard(vehicle);
  return (
    <>
      <PapersCard leadId={vehicle.leadId} papers={vehicle.papers} />
      {(certificates.length > 0 || showsMaterials) && (
        <ListCard>
          {certificates.map(certificate => (
            <CertificateRow key={certificate.kind} vehicleId={id} certificate={certificate} />
          ))}
          {showsMaterials && (
            <MenuRow
              icon="scale-outline"
              title={t('materials.entries.ofVehicle')}
              subtitle={t('materials.entries.ofVehicleHint')}
              onPress={() =>
                navigation.navigate('MaterialEntries', {
                  vehicle: { id, registrationNumber: subject.registrationNumber },
                })
              }
            />
          )}
        </ListCard>
      )}
    </>
  );
}
