import { zodResolver } from '@hookform/resolvers/zod';
import type { StackScreenProps } from '@react-navigation/stack';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { emailSchema } from '../../../../contracts/account/models';
import { AppText, Button, EmptyState, FormScrollView } from '../../../design-system';
import { useSubmit } from '../../../hooks/useSubmit';
import type { SignedOutStackParams } from '../../../navigation/types';
import { useServices } from '../../../shared/context/ServicesContext';
import { ErrorBanner } from '../../elements/ErrorBanner';
import { FormField } from '../../elements/FormField';
import { StackScreen } from '../../elements/StackScreen';
import { EMAIL_FIELD_PROPS } from './emailFieldProps';

const formSchema = z.object({ email: emailSchema });

export function ForgotPasswordScreen({
  navigation,
  route,
}: StackScreenProps<SignedOutStackParams, 'ForgotPassword'>) {
  const { backend } = useServices();
  const [recipient, setRecipient] = useState<string>();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: route.params,
  });
  const { submit, isSubmitting, error } = useSubmit(
    async (email: string) => {
      await backend.auth.sendPasswordReset(email);
      setRecipient(email);
    },
    { errorDisplay: 'inline' },
  );
  const submitForm = () => handleSubmit(({ email }) => submit(email))();

  return (
    <StackScreen title="Reset your password">
      <FormScrollView>
        {recipient ? (
          <EmptyState
            illustration="locked"
            title="Check your e-mail"
            text={`A link to choose a new password is on its way to ${recipient} if that address has an account.`}
            action={{ label: 'Back to sign-in', onPress: navigation.goBack }}
          />
        ) : (
          <>
            <AppText color="secondary">We'll e-mail you a link to choose a new password.</AppText>
            <ErrorBanner error={error} />
            <FormField
              {...EMAIL_FIELD_PROPS}
              control={control}
              name="email"
              returnKeyType="send"
              onSubmitEditing={submitForm}
            />
            <Button label="Send link" isLoading={isSubmitting} onPress={submitForm} />
          </>
        )}
      </FormScrollView>
    </StackScreen>
  );
}
