import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ParseKeys } from "i18next";
import type { ComponentType } from "react";

import type { RootRoutes, TabRoutes } from "./routes";

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

/** Returns the component with `require`, so that its module is evaluated when it is first shown. */
type ComponentLoader = () => ComponentType;

export interface StackScreenDefinition {
  name: keyof RootRoutes;
  /** The session state in which the screen is registered. `public` means every state. */
  access: "signedOut" | "passwordChange" | "signedIn" | "public";
  /** Without a title, the screen has no header. */
  title?: ParseKeys;
  hasLargeTitle?: boolean;
  getComponent: ComponentLoader;
}

export interface TabScreenDefinition {
  name: keyof TabRoutes;
  access: "tab";
  getComponent: ComponentLoader;
}

export type ScreenDefinition = StackScreenDefinition | TabScreenDefinition;
