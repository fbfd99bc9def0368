import { Platform } from 'react-native';

import { healthConnect } from './healthConnect';
import { healthKit } from './healthKit';

/**
 * @typedef {object} HealthPage
 * @property {import('@/lib/import/entries').ImportEntry[]} entries
 * @property {number} progress The fraction of the sample types that is complete.
 */

/**
 * Read-only access to the phone's health store.
 *
 * @typedef {object} HealthStoreService
 * @property {'appleHealth' | 'healthConnect'} name
 * @property {() => AsyncIterable<HealthPage>} readPages Asks for permission, then reads the whole
 *   history. Throws an `ImportError` with the code `health_unavailable` or `health_denied`.
 */

/** @type {HealthStoreService} */
export const healthStore = Platform.select({ ios: healthKit, android: healthConnect });
