import { skipToken, useQuery } from '@tanstack/react-query';
import { useActiveSession } from '../../context/SessionContext';
import { addPhoto, getPhotoUri } from '../../services/entities/photoService';
import { useSessionAction, type SessionAction } from '../core/useSessionAction';

/** Keeps a photo in memory while its row scrolls out of view and back. */
const PHOTO_CACHE_MS = 60_000;

/** Undefined without a photo, and while it cannot be loaded. */
export function usePhotoUri(photoId: string | null): string | undefined {
  const { session } = useActiveSession();
  return useQuery({
    queryKey: ['photo', photoId],
    queryFn: photoId === null ? skipToken : (): Promise<string> => getPhotoUri(session, photoId),
    gcTime: photoId === null ? 0 : PHOTO_CACHE_MS,
  }).data;
}

export function useAddPhoto(): SessionAction<typeof addPhoto> {
  return useSessionAction(addPhoto);
}
