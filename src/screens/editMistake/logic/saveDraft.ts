import type { Database, Transaction } from '../../../database/database';
import { createMistake, updateMistake } from '../../../database/mistakes/mistakeWrites';
import type { PhotoField } from '../../../domain/capture/capture';
import type { MistakeContent } from '../../../domain/mistake';
import type { Services } from '../../../services/services';
import { removeStoredImage, storeImage } from '../../../services/storedImages';
import type { Draft } from './draft';

export type SaveContext = { services: Services; database: Database };

type StoredImages = Partial<Pick<MistakeContent, PhotoField>>;

const PHOTO_FIELDS: PhotoField[] = ['image', 'answerImage'];

export function saveNewDraft(context: SaveContext, draft: Draft): Promise<void> {
  const { recognition, ...fields } = draft;
  return writeWithPhotos(context, draft, (transaction, { image = null, answerImage = null }) =>
    createMistake(transaction, { ...fields, image, answerImage }),
  );
}

export function saveDraftChanges(
  context: SaveContext,
  mistakeId: string,
  changes: Partial<Draft>,
): Promise<void> {
  const { recognition, image, answerImage, ...fields } = changes;
  return writeWithPhotos(context, changes, (transaction, images) =>
    updateMistake(transaction, mistakeId, { ...fields, ...images }),
  );
}

/** Stores the photos before the record that refers to them, and removes them when either step fails. */
async function writeWithPhotos(
  { services, database }: SaveContext,
  draft: Partial<Draft>,
  write: (transaction: Transaction, images: StoredImages) => Promise<unknown>,
): Promise<void> {
  const images: StoredImages = {};
  try {
    for (const field of PHOTO_FIELDS) {
      const photo = draft[field];
      if (photo === null) images[field] = null;
      if (!photo || photo === 'unsynced') continue;
      const id = services.createId();
      images[field] = { id, size: { width: photo.file.width, height: photo.file.height } };
      await storeImage(services, id, photo.file);
    }
    await database.runTransaction((transaction) => write(transaction, images));
  } catch (error) {
    for (const image of Object.values(images)) {
      if (image) await removeStoredImage(services.documentStore, image.id);
    }
    throw error;
  }
}
