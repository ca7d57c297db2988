import { act, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { Text } from './Text';

test.each([
  { fontScale: 1, maxFontSizeMultiplier: undefined, expectedLineCount: 1 },
  { fontScale: 1.3, maxFontSizeMultiplier: undefined, expectedLineCount: 2 },
  { fontScale: 1.3, maxFontSizeMultiplier: 1.1, expectedLineCount: 1 },
])(
  'allows $expectedLineCount lines at font scale $fontScale with cap $maxFontSizeMultiplier',
  ({ fontScale, maxFontSizeMultiplier, expectedLineCount }) => {
    render(
      <Text numberOfLines={1} maxFontSizeMultiplier={maxFontSizeMultiplier}>
        Meena Iyer
      </Text>,
    );

    act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } }));

    expect(screen.getByText('Meena Iyer')).toHaveProp('numberOfLines', expectedLineCount);
  },
);
