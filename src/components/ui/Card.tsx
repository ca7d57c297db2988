import { Children, Fragment, isValidElement, type ReactNode, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

import { Touchable } from './Touchable';
import { createStylesHook, radii, shadows, spacing } from '../../theme';

interface CardProps extends Pick<
  ViewProps,
  'role' | 'aria-label' | 'style' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  ref?: Ref<View>;
  children: ReactNode;
  onPress?(): void;
  hasError?: boolean;
}

export function Card({ onPress, hasError, style, ...viewProps }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, hasError && styles.invalid, style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

/** Renders a card of rows with dividers between them. */
export function ListCard({ children, ...cardProps }: Omit<CardProps, 'onPress' | 'style'>) {
  return (
    <Card style={useStyles().list} {...cardProps}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  invalid: { borderColor: colors.danger },
  list: { gap: 0, paddingVertical: spacing.xs },
  divider: { height: 1, backgroundColor: colors.border },
}));
