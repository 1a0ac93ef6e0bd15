import { useEffect, useEffectEvent, useState } from 'react';
import type { ErrorDetails } from '../../../../../contracts/errors';
import { toErrorDetails } from '../../../../shared/errors/toErrorDetails';
import { useExtractPage } from '../useExtractPage';
import { usePickPage, type PickedPage } from '../usePickPage';

interface PageState {
  photo: PickedPage;
  isReading: boolean;
  error?: ErrorDetails;
}

/** Reads the latest photo and passes its text to `onText`. Its state is in memory only. */
export function useHandwritingPages(firstPhoto: PickedPage, onText: (text: string) => void) {
  const extractHandwriting = useExtractPage('extractHandwriting');
  const [page, setPage] = useState<PageState>({ photo: firstPhoto, isReading: true });
  const [uncertainWords, setUncertainWords] = useState<string[]>([]);

  const readPage = useEffectEvent(async (photo: PickedPage) => {
    try {
      const result = await extractHandwriting(photo.uri);
      onText(result.text);
      setUncertainWords(current => [...current, ...result.uncertainWords]);
      setPage({ photo, isReading: false });
    } catch (error) {
      setPage({ photo, isReading: false, error: toErrorDetails(error) });
    }
  });

  useEffect(() => {
    if (page.isReading) {
      void readPage(page.photo);
    }
  }, [page]);

  return {
    ...page,
    uncertainWords,
    pickPage: usePickPage(photo => setPage({ photo, isReading: true })).submit,
    resendPage: () => setPage({ photo: page.photo, isReading: true }),
  };
}
