import { useEffect } from 'react';
import { create } from 'zustand';

import type { Services } from '../../services/services';
import { useServices } from '../core/servicesContext';

const useTemporaryImageStore = create<{ consumerCount: number; uris: string[] }>()(() => ({
  consumerCount: 0,
  uris: [],
}));

/**
 * Returns a function that registers a temporary image. The camera, crop and edit screens pass
 * images to each other, so the images are removed when the last of those screens closes.
 */
export function useTemporaryImages(): (uri: string) => void {
  const services = useServices();

  useEffect(() => {
    addConsumers(1);
    return () => {
      addConsumers(-1);
      removeUnusedImages(services);
    };
  }, [services]);

  return function registerImage(uri) {
    useTemporaryImageStore.setState(({ uris }) => ({ uris: [...uris, uri] }));
    // The screens may have closed while the image was being written.
    removeUnusedImages(services);
  };
}

function addConsumers(count: number): void {
  useTemporaryImageStore.setState(({ consumerCount }) => ({
    consumerCount: consumerCount + count,
  }));
}

function removeUnusedImages({ crashReporter, imageProcessor }: Services): void {
  const { consumerCount, uris } = useTemporaryImageStore.getState();
  if (consumerCount > 0) return;
  useTemporaryImageStore.setState({ uris: [] });
  for (const uri of uris) imageProcessor.removeImage(uri).catch(crashReporter.reportError);
}
