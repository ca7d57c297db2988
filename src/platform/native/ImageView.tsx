import { Image } from 'react-native';

import type { ImageViewProps } from '../views';

export function ImageView({ source, resizeMode, style, onError }: ImageViewProps) {
  return (
    <Image
      // React Native compares sources by URI, so only a remount requests the image with a new token.
      key={source.headers?.Authorization}
      // Android sends `headers` only when the source is an array.
      source={[source]}
      resizeMode={resizeMode}
      style={style}
      onError={onError}
    />
  );
}
