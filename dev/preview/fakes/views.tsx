import { format, parseISO } from 'date-fns';
import { View } from 'react-native';

import { FakeImageView, FakeVideoView } from './mediaViews';
import type {
  DatePickerViewProps,
  GradientViewProps,
  MapViewProps,
  NativeViews,
} from '../../../src/platform/views';

const DATE_INPUTS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

function FakeGradientView({ startColor, endColor, style }: GradientViewProps) {
  return (
    <View style={style}>
      <div className="fill" style={{ background: `linear-gradient(90deg, ${startColor}, ${endColor})` }} />
    </View>
  );
}

function FakeMapView({ marker, style }: MapViewProps) {
  return (
    <View style={style}>
      <svg className="fill" viewBox="0 0 320 140" preserveAspectRatio="xMidYMid slice">
        <rect width="320" height="140" fill="#e8ecef" />
        <path d="M205 12l62-6 8 44-64 8zM28 92l58-7 6 40-58 8z" fill="#cfe8cf" />
        <path d="M300-5c-22 50 14 90-18 150" fill="none" stroke="#b5d8f2" strokeWidth="16" />
        <path
          d="M0 38l320-38M0 138l320-40M14 0l20 140M78 0l22 140M196 0l22 140M262 0l14 140"
          stroke="#fff"
          strokeWidth="5"
        />
        <path d="M0 88l320-38M132 0l22 140" stroke="#fbdf9b" strokeWidth="9" />
        <circle cx="160" cy="76" r="36" fill="#1b3f7a" opacity="0.14" />
        <path d="M160 78c-8-12-13-18-13-26a13 13 0 0 1 26 0c0 8-5 14-13 26z" fill="#d92d20" />
        <circle cx="160" cy="52" r="5" fill="#fff" />
        <text x="160" y="130" textAnchor="middle" fontSize="10" fill="#566072">
          {marker.lat.toFixed(4)}, {marker.lng.toFixed(4)}
        </text>
      </svg>
    </View>
  );
}

function FakeDatePickerView({ mode, value, minimumDate, onChange }: DatePickerViewProps) {
  const { type, pattern } = DATE_INPUTS[mode];
  return (
    <input
      className="date-input"
      aria-label="Date picker"
      type={type}
      defaultValue={format(value, pattern)}
      min={minimumDate && format(minimumDate, pattern)}
      onChange={({ target }) => target.value && onChange(parseISO(target.value))}
    />
  );
}

export const fakeViews: NativeViews = {
  GradientView: FakeGradientView,
  MapView: FakeMapView,
  DatePickerView: FakeDatePickerView,
  ImageView: FakeImageView,
  VideoView: FakeVideoView,
};
