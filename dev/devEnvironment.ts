import type { Services } from '../src/services/services';

export type DevAction = {
  label: string;
  run(services: Services): void | Promise<void>;
  /** Unmounts the app while the action runs, then launches it again. */
  restartsApp?: boolean;
};

export type DevSection = { title: string; getStatus?(): string; actions: DevAction[] };

/** The services that the app receives, and the dev panel's controls for their stand-ins. */
export type DevEnvironment = { services: Services; sections: DevSection[] };

/** Keeps the state of the stand-ins across reloads. */
export type DevStorage = {
  getItem(key: string): string | null;
  setItem(key: string, value: string): void;
};
