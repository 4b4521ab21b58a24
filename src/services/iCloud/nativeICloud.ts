import type { ICloudModule } from '../../../modules/icloud';
import { CloudStoreError, type CloudStoreErrorCode } from '../cloudStore/cloudStore';
import type { ICloud } from './iCloud';

/** The native error codes that concern the whole store. */
const STORE_ERROR_CODES: Record<string, CloudStoreErrorCode> = {
  ERR_SIGNED_OUT: 'signedOut',
  ERR_CONTAINER_UNAVAILABLE: 'unavailable',
  ERR_OUT_OF_SPACE: 'storageFull',
};

type NativeError = Error & { code: string };

export function createNativeICloud(nativeModule: ICloudModule): ICloud {
  return {
    store: {
      list: () => nativeModule.listFiles().catch(rethrowNativeError),
      read: (name) =>
        nativeModule
          .readFile(name)
          .catch((error: NativeError) =>
            error.code === 'ERR_FILE_NOT_FOUND' ? null : rethrowNativeError(error),
          ),
      write: (name, bytes) => nativeModule.writeFile(name, bytes).catch(rethrowNativeError),
      remove: (name) => nativeModule.removeFile(name).catch(rethrowNativeError),
    },
    getAccountId: () => nativeModule.getAccountId(),
    hasQuotaError: () => nativeModule.hasQuotaError().catch(rethrowNativeError),
    subscribe(listener) {
      const subscriptions = [
        nativeModule.addListener('onAccountChange', () => listener('accountChange')),
        nativeModule.addListener('onFilesChange', () => listener('filesChange')),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}

function rethrowNativeError(error: NativeError): never {
  const code = STORE_ERROR_CODES[error.code];
  throw code ? new CloudStoreError(code, { cause: error }) : error;
}
