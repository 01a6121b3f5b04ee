import { router } from 'expo-router';
import { useEffect } from 'react';

import { TIMER_NOTIFICATION_ID } from '../../services/notifier';
import { useServices } from '../../services/ServicesContext';

/** A pressed reminder opens Today, and a pressed end chime opens the Timer. */
export function useNotificationRouting(): void {
  const { notifier } = useServices();
  useEffect(
    () =>
      notifier.onNotificationPress((id) => {
        if (id === TIMER_NOTIFICATION_ID) {
          router.navigate('/timer');
        } else {
          if (router.canDismiss()) router.dismissAll();
          router.navigate({ pathname: '/', params: { date: '' } });
        }
      }),
    [notifier],
  );
}
