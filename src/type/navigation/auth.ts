import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type SignInMode = 'signup' | 'login';

/** The stack that is shown until the account has a profile. */
export type AuthParams = {
  Welcome: undefined;
  SignInCode: { mode: SignInMode; email: string };
  Onboarding: undefined;
};

export type AuthPageProps<Name extends keyof AuthParams> =
  NativeStackScreenProps<AuthParams, Name>;
