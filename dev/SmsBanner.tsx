import { useEffect, useState } from "react";
import { Pressable, StyleSheet, Text } from "react-native";

import { themes } from "@/styles/theme";

const POLL_INTERVAL_MILLISECONDS = 1000;
const VISIBLE_MILLISECONDS = 30_000;

interface Sms {
  id: string;
  text: string;
}

/** Shows each new message of the SMS stand-in as a temporary banner. A tap dismisses it. */
export function SmsBanner({ apiUrl }: { apiUrl: string }) {
  const [sms, setSms] = useState<Sms>();

  useEffect(() => {
    let lastId: string | undefined | null = null;
    async function showNewSms() {
      const { items }: { items: Sms[] } = await (await fetch(`${apiUrl}/dev/sms`)).json();
      if (lastId !== null && items[0]?.id !== lastId) setSms(items[0]);
      lastId = items[0]?.id;
    }
    // A failed poll means that the server is not up yet.
    const timer = setInterval(
      () => showNewSms().catch(() => undefined),
      POLL_INTERVAL_MILLISECONDS,
    );
    return () => clearInterval(timer);
  }, [apiUrl]);

  useEffect(() => {
    const timer = setTimeout(() => setSms(undefined), VISIBLE_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [sms]);

  if (!sms) return null;
  return (
    <Pressable role="button" onPress={() => setSms(undefined)} style={styles.banner}>
      <Text style={styles.text}>SMS · {sms.text}</Text>
    </Pressable>
  );
}

const { colors } = themes.dark;
const styles = StyleSheet.create({
  banner: {
    position: "absolute",
    top: 48,
    left: 8,
    right: 8,
    padding: 12,
    borderRadius: 12,
    backgroundColor: colors.raised,
  },
  text: { color: colors.text },
});
