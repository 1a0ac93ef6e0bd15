import { zodResolver } from '@hookform/resolvers/zod';
import Users from 'lucide-react-native/icons/users';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';
import { noticeContentSchema } from '../../../../contracts/notices/actions';
import {
  MAX_NOTICE_BODY_LENGTH,
  MAX_NOTICE_TITLE_LENGTH,
} from '../../../../contracts/notices/models';
import { Banner, Button, FormScrollView, useToast } from '../../../design-system';
import { useConfirmLeave } from '../../../hooks/useConfirmLeave';
import { useMembers } from '../../../hooks/useMembers';
import { useRequestId } from '../../../hooks/useRequestId';
import { useSubmit } from '../../../hooks/useSubmit';
import { useServices } from '../../../shared/context/ServicesContext';
import { getErrorMessage } from '../../../shared/errors/getErrorMessage';
import { formatCount } from '../../../shared/utils/formatText';
import { FormField } from '../../elements/FormField';
import { StackScreen } from '../../elements/StackScreen';

function RecipientsBanner({ staffCount }: { staffCount: number }) {
  return staffCount === 0 ? (
    <Banner tone="warning" icon={Users} text={getErrorMessage({ code: 'no_notice_recipients' })} />
  ) : (
    <Banner
      icon={Users}
      title={`For ${formatCount(staffCount, 'staff member')}.`}
      text="It stays on every till until they have all tapped Got it."
    />
  );
}

export function NewNoticeScreen() {
  const { backend } = useServices();
  const showToast = useToast();
  const { getId } = useRequestId();
  const staffCount = useMembers().query.data?.filter(({ role }) => role === 'staff').length;
  const { control, formState, handleSubmit, setFocus, watch } = useForm({
    resolver: zodResolver(noticeContentSchema),
    defaultValues: { title: '', body: '' },
    mode: 'onChange',
  });
  const leaveScreen = useConfirmLeave(formState.isDirty);
  const { submit, isSubmitting } = useSubmit(
    async (content: z.output<typeof noticeContentSchema>) => {
      await backend.callAction('createNotice', { noticeId: getId(content), ...content });
      showToast('Notice posted', 'success');
      leaveScreen();
    },
  );
  const { title, body } = watch();

  return (
    <StackScreen title="New notice">
      <FormScrollView
        footer={
          <Button
            label="Post notice"
            isDisabled={staffCount === 0}
            isLoading={isSubmitting}
            onPress={() => handleSubmit(content => submit(content))()}
          />
        }
      >
        {staffCount !== undefined && <RecipientsBanner staffCount={staffCount} />}
        <FormField
          control={control}
          name="title"
          label="Title"
          placeholder="Closing early on Thursday"
          hint={`${title.trim().length} of ${MAX_NOTICE_TITLE_LENGTH} characters`}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('body')}
        />
        <FormField
          control={control}
          name="body"
          label="Details"
          placeholder="What does the team need to know or do?"
          hint={`${body.trim().length} of ${MAX_NOTICE_BODY_LENGTH} characters`}
          multiline
        />
      </FormScrollView>
    </StackScreen>
  );
}
