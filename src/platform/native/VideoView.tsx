import Video from 'react-native-video';

import type { VideoViewProps } from '../views';

export function VideoView({ source, style, onError }: VideoViewProps) {
  return (
    <Video
      // A remount replaces the failed player when the token changes.
      key={source.headers?.Authorization}
      source={source}
      controls
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      style={style}
      onError={onError}
    />
  );
}
