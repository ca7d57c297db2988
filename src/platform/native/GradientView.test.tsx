import { render, screen } from '@testing-library/react-native';

import { GradientView } from './GradientView';

jest.mock('react-native-linear-gradient', () => 'LinearGradient');

test('draws from left to right', () => {
  render(<GradientView startColor="#0F2247" endColor="#214B8A" />);

  expect(screen.root.props).toMatchObject({
    colors: ['#0F2247', '#214B8A'],
    start: { x: 0, y: 0 },
    end: { x: 1, y: 0 },
  });
});
