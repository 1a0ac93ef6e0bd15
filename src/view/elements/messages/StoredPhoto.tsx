import { useEffect, useEffectEvent, useState } from 'react';
import { useSession } from '../../../shared/context/SessionContext';
import { selectResumeCount } from '../../../shared/redux/connectionSlice';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { loadMedia, type StoredMedia } from '../../../shared/redux/media/mediaCache';
import { PhotoThumbnail } from './PhotoThumbnail';

interface StoredPhotoProps {
  media: StoredMedia;
  width?: number;
  height?: number;
}

/** A photo of the media store. It is downloaded once and then shown from the phone, offline too. */
export function StoredPhoto({ media, width, height }: StoredPhotoProps) {
  const dispatch = useAppDispatch();
  const { user } = useSession();
  const resumeCount = useAppSelector(selectResumeCount);
  const [uri, setUri] = useState<string>();
  const [hasError, setHasError] = useState(false);

  function loadPhoto() {
    setHasError(false);
    dispatch(loadMedia(user.id, media)).then(setUri, () => setHasError(true));
  }

  const loadIfMissing = useEffectEvent(() => uri === undefined && loadPhoto());
  useEffect(() => {
    loadIfMissing();
  }, [resumeCount]);

  return (
    <PhotoThumbnail
      uri={uri}
      width={width}
      height={height}
      hasError={hasError && uri === undefined}
      onRetry={loadPhoto}
    />
  );
}
