import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement, lazy, Suspense } from 'react';
import { Platform } from 'react-native';

import type { DevEnvironment } from './devEnvironment';

/** Metro's server bundles an `import()` when it runs, so a phone never builds the browser's modules. */
async function loadEnvironment(): Promise<DevEnvironment> {
  if (Platform.OS === 'web') {
    const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
    // Skia reads CanvasKit when it is imported, so nothing may import it before this line.
    await LoadSkiaWeb({ locateFile: (file) => `/vendor/${file}` });
    return (await import('./browser/browserEnvironment')).createBrowserEnvironment();
  }
  return (await import('./phoneEnvironment')).createPhoneEnvironment();
}

// Android delivers a notification event without rendering, and Notifee needs its handler by then.
const environmentPromise = loadEnvironment();

const LoadedApp = lazy(async () => {
  const environment = await environmentPromise;
  const { default: DevApp } = await import('./DevApp');
  return { default: () => createElement(DevApp, { environment }) };
});

registerRootComponent(() => createElement(Suspense, null, createElement(LoadedApp)));
