import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ScreenProps } from "@/app/navigation/definitions";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { FreshnessBanner } from "@/components/FreshnessBanner";
import { Screen } from "@/components/Screen";
import { ScreenFooter } from "@/components/ScreenFooter";
import { Viewfinder } from "@/components/qr/Viewfinder";
import { getErrorMessage } from "@/lib/i18n/errorMessage";
import { useIsOffline } from "@/lib/network";
import { useScanHandler } from "@/lib/qr/useScanHandler";
import { useDevice } from "@/lib/services";
import { useCameraPermission } from "@/lib/useCameraPermission";
import { createStyles } from "@/styles/theme";

export function QrScanScreen({ route }: ScreenProps<"QrScan">) {
  const { t } = useTranslation();
  const { qrScanner, systemSettings } = useDevice();
  const isGranted = useCameraPermission(qrScanner);
  const [hasFailed, setHasFailed] = useState(false);

  if (isGranted === false) {
    return (
      <Screen footer={<ReceiveButton />}>
        <EmptyState
          icon="camera-outline"
          title={t("qr.scan.deniedTitle")}
          message={t("qr.scan.deniedMessage")}
          action={{ label: t("common.openSettings"), onPress: systemSettings.openAppSettings }}
        />
      </Screen>
    );
  }
  if (hasFailed) {
    return (
      <Screen footer={<ReceiveButton />}>
        <EmptyState
          icon="camera-outline"
          title={t("qr.scan.failedTitle")}
          message={t("qr.scan.failedMessage")}
          action={{ label: t("common.retry"), onPress: () => setHasFailed(false) }}
        />
      </Screen>
    );
  }
  return (
    <Scanner
      isGranted={isGranted === true}
      isFromTransferForm={route.params?.isFromTransferForm ?? false}
      onCameraError={() => setHasFailed(true)}
    />
  );
}

interface ScannerProps {
  isGranted: boolean;
  isFromTransferForm: boolean;
  onCameraError: () => void;
}

function Scanner({ isGranted, isFromTransferForm, onCameraError }: ScannerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { ScannerView } = useDevice().qrScanner;
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const { isReading, error, handleScan, resetScanner } = useScanHandler(isFromTransferForm);
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <View style={styles.screen}>
      <View style={styles.preview}>
        {/* Unmounting the scanner on blur releases the camera and turns the torch off. */}
        {isGranted && isFocused && (
          <ScannerView
            isTorchOn={isTorchOn}
            onScan={(payload) => !isOffline && handleScan(payload)}
            onError={onCameraError}
          />
        )}
        <Viewfinder
          isReading={isReading}
          isTorchOn={isTorchOn}
          onToggleTorch={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
      <ScreenFooter>
        <FreshnessBanner queries={[]} />
        {error && !isOffline ? (
          <Banner
            tone="negative"
            message={getErrorMessage(error)}
            action={{ label: t("qr.scan.again"), onPress: resetScanner }}
          />
        ) : null}
        <ReceiveButton />
      </ScreenFooter>
    </View>
  );
}

function ReceiveButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      icon="qr-code-outline"
      label={t("qr.receive.title")}
      onPress={() => navigation.navigate("ReceiveQr")}
    />
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  preview: { flex: 1, overflow: "hidden", backgroundColor: colors.brand },
}));
