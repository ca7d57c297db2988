import { TintedCircle } from './IconCircle';
import { Text } from './Text';
import { sizes, type Tone } from '../../theme';
import { getInitials } from '../../utils/formatting';

const AVATAR_TONES = ['info', 'violet', 'success', 'warning'] as const;

interface AvatarProps {
  name: string;
  /** Defaults to a tone that is stable for the name. */
  tone?: Tone;
  size?: number;
}

export function Avatar({ name, tone, size = sizes.touchTarget }: AvatarProps) {
  const avatarTone = tone ?? AVATAR_TONES[name.length % AVATAR_TONES.length] ?? 'primary';
  return (
    <TintedCircle tone={avatarTone} size={size}>
      <Text variant="smallStrong" color={avatarTone} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </TintedCircle>
  );
}
