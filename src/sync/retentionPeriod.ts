import { millisecondsInDay } from 'date-fns/constants';

/** How long tombstone files and the content of deleted mistakes are kept. */
export const RETENTION_MS = 30 * millisecondsInDay;

/**
 * An obsolete dependent is not uploaded this close to the end of its retention. Otherwise a device
 * with a slow clock would keep uploading what a device with a fast clock keeps removing.
 */
export const CLOCK_SKEW_MARGIN_MS = millisecondsInDay;
