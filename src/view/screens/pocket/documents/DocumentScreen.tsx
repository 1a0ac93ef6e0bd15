import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';
import type { HandwrittenDocument } from '../../../../../contracts/pocket/models';
import {
  AppText,
  BottomBar,
  Button,
  ButtonRow,
  Card,
  IconButton,
  inputTypography,
  Skeleton,
  SkeletonGroup,
  spacing,
  useConfirm,
  useToast,
} from '../../../../design-system';
import { useLiveDocument } from '../../../../hooks/data/useLiveQuery';
import { useAction } from '../../../../hooks/useAction';
import { useExportDocx } from '../../../../hooks/useExportDocx';
import { useFormatter } from '../../../../hooks/useFormatter';
import type { ScreenProps } from '../../../../navigation/types';
import { getHandwrittenDocumentSource } from '../../../../services/backend/pocket';
import { useServices } from '../../../../shared/context/ServicesContext';
import { useSession } from '../../../../shared/context/SessionContext';
import { LoadableView } from '../../../elements/LoadableView';
import { StackScreen } from '../../../elements/StackScreen';
import { ScreenScrollView } from '../../../elements/ScreenScrollView';

const SKELETON_LINE_WIDTHS = ['55%', '90%', '75%', '85%', '40%'] as const;

function DocumentSkeleton() {
  return (
    <SkeletonGroup>
      <Card style={styles.page}>
        {SKELETON_LINE_WIDTHS.map(width => (
          <Skeleton key={width} width={width} />
        ))}
      </Card>
    </SkeletonGroup>
  );
}

function DocumentContent({ id: documentId, title, text }: HandwrittenDocument) {
  const { backend } = useServices();
  const getUrl = () => backend.callAction('getDocumentUrl', { documentId });
  const opening = useExportDocx('viewer', getUrl);
  const sharing = useExportDocx('shareSheet', getUrl);

  return (
    <>
      <ScreenScrollView>
        <Card style={styles.page}>
          <AppText role="heading" variant="section" selectable>
            {title}
          </AppText>
          <AppText selectable style={styles.text}>
            {text}
          </AppText>
        </Card>
      </ScreenScrollView>
      <BottomBar>
        <ButtonRow hasEqualWidths>
          <Button
            label="Open"
            icon={FileText}
            variant="secondary"
            isLoading={opening.isSubmitting}
            onPress={() => opening.submit(title)}
          />
          <Button
            label="Share"
            icon={Share}
            isLoading={sharing.isSubmitting}
            onPress={() => sharing.submit(title)}
          />
        </ButtonRow>
      </BottomBar>
    </>
  );
}

export function DocumentScreen({ navigation, route }: ScreenProps<'Document'>) {
  const { documentId } = route.params;
  const { business } = useSession();
  const { formatDay, formatTime } = useFormatter();
  const confirm = useConfirm();
  const showToast = useToast();
  const deletion = useAction('deleteDocument');
  const savedDocument = useLiveDocument(getHandwrittenDocumentSource(business.id, documentId));
  const { data } = savedDocument;

  async function deleteDocument() {
    const isConfirmed = await confirm({
      title: 'Delete this document?',
      text: "You can't undo this. Copies that you have shared stay where they are.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await deletion.submit({ documentId }))) {
      showToast('Document deleted');
      navigation.goBack();
    }
  }

  return (
    <StackScreen
      title="Document"
      subtitle={data ? `${formatDay(data.savedAt)} · ${formatTime(data.savedAt)}` : undefined}
      actions={
        data && (
          <IconButton
            icon={Trash}
            label="Delete document"
            isLoading={deletion.isSubmitting}
            onPress={deleteDocument}
          />
        )
      }
    >
      <LoadableView
        loadable={savedDocument}
        skeleton={<DocumentSkeleton />}
        empty={{
          illustration: 'document',
          title: 'Document not found',
          text: 'It may have been deleted.',
        }}
      >
        {content => <DocumentContent {...content} />}
      </LoadableView>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: spacing.md },
  text: { ...inputTypography, lineHeight: 26 },
});
