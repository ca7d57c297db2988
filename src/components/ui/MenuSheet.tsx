import { View } from 'react-native';

import { IconRow, MenuRow, type MenuRowProps } from './ListRow';
import { Sheet } from './Sheet';

/** An action that cannot be taken, with the reason. */
interface UnavailableItem extends Pick<MenuRowProps, 'icon' | 'title'> {
  reason: string;
}

interface MenuSheetProps {
  title?: string;
  /** `false` entries are skipped, so that an item can be written as `condition && item`. */
  items: (MenuRowProps | UnavailableItem | false)[];
  onClose(): void;
}

export function MenuSheet({ title, items, onClose }: MenuSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {items
          .filter(item => item !== false)
          .map(item =>
            'reason' in item ? (
              <IconRow
                key={item.title}
                icon={item.icon}
                tone="neutral"
                title={item.title}
                titleColor="neutral"
                subtitle={item.reason}
              />
            ) : (
              <MenuRow
                key={item.title}
                {...item}
                onPress={() => {
                  onClose();
                  item.onPress();
                }}
              />
            ),
          )}
      </View>
    </Sheet>
  );
}
