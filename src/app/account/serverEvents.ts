import { useEffect, useEffectEvent } from 'react';

import { createEmitter } from '../../lib/createEmitter';
import type { ServerEvent } from '../../services/apiTransport/apiTransport';
import { useServices } from '../core/servicesContext';
import { readSessionToken } from './session';
import { useAccount } from './useAccount';

const serverEvents = createEmitter<ServerEvent>();

/** Keeps the socket open while signed in. The app calls it once. */
export function useServerSocket(): void {
  const services = useServices();
  const accountId = useAccount()?.id;

  useEffect(() => {
    if (accountId === undefined) return;
    return services.apiTransport.openSocket(() => readSessionToken(services), serverEvents.emit);
  }, [services, accountId]);
}

export function useServerEvent(eventName: ServerEvent, listener: () => void): void {
  const handleEvent = useEffectEvent(listener);

  useEffect(
    () =>
      serverEvents.subscribe((event) => {
        if (event === eventName) handleEvent();
      }),
    [eventName],
  );
}
