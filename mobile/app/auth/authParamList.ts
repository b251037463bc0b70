export type AuthParamList = {
  SignIn: undefined;
  CreateCompany: undefined;
  JoinCompany: undefined;
  ResetPassword: { email: string };
};
