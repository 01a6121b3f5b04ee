import { router } from 'expo-router';
import { useEffect } from 'react';

import { TIMER_NOTIFICATION_ID } from '../../services/notifier';
import { useServices } from '../../services/ServicesContext';

/** The empty `date` leaves a past day that the tab may be showing. */
const TODAY_HREF = { pathname: '/', params: { date: '' } };

/** A pressed reminder opens Today, and a pressed end chime opens the Timer. */
export function useNotificationRouting(): void {
  const { notifier } = useServices();
  useEffect(
    () =>
      notifier.onNotificationPress((id) => {
        if (id === TIMER_NOTIFICATION_ID) router.navigate('/timer');
        // A single action, so that a screen that asks before it is left can hold all of it back.
        else if (router.canDismiss()) router.dismissTo(TODAY_HREF);
        else router.navigate(TODAY_HREF);
      }),
    [notifier],
  );
}
