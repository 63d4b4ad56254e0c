import { act, render, waitFor } from "@testing-library/react-native";

import { App } from "@/app/App";
import { createInMemoryApi, IN_MEMORY_API_URL, type InMemoryApi } from "@/dev/api";
import { standInDevice } from "@/dev/device";
import { eraseWholeCache } from "@/lib/api/cache";
import type { Device } from "@/lib/device";
import { type Destination, navigationRef } from "@/lib/navigation";
import { useNetworkStore } from "@/lib/network";
import { type Preferences, usePreferences } from "@/lib/preferences";
import { useSessionStore } from "@/lib/session/store";
import { useToastStore } from "@/lib/toast";
import type { Language } from "@/utils/text";

interface RenderOptions {
  api?: InMemoryApi;
  device?: Partial<Device>;
  isSignedIn?: boolean;
  language?: Language;
  preferences?: Partial<Preferences>;
  screen?: Destination;
}

/** Launches the whole app, signed in as `api.state.user` by default. A second call is a relaunch. */
export async function renderApp({
  api = createInMemoryApi(),
  device,
  isSignedIn = true,
  language = "tr",
  preferences,
  screen,
}: RenderOptions = {}) {
  eraseWholeCache();
  useSessionStore.setState(useSessionStore.getInitialState());
  useNetworkStore.setState(useNetworkStore.getInitialState());
  useToastStore.setState(useToastStore.getInitialState());
  usePreferences.setState({ ...usePreferences.getInitialState(), language, ...preferences });

  const view = render(
    <App apiUrl={IN_MEMORY_API_URL} fetch={api.fetch} device={{ ...standInDevice, ...device }} />,
  );
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  if (isSignedIn) {
    await act(async () =>
      useSessionStore.getState().startSession({ token: "token", user: api.state.user }),
    );
  }
  if (screen) await act(async () => navigationRef.dispatch({ type: "NAVIGATE", payload: screen }));
  return { api, unmount: view.unmount };
}

export async function setConnection(isConnected: boolean): Promise<void> {
  await act(async () => useNetworkStore.setState({ isConnected }));
}
