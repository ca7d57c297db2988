import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, spacing, type Tone, useTheme } from '../../theme';

interface NoticeProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string | null;
  maxMessageLines?: number;
  /** Makes the whole notice pressable. */
  link?: { label: string; onPress(): void };
  /** For a notice that appears in response to the user's input. */
  isAnnounced?: boolean;
}

export function Notice({ tone, icon, title, message, maxMessageLines, link, isAnnounced }: NoticeProps) {
  const { tints } = useTheme();
  useAnnouncement(isAnnounced ? [title, message].filter(Boolean).join('. ') : undefined);
  const style = [styles.notice, { backgroundColor: tints[tone] }];
  const content = (
    <>
      <Icon name={icon} size={22} color={tone} />
      <Column fill>
        <Text variant="smallStrong" color={tone}>
          {title}
        </Text>
        <View style={styles.details}>
          {message ? (
            <Text variant="small" color={tone} numberOfLines={maxMessageLines} style={styles.message}>
              {message}
            </Text>
          ) : null}
          {link && (
            <Text variant="smallStrong" color={tone} style={styles.link}>
              {link.label}
            </Text>
          )}
        </View>
      </Column>
    </>
  );
  return link ? (
    <Touchable role="link" onPress={() => link.onPress()} style={style}>
      {content}
    </Touchable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
  },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  message: { flexShrink: 1 },
  link: { textDecorationLine: 'underline' },
});
