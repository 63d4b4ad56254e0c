import * as SplashScreen from "expo-splash-screen";
import { Component, type PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { ResultHeader } from "@/components/ResultHeader";
import { eraseCaches } from "@/lib/session/storage";

import { StandaloneScreen } from "./StandaloneScreen";

type ErrorBoundaryProps = PropsWithChildren<{ onError: (error: Error) => void }>;

/** Replaces the app after a render error. The restart button remounts the app. */
export class ErrorBoundary extends Component<ErrorBoundaryProps> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: Error) {
    SplashScreen.hide();
    this.props.onError(error);
    // Erases the caches, because cached data that caused the error would crash every restart.
    eraseCaches().catch(this.props.onError);
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}

function CrashScreen({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation();
  return (
    <StandaloneScreen>
      <ResultHeader
        icon="construct-outline"
        tone="warning"
        title={t("auth.crash.title")}
        message={t("auth.crash.message")}
      />
      <Button label={t("auth.crash.restart")} onPress={onRestart} />
    </StandaloneScreen>
  );
}
