import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { type ColorName, sizes, spacing, type Tone } from '../../theme';

interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked' | 'aria-expanded'> {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Shown below the subtitle, where it takes no width from the title. */
  badge?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  badge,
  ...touchableProps
}: ListRowProps) {
  const Container = touchableProps.onPress ? Touchable : View;
  return (
    <Container style={styles.row} {...touchableProps}>
      {leading}
      <Column fill>
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" color="neutral">
            {subtitle}
          </Text>
        ) : null}
        {badge && <View style={styles.badge}>{badge}</View>}
      </Column>
      {trailing}
    </Container>
  );
}

interface IconRowProps extends Omit<ListRowProps, 'leading'> {
  icon: IconName;
  tone?: Tone;
}

export function IconRow({ icon, tone, ...rowProps }: IconRowProps) {
  return <ListRow leading={<IconCircle icon={icon} tone={tone} size={36} />} {...rowProps} />;
}

export interface MenuRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'trailing'> {
  icon: IconName;
  tone?: Extract<Tone, 'primary' | 'danger'>;
  onPress(): void;
}

export function MenuRow({ icon, tone = 'primary', trailing, ...rowProps }: MenuRowProps) {
  return (
    <IconRow
      icon={icon}
      tone={tone}
      titleColor={tone === 'danger' ? 'danger' : 'text'}
      trailing={
        <>
          {trailing}
          {tone !== 'danger' && <Icon name="chevron-forward" size={18} />}
        </>
      }
      {...rowProps}
    />
  );
}

const SELECTION_ICONS = {
  radio: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

interface SelectableRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  role?: keyof typeof SELECTION_ICONS;
  isSelected: boolean;
  onPress(): void;
}

export function SelectableRow({ role = 'radio', isSelected, ...rowProps }: SelectableRowProps) {
  const icon = SELECTION_ICONS[role][isSelected ? 'checked' : 'unchecked'];
  return (
    <ListRow
      role={role}
      aria-checked={isSelected}
      trailing={<Icon name={icon} size={26} color={isSelected ? 'primary' : 'neutral'} />}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.md,
  },
  badge: { alignItems: 'flex-start', marginTop: spacing.xs },
});
