import type { AuthenticationMethod } from '../../services/authenticator/authenticator';
import { useServices } from '../core/servicesContext';
import { useDeviceSetting } from '../data/useDeviceSetting';

/** Returns undefined while loading. */
export function useAuthenticationMethod(): AuthenticationMethod | undefined {
  return useDeviceSetting('authenticationMethod', useServices().authenticator.getMethod);
}
