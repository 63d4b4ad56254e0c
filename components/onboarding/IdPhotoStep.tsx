import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet } from "react-native";

import { Banner, ErrorBanner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ButtonRow } from "@/components/ButtonRow";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { useAction } from "@/lib/api/useAction";
import type { IdCameraHandle } from "@/lib/device/idCamera";
import { playSelectionHaptic } from "@/lib/haptics";
import { useStepBack } from "@/lib/navigation";
import { useIsOffline } from "@/lib/network";
import type { Onboarding, IdCardSide } from "@/lib/onboarding/useOnboardingCase";
import { useDevice } from "@/lib/services";
import { useCameraPermission } from "@/lib/useCameraPermission";

import { FRAME_ASPECT_RATIO, IdFrame } from "./IdFrame";
import { StepHeader } from "./StepHeader";
import { WithdrawCaseButton } from "./WithdrawCaseButton";

interface IdPhotoStepProps {
  onboarding: Onboarding;
  side: IdCardSide;
  onSaved?: () => void;
  /** If omitted, going back from the camera closes the screen. */
  onBack?: () => void;
}

export function IdPhotoStep({ onboarding, side, onSaved, onBack }: IdPhotoStepProps) {
  const [photoBase64, setPhotoBase64] = useState<string>();
  const discardPhoto = () => setPhotoBase64(undefined);
  const showPreviousStep = photoBase64 === undefined ? onBack : discardPhoto;
  useStepBack(showPreviousStep !== undefined, () => showPreviousStep?.());

  if (photoBase64 === undefined) {
    return <PhotoCapture onboarding={onboarding} side={side} onPhoto={setPhotoBase64} />;
  }
  return (
    <PhotoPreview
      side={side}
      photoBase64={photoBase64}
      onRetake={discardPhoto}
      onUse={() => onboarding.saveIdImage(side, photoBase64).then(onSaved)}
    />
  );
}

function PhotoCapture({
  onboarding,
  side,
  onPhoto,
}: IdPhotoStepProps & { onPhoto: (photoBase64: string | undefined) => void }) {
  const { t } = useTranslation();
  const { idCamera, systemSettings } = useDevice();
  const isGranted = useCameraPermission(idCamera);
  const camera = useRef<IdCameraHandle>(null);
  const [cameraState, setCameraState] = useState<"starting" | "ready" | "failed">("starting");
  const capture = useAction(
    async () => {
      playSelectionHaptic();
      onPhoto(await camera.current?.takePhoto(FRAME_ASPECT_RATIO));
    },
    { changesData: false },
  );

  if (isGranted === false || cameraState === "failed") {
    const errorKind = isGranted ? "failed" : "denied";
    return (
      <Screen>
        <StepHeader step={side} />
        <EmptyState
          icon="camera-outline"
          title={t(`onboarding.camera.${errorKind}Title`)}
          message={t(`onboarding.camera.${errorKind}Message`)}
          action={
            isGranted
              ? { label: t("common.retry"), onPress: () => setCameraState("starting") }
              : { label: t("common.openSettings"), onPress: systemSettings.openAppSettings }
          }
        />
        <WithdrawCaseButton onboarding={onboarding} />
      </Screen>
    );
  }
  return (
    <Screen
      footer={
        <Button
          icon="camera-outline"
          label={t("onboarding.camera.take")}
          disabled={cameraState !== "ready"}
          isLoading={capture.isRunning}
          onPress={capture.run}
        />
      }
    >
      <StepHeader step={side} />
      <IdFrame hasGuide>
        {isGranted && (
          <idCamera.Viewfinder
            ref={camera}
            onReady={() => setCameraState("ready")}
            onError={() => setCameraState("failed")}
          />
        )}
      </IdFrame>
      {capture.error ? (
        <Banner tone="negative" message={t("onboarding.camera.captureFailed")} />
      ) : (
        <Banner icon="sunny-outline" message={t("onboarding.camera.tip")} />
      )}
      <WithdrawCaseButton onboarding={onboarding} />
    </Screen>
  );
}

interface PhotoPreviewProps {
  side: IdCardSide;
  photoBase64: string;
  onRetake: () => void;
  onUse: () => Promise<void>;
}

function PhotoPreview({ side, photoBase64, onRetake, onUse }: PhotoPreviewProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const upload = useAction(onUse, { changesData: false });
  return (
    <Screen
      footer={
        <ButtonRow>
          <Button
            fill
            variant="secondary"
            label={t("onboarding.camera.retake")}
            disabled={upload.isRunning}
            onPress={onRetake}
          />
          <Button
            fill
            label={t("onboarding.camera.use")}
            disabled={isOffline}
            isLoading={upload.isRunning}
            onPress={upload.run}
          />
        </ButtonRow>
      }
    >
      <StepHeader step={side} />
      <IdFrame hasGuide={false}>
        <Image
          accessible
          aria-label={t("onboarding.camera.preview")}
          source={{ uri: `data:image/jpeg;base64,${photoBase64}` }}
          style={StyleSheet.absoluteFill}
        />
      </IdFrame>
      {upload.error ? (
        <ErrorBanner error={upload.error} />
      ) : (
        <Banner icon="eye-outline" message={t("onboarding.camera.check")} />
      )}
    </Screen>
  );
}
