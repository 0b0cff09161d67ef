import { useEffect, useState } from 'react';
import { useServices } from './appContext';

/** Resolves a stored photo path to an image URI. Null while loading, or if the file is unreadable. */
export function usePhotoUri(path: string | null | undefined): string | null {
  const { photoStore } = useServices();
  const [resolved, setResolved] = useState<{ path: string; uri: string | null }>();
  useEffect(() => {
    if (!path) return;
    void photoStore
      .getPhotoUri(path)
      .catch(() => null)
      .then((uri) => setResolved({ path, uri }));
  }, [photoStore, path]);
  return resolved && resolved.path === path ? resolved.uri : null;
}
