import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from './Stack';
import { Text } from './Text';
import { createStylesHook, radii, spacing } from '../../theme';

interface SectionTitleProps {
  title: string;
  action?: ReactNode;
}

export function SectionTitle({ title, action }: SectionTitleProps) {
  const styles = useStyles();
  return (
    <Row gap="sm" style={styles.row}>
      <View style={styles.bar} />
      <Text role="heading" variant="subheading" style={styles.title}>
        {title}
      </Text>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { marginTop: spacing.xs },
  bar: { width: 4, height: 22, borderRadius: radii.round, backgroundColor: colors.gold },
  title: { flex: 1 },
  // The action's touch target is taller than the title, and must not enlarge the row.
  action: { marginVertical: -spacing.md },
}));
