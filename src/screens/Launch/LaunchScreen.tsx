import { Brand } from '../../components/Brand';
import { GradientFill } from '../../components/ui/GradientFill';
import { Column } from '../../components/ui/Stack';

export function LaunchScreen() {
  return (
    <Column fill>
      <GradientFill />
      <Brand />
    </Column>
  );
}
