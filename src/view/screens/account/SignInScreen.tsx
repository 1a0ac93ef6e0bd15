import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import Lock from 'lucide-react-native/icons/lock';
import { useForm } from 'react-hook-form';
import { StatusBar, View } from 'react-native';
import { z } from 'zod';
import { emailSchema } from '../../../../contracts/account/models';
import {
  AppText,
  Button,
  createThemedStyles,
  FormScrollView,
  radius,
  spacing,
  useBottomInset,
} from '../../../design-system';
import { useSubmit } from '../../../hooks/useSubmit';
import type { SignedOutStackParams } from '../../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../../shared/redux/hooks';
import { signIn } from '../../../shared/redux/session/sessionThunks';
import { ErrorBanner } from '../../elements/ErrorBanner';
import { FormField } from '../../elements/FormField';
import { EMAIL_FIELD_PROPS } from './emailFieldProps';
import { SignInHero } from './SignInHero';

const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password.'),
});

export function SignInScreen({ navigation }: StackScreenProps<SignedOutStackParams, 'SignIn'>) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const isFocused = useIsFocused();
  const dispatch = useAppDispatch();
  const signOutReason = useAppSelector(state => state.session.signOutReason);
  const { control, formState, getValues, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  const { submit, isSubmitting, error } = useSubmit(
    ({ email, password }: z.output<typeof signInSchema>) => dispatch(signIn(email, password)),
    { errorDisplay: 'inline' },
  );
  const submitForm = () => handleSubmit(values => submit(values))();

  return (
    <FormScrollView bounces={false} contentContainerStyle={styles.page}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <SignInHero />

      <View style={[styles.form, { paddingBottom: bottomInset + spacing.md }]}>
        <AppText role="heading" variant="section">
          Sign in
        </AppText>
        <ErrorBanner error={formState.submitCount === 0 ? signOutReason : error} />
        <FormField
          {...EMAIL_FIELD_PROPS}
          control={control}
          name="email"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <FormField
          control={control}
          name="password"
          label="Password"
          icon={Lock}
          secureTextEntry
          autoCapitalize="none"
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
        <Button
          variant="text"
          size="small"
          label="Forgot password?"
          style={styles.forgotPassword}
          onPress={() => navigation.navigate('ForgotPassword', { email: getValues('email') })}
        />
        <Button label="Sign in" isLoading={isSubmitting} onPress={submitForm} />
        <AppText variant="detail" color="tertiary" align="center" style={styles.footer}>
          Use the account your shop gave you.
        </AppText>
      </View>
    </FormScrollView>
  );
}

const useStyles = createThemedStyles(colors => ({
  page: { gap: 0, paddingHorizontal: 0, paddingTop: 0, paddingBottom: 0 },
  form: {
    flexGrow: 1,
    gap: spacing.lg,
    marginTop: -radius.sheet,
    padding: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  forgotPassword: { alignSelf: 'flex-end', marginVertical: -spacing.sm },
  footer: { marginTop: 'auto' },
}));
