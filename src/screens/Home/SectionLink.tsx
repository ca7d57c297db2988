import { StyleSheet } from 'react-native';

import { Text } from '../../components/ui/Text';
import { Touchable, type TouchableProps } from '../../components/ui/Touchable';
import { sizes, spacing } from '../../theme';

interface SectionLinkProps extends Pick<TouchableProps, 'aria-label'> {
  label: string;
  onPress(): void;
}

export function SectionLink({ label, ...touchableProps }: SectionLinkProps) {
  return (
    <Touchable style={styles.link} {...touchableProps}>
      <Text variant="smallStrong" color="primary">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingLeft: spacing.md },
});
