import type { ScreenDefinition } from "@/app/navigation/definitions";

/** The typed identity, passed between the sign-in and password reset screens. */
type IdentityParams = { kind: "individual" | "corporate"; identifier?: string; companyNo?: string };

export type AuthRoutes = {
  Welcome: undefined;
  SignIn: IdentityParams & { isPhoneInactive?: boolean };
  PasswordReset: IdentityParams;
  TemporaryPasswordChange: undefined;
  PasswordChange: undefined;
};

export const authScreens: ScreenDefinition[] = [
  {
    name: "Welcome",
    access: "signedOut",
    getComponent: () => require("./WelcomeScreen").WelcomeScreen,
  },
  {
    name: "SignIn",
    access: "signedOut",
    title: "auth.signIn.title",
    getComponent: () => require("./SignInScreen").SignInScreen,
  },
  {
    name: "PasswordReset",
    access: "signedOut",
    title: "auth.reset.title",
    getComponent: () => require("./PasswordResetScreen").PasswordResetScreen,
  },
  {
    name: "TemporaryPasswordChange",
    access: "passwordChange",
    title: "auth.temporary.title",
    getComponent: () => require("./TemporaryPasswordChangeScreen").TemporaryPasswordChangeScreen,
  },
  {
    name: "PasswordChange",
    access: "signedIn",
    title: "auth.change.title",
    getComponent: () => require("./PasswordChangeScreen").PasswordChangeScreen,
  },
];
