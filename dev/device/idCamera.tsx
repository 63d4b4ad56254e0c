import AsyncStorage from "@react-native-async-storage/async-storage";
import { useEffect, useImperativeHandle } from "react";
import { Image, StyleSheet } from "react-native";

import type { IdCameraAdapter, ViewfinderProps } from "@/lib/device/idCamera";

/** A schematic drawing of an ID card on a table. */
const SAMPLE_PNG_BASE64 =
  "iVBORw0KGgoAAAANSUhEUgAAAggAAAGQAgMAAAC2T3BDAAAADFBMVEU6NTDc6Oy0xsx/lp4oq20bAAADeklEQVR42u2dMXLbMBBFARrqUUipcxQcQTORcp6cJ1KhyjVPkTp9VLC3JkwhJyPaJkBqgg/YfK8yZyzzaXcJihAWNgYAAAAAAAAAAAAAAAAAAACgLHZ4uAmKkx4GR83gaCUxMLvB0cPg6Iso9J9+jkXBqtLvRxOxVimsRhWC7CoIo+VYhKZEKQyL4VbB6RRcvYnwZQblyqJQgUIQnjeQCBRQQAEFFOZ9fLny/e6/9eMbiUABBRRQQAEFwc36K4lAAQUUUEABBRRQQAEFFN7fo4xZbSO/3x8VUdhGv+MMAgU7Y/VDJgU3O3P/XcHPWgL0US/KMGMNCEMTCgu4R0xif9/LfrUkAgUUUEABBRQ0N+sDidAmwu7M06loFOwu8bCfX2H9ah2/WuF5NmFbUGH9RjuDWCEoVkg3k5o51sUUvKRzopk2lRAKKVhN30IzbeR0hRS8po2m8jtl0PRONBNnGP1SE+GMpqeq7ih4UZ9j3VEIRtPoyIf4uILN/YUQiTDCOei3Jp0nR8Hl/maOWkABBRRQuE/hEj0kEUuag+6Hhx21UEqhjRwtJwpdpDiXE4WLZnyuPAq9ZmSKRqGVXJO1j46d5JqMKlwkF0RUoZdUY7wWWkU1xhU6RSnEFZ7+/nAu93mhFeQhoXB+EY0CCv317Z9KfnA75w9CSqE/muzrF1LPEf3BGJ6sUfhY66BjLTYkAgUU3tm4sNrmaJubE4XN1hi7L6nwvDnzrqDCNlv74FSFzasfFrjAbKXZKdqlK+FaDW2JddAVrGtaj26lvaC1LBWs4qhg8YDP3dabVgi5e2qTCjZ/j3dKweXv8U4p+Pw93imFkL/BOqFgFQ3/cQWnaPiPK3hFw3/1zxFB0fAfVbCaDSgqT4TT7IERU/CaPTAqT0TQ7IFRdxSsaluYqqPgVDvTVB0Fr9ocJ+cc9IwJqmbWABCYd5QqWN2WVSQipuB0G3eRiJiC121fRiJiCsEY4U2CddCUY0zBKnd3JBEooJBWcMr9TklExQpt4hXtIqKQWHXdCxQSa88vAoXE2+wUV8Rpwppgk+k/+e6FNXjTCM/QhAIKKKCAAgoxHm5voJ91530kEeMKne60fb1RuOhOexlR6HUKXb3jgnBgeByLwlll8DQ6LvQlSuFFLZxEo0I7Wgvmt6YajgYAAAAAAAAAAAAAAAAAAADgH38A9ntqLkP9HhoAAAAASUVORK5CYII=";

/** Set the storage key `idCameraPermission` to `denied` to simulate a denied permission. */
async function hasPermission() {
  return (await AsyncStorage.getItem("idCameraPermission")) !== "denied";
}

function Viewfinder({ ref, onReady }: ViewfinderProps) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => SAMPLE_PNG_BASE64 }));
  useEffect(() => onReady(), [onReady]);
  const uri = `data:image/png;base64,${SAMPLE_PNG_BASE64}`;
  return <Image source={{ uri }} style={StyleSheet.absoluteFill} />;
}

export const idCamera: IdCameraAdapter = {
  requestPermission: hasPermission,
  hasPermission,
  Viewfinder,
};
