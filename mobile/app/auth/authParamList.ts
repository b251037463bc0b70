export type AuthParamList = {
  SignIn: undefined;
  CreateCompany: undefined;
};
