import { fireEvent, screen } from '@testing-library/react-native';

import { openLead } from '../../../dev/jest/openScreens';

function scrollTo(offset) {
  fireEvent.scroll(screen.getByTestId('detail-scroll-view'), {
    nativeEvent: { contentOffset: { y: offset } },
  });
}

function getNameCount() {
  return screen.getAllByText('Rakesh Sharma', { includeHiddenElements: true }).length;
}

test('repeats the name in the title bar once the header has scrolled away', async () => {
  await openLead();

  scrollTo(200);

  expect(getNameCount()).toBe(2);
});

test('restores the title at the top of the content', async () => {
  await openLead();
  scrollTo(200);

  scrollTo(0);

  expect(getNameCount()).toBe(1);
});
