import { useTranslation } from 'react-i18next';

import { useStyles } from './styles';
import { Icon } from '../../components/ui/Icon';
import { Touchable } from '../../components/ui/Touchable';

interface CameraTileProps {
  /** What to photograph. */
  subjectName: string;
  /** For a slot that is not the next one. */
  isMuted?: boolean;
  onPress(): void;
}

export function CameraTile({ subjectName, isMuted, onPress }: CameraTileProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={isMuted ? t('media.addPhoto', { name: subjectName }) : t('media.takePhoto')}
      accessibilityHint={isMuted ? undefined : subjectName}
      onPress={onPress}
      style={[styles.cameraTile, isMuted && styles.mutedCameraTile]}
    >
      <Icon name="camera-outline" size={28} color={isMuted ? 'neutral' : 'primary'} />
    </Touchable>
  );
}
