import { useEffect, useState } from 'react';
import { useServices } from '../shared/context/ServicesContext';

/** Returns the URI of a file in the app's storage, or undefined while it is unknown or absent. */
export function useLocalFileUri(relativePath: string | undefined): string | undefined {
  const { files } = useServices().device;
  const [resolved, setResolved] = useState<{ relativePath: string; uri?: string }>();
  useEffect(() => {
    if (relativePath) {
      void files.getUri(relativePath).then(uri => setResolved({ relativePath, uri }));
    }
  }, [files, relativePath]);
  return resolved?.relativePath === relativePath ? resolved?.uri : undefined;
}
