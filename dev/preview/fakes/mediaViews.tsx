import { useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';

import type { ImageViewProps, MediaUri, VideoViewProps } from '../../../src/platform/views';

async function fetchObjectUrl(uri: string, authorization?: string): Promise<string | null> {
  const response = await fetch(uri, { headers: authorization ? { Authorization: authorization } : {} }).catch(
    () => null,
  );
  return response?.ok ? URL.createObjectURL(await response.blob()) : null;
}

/** Browser media elements cannot send a header, so the file is fetched and shown through an object URL. */
function useObjectUrl({ uri, headers }: MediaUri, onError: () => void): string | null {
  const [objectUrl, setObjectUrl] = useState<string | null>(null);
  const reportError = useEffectEvent(onError);
  const authorization = headers?.Authorization;

  useEffect(() => {
    fetchObjectUrl(uri, authorization).then(url => (url ? setObjectUrl(url) : reportError()));
  }, [uri, authorization]);

  return objectUrl;
}

export function FakeImageView({ source, resizeMode, style, onError }: ImageViewProps) {
  const url = useObjectUrl(source, onError);
  const imageStyle = { objectFit: resizeMode };
  return (
    <View style={style}>
      {url && <img className="fill" style={imageStyle} src={url} alt="" draggable={false} />}
    </View>
  );
}

export function FakeVideoView({ source, style, onError }: VideoViewProps) {
  const url = useObjectUrl(source, onError);
  return <View style={style}>{url && <video className="fill" src={url} autoPlay controls />}</View>;
}
