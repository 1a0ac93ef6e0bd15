import Image from 'lucide-react-native/icons/image';
import { useState } from 'react';
import { AppError } from '../../../../../contracts/errors';
import { ActionSheet, IconButton } from '../../../../design-system';
import { useSubmit } from '../../../../hooks/useSubmit';
import { PhotoViewer } from '../../../elements/messages';

interface PagePhotosButtonProps {
  pageCount: number;
  /** Set if the photos are on the phone, so that they open offline. */
  isLocal?: boolean;
  getUri(pageIndex: number): Promise<string | undefined>;
}

/** Opens the photo of a scan. With several pages, it asks which. */
export function PagePhotosButton({ pageCount, isLocal, getUri }: PagePhotosButtonProps) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [viewedUri, setViewedUri] = useState<string>();
  const open = useSubmit(
    async (pageIndex: number) => {
      const uri = await getUri(pageIndex);
      if (!uri) {
        throw new AppError({ code: 'not_found' });
      }
      setViewedUri(uri);
    },
    { isLocal },
  );

  if (pageCount === 0) {
    return null;
  }
  return (
    <>
      <IconButton
        icon={Image}
        label="Show the photo"
        isLoading={open.isSubmitting}
        onPress={() => (pageCount === 1 ? open.submit(0) : setIsSheetVisible(true))}
      />
      <ActionSheet
        title="Show the photo"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        options={Array.from({ length: pageCount }, (_, index) => ({
          label: `Page ${index + 1}`,
          icon: Image,
          onPress: () => open.submit(index),
        }))}
      />
      {viewedUri && (
        <PhotoViewer isVisible uri={viewedUri} onClose={() => setViewedUri(undefined)} />
      )}
    </>
  );
}
