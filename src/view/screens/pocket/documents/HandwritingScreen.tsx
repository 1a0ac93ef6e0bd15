import { zodResolver } from '@hookform/resolvers/zod';
import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { v4 as createUuid } from 'uuid';
import {
  documentContentSchema,
  type DocumentContent,
} from '../../../../../contracts/pocket/fields';
import { Button, FormScrollView, IconButton, spacing, useToast } from '../../../../design-system';
import { useAction } from '../../../../hooks/useAction';
import { useConfirmLeave } from '../../../../hooks/useConfirmLeave';
import type { ScreenProps } from '../../../../navigation/types';
import { StackScreen } from '../../../elements/StackScreen';
import { ExtractionFailure } from '../ExtractionFailure';
import { ExtractionProgress } from '../ExtractionProgress';
import { PhotoSourceSheet } from '../PhotoSourceSheet';
import { DocumentEditor } from './DocumentEditor';
import { appendPageText } from './handwritingText';
import { PagePreview } from './PagePreview';
import { useHandwritingPages } from './useHandwritingPages';

export function HandwritingScreen({ route }: ScreenProps<'Handwriting'>) {
  const showToast = useToast();
  const save = useAction('saveDocument');
  const [documentId] = useState(() => createUuid());
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { control, handleSubmit, formState, getValues, reset } = useForm<DocumentContent>({
    resolver: zodResolver(documentContentSchema),
    defaultValues: { title: '', text: '' },
  });
  const leaveScreen = useConfirmLeave(formState.isDirty);
  const pages = useHandwritingPages(route.params.photo, pageText =>
    reset(appendPageText(getValues(), pageText), { keepDefaultValues: true }),
  );

  const saveDocument = handleSubmit(async content => {
    if (await save.submit({ documentId, ...content })) {
      showToast('Document saved', 'success');
      leaveScreen();
    }
  });

  return (
    <StackScreen
      title="Check the text"
      subtitle="Nothing is saved until you say so"
      actions={
        <IconButton
          icon={Camera}
          label="Add a page"
          isDisabled={pages.isReading}
          onPress={() => setIsSheetVisible(true)}
        />
      }
    >
      <PagePreview uri={pages.photo.uri} aspectRatio={pages.photo.aspectRatio} />
      <FormScrollView
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        footer={
          <Button
            label="Save as document"
            isDisabled={pages.isReading}
            isLoading={save.isSubmitting}
            onPress={saveDocument}
          />
        }
      >
        {pages.isReading && <ExtractionProgress label="Reading the page…" />}
        {pages.error && (
          <ExtractionFailure
            title="Couldn't read the page"
            error={pages.error}
            onResend={pages.resendPage}
            onRetake={pages.pickPage}
          />
        )}
        <DocumentEditor control={control} uncertainWords={pages.uncertainWords} />
      </FormScrollView>
      <PhotoSourceSheet
        title="Add a page"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        onSelect={pages.pickPage}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, paddingBottom: spacing.md } });
