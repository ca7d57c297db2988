import { useTranslation } from 'react-i18next';

import { useStyles } from './styles';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Stack';
import type { MediaSource } from '../../platform/mediaPicker';

const SOURCE_BUTTONS = {
  photoCamera: { icon: 'camera-outline', labelKey: 'media.takePhoto' },
  gallery: { icon: 'images-outline', labelKey: 'media.gallery' },
  videoCamera: { icon: 'videocam-outline', labelKey: 'media.recordVideo' },
} as const;

interface MediaSourceButtonsProps {
  sources: MediaSource[];
  onSelect(source: MediaSource): void;
}

export function MediaSourceButtons({ sources, onSelect }: MediaSourceButtonsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row style={styles.mediaSources}>
      {sources.map(source => (
        <Button
          key={source}
          compact
          variant="plain"
          icon={SOURCE_BUTTONS[source].icon}
          label={t(SOURCE_BUTTONS[source].labelKey)}
          onPress={() => onSelect(source)}
        />
      ))}
    </Row>
  );
}
