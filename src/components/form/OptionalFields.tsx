import { type ReactNode, useState } from 'react';

import { createStylesHook, radii, sizes, spacing } from '../../theme';
import { Icon } from '../ui/Icon';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface OptionalFieldsProps {
  label: string;
  hint?: string;
  /** Expands the fields without a press. */
  hasValue: boolean;
  children: ReactNode;
}

/** Renders a button in place of `children` until it is pressed. They never collapse, so no input is hidden. */
export function OptionalFields({ label, hint, hasValue, children }: OptionalFieldsProps) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(hasValue);
  if (hasValue && !isExpanded) {
    setIsExpanded(true);
  }
  if (isExpanded) {
    return children;
  }
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={hint}
      onPress={() => setIsExpanded(true)}
      style={styles.button}
    >
      <Icon name="add-circle-outline" color="primary" />
      <Column fill>
        <Text variant="smallStrong" color="primary">
          {label}
        </Text>
        {hint ? (
          <Text variant="caption" color="neutral">
            {hint}
          </Text>
        ) : null}
      </Column>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
  },
}));
