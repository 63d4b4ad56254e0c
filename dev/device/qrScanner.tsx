import { useEffect, useState } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Chip } from "@/components/Chip";
import type { QrScannerAdapter, ScannerViewProps } from "@/lib/device/qrScanner";
import { useServices } from "@/lib/services";
import { space } from "@/styles/tokens";

/** Offers the simulator's codes in place of a camera. */
function ScannerView({ onScan }: ScannerViewProps) {
  const { apiUrl } = useServices();
  const [payloads, setPayloads] = useState<Record<string, string>>({});

  useEffect(() => {
    fetch(`${apiUrl}/dev/qr-codes`)
      .then(async (response) => response.ok && setPayloads(await response.json()))
      .catch(() => setPayloads({}));
  }, [apiUrl]);

  return (
    <ScrollView horizontal style={styles.list} contentContainerStyle={styles.content}>
      {Object.entries(payloads).map(([label, payload]) => (
        <Chip key={label} label={label} icon="qr-code-outline" onPress={() => onScan(payload)} />
      ))}
    </ScrollView>
  );
}

/** Run `localStorage.camera = "denied"` in the browser's console to deny the permission. */
const hasPermission = async () => globalThis.localStorage?.getItem("camera") !== "denied";

export const qrScanner: QrScannerAdapter = {
  hasPermission,
  requestPermission: hasPermission,
  ScannerView,
};

const styles = StyleSheet.create({
  list: { position: "absolute", top: 0, left: 0, right: 0, zIndex: 1 },
  content: { gap: space.sm, padding: space.md },
});
