import { Fragment, type ReactNode, useEffect } from 'react';

import { useAppDispatch } from '../redux/hooks';
import { markItemRead } from '../redux/notificationThunks';

interface ItemScreenLayoutProps {
  route: { params: { leadId?: string; pickupId?: string; taskId?: string; vehicleId?: string } };
  children: ReactNode;
}

function ItemScreenLayout({ route: { params }, children }: ItemScreenLayoutProps) {
  const dispatch = useAppDispatch();
  const itemId = params.leadId ?? params.pickupId ?? params.taskId ?? params.vehicleId;

  // A tap on a push for the item that is already open changes only the identity of `params`.
  useEffect(() => {
    if (itemId) {
      dispatch(markItemRead(itemId));
    }
  }, [dispatch, itemId, params]);

  // Navigating with `pop` can reuse the route for another item, which must not inherit the screen's state.
  return <Fragment key={itemId}>{children}</Fragment>;
}

/** Wraps a screen that notifications open, so that opening its item marks them as read. */
export function renderItemScreenLayout(props: ItemScreenLayoutProps) {
  return <ItemScreenLayout {...props} />;
}
