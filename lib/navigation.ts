import {
  CommonActions,
  createNavigationContainerRef,
  type NavigationAction,
  StackActions,
  useNavigation,
  usePreventRemove,
} from "@react-navigation/native";

/** For navigation from outside a screen, such as a notification tap. */
export const navigationRef = createNavigationContainerRef();

type Routes = ReactNavigation.RootParamList;

/** A screen and its parameters, as data that can be stored. */
export type Destination = {
  [Name in keyof Routes]: { name: Name; params: Routes[Name] };
}[keyof Routes];

/**
 * Pops the stack to the tabs and opens `destination`, so that back navigation skips the finished
 * flow.
 */
export function showResult(destination: Destination): void {
  navigationRef.dispatch(StackActions.popToTop());
  navigationRef.dispatch(StackActions.push(destination.name, destination.params));
}

/** While `isActive`, going back calls `showPreviousStep` and stays on the screen. */
export function useStepBack(isActive: boolean, showPreviousStep: () => void): void {
  useBackInterceptor(isActive, () => showPreviousStep());
}

/**
 * While `isActive`, calls `onBack` for a back button or gesture. `showResult` is not intercepted.
 */
export function useBackInterceptor(
  isActive: boolean,
  onBack: (action: NavigationAction) => void,
): void {
  const navigation = useNavigation();
  usePreventRemove(isActive, ({ data: { action } }) => {
    if (action.type === "GO_BACK" || action.type === "POP") onBack(action);
    else navigation.dispatch(action);
  });
}

/**
 * Navigates to `destination`. For `Tabs` it pops to the existing route instead of pushing another.
 */
export function openDestination({ name, params }: Destination): void {
  navigationRef.dispatch(CommonActions.navigate(name, params, { pop: name === "Tabs" }));
}
