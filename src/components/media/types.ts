import type { MediaReference } from '../../hooks/useMediaUri';
import type { MediaDetail } from '../../services/generated/api';

/** Either an `Attachment` on this phone or a `MediaDetail` from the server. */
export interface MediaItem extends MediaReference, Pick<MediaDetail, 'kind' | 'category'> {
  canView?: boolean;
}

export interface PageSize {
  width: number;
  height: number;
}
