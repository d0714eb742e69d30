import { useSyncExternalStore } from 'react';

const TICK_MS = 250;

const subscribe = (onTick) => {
  const timer = setInterval(onTick, TICK_MS);
  return () => clearInterval(timer);
};

/** Moves a server deadline onto the phone's clock, however wrong that clock is. */
export const toPhoneTime = (serverDeadline, serverNow, receivedAt) =>
  receivedAt + Date.parse(serverDeadline) - Date.parse(serverNow);

/** Whole seconds left until a time on the phone's clock; 0 when it has passed or there is none. */
export const useCountdown = (deadline) =>
  useSyncExternalStore(subscribe, () =>
    Math.max(0, Math.ceil(((deadline ?? 0) - Date.now()) / 1000)),
  );
