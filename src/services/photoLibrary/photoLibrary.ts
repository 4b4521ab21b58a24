import type { PhotoAsset } from '../../domain/capture/capture';

/** The system picker needs no permission. An asset is a temporary copy, never the original. */
export interface PhotoLibrary {
  /** Resolves to null when the user cancels. */
  pickPhoto(): Promise<PhotoAsset | null>;
  /** Returns, once, a photo that was picked after Android had destroyed the app's activity. */
  takePendingPhoto(): Promise<PhotoAsset | null>;
}
