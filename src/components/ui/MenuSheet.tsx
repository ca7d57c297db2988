import { View } from 'react-native';

import { MenuRow, type MenuRowProps } from './ListRow';
import { Sheet } from './Sheet';

interface MenuSheetProps {
  title?: string;
  /** `false` entries are skipped, so that an item can be written as `condition && item`. */
  items: (MenuRowProps | false)[];
  onClose(): void;
}

export function MenuSheet({ title, items, onClose }: MenuSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {items
          .filter(item => item !== false)
          .map(item => (
            <MenuRow
              key={item.title}
              {...item}
              onPress={() => {
                onClose();
                item.onPress();
              }}
            />
          ))}
      </View>
    </Sheet>
  );
}
