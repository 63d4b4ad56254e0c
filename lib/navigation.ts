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

/** Ends a flow: replaces its screens with `destination`, from which going back leads to the tabs. */
export function showResult(destination: Destination): void {
  navigationRef.dispatch(StackActions.popToTop());
  navigationRef.dispatch(StackActions.push(destination.name, destination.params));
}

/** While `isActive`, going back calls `showPreviousStep` and stays on the screen. */
export function useStepBack(isActive: boolean, showPreviousStep: () => void): void {
  useBackInterceptor(isActive, () => showPreviousStep());
}

/** While `isActive`, hands a back button or gesture to `onBack`. Finishing a flow passes freely. */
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

/** Opens `destination` above the current screen. The tabs are returned to, never stacked. */
export function openDestination({ name, params }: Destination): void {
  navigationRef.dispatch(CommonActions.navigate(name, params, { pop: name === "Tabs" }));
}
