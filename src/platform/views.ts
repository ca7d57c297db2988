import type { ComponentType } from 'react';
import type { ImageStyle, StyleProp, ViewStyle } from 'react-native';

import type { Coordinates } from './location';

/** A gradient from left to right, so that stacked views of one width join without a seam. */
export interface GradientViewProps {
  startColor: string;
  endColor: string;
  style: StyleProp<ViewStyle>;
}

/** A non-interactive map with one marker. */
export interface MapViewProps {
  marker: Coordinates;
  style: StyleProp<ViewStyle>;
}

/** Displays and returns dates in the device's time zone. */
export interface DatePickerViewProps {
  mode: 'date' | 'datetime';
  value: Date;
  minimumDate?: Date;
  onChange(value: Date): void;
  /** Called with true while `onChange` may still report a movement of the wheel. */
  onBusyChange(isBusy: boolean): void;
}

export interface MediaUri {
  uri: string;
  headers?: Record<string, string>;
}

export interface ImageViewProps {
  source: MediaUri;
  resizeMode: 'cover' | 'contain';
  style: StyleProp<ImageStyle>;
  onError(): void;
}

/** Plays on mount, with the system's playback controls. */
export interface VideoViewProps {
  source: MediaUri;
  style: StyleProp<ViewStyle>;
  onError(): void;
}

export interface NativeViews {
  GradientView: ComponentType<GradientViewProps>;
  /** null when the build has no maps key. */
  MapView: ComponentType<MapViewProps> | null;
  DatePickerView: ComponentType<DatePickerViewProps>;
  ImageView: ComponentType<ImageViewProps>;
  VideoView: ComponentType<VideoViewProps>;
}
