import type { ScreenDefinition } from "@/app/navigation/definitions";

export type AuthRoutes = {
  Welcome: undefined;
  SignIn: { kind: "individual" | "corporate" };
  PasswordReset: { kind: "individual" | "corporate" };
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
];
