import { IconTile } from "@/components/IconTile";
import type { QuotedCurrency } from "@/lib/markets/useRates";
import { useWindowSize } from "@/lib/windowSize";

const MIN_WIDTH_FOR_TILE = 360;

/** Renders the currency's tile, except on a narrow screen, where the figures need its width. */
export function RateTile({ currency }: { currency: QuotedCurrency }) {
  const { width, fontScale } = useWindowSize();
  return width / fontScale >= MIN_WIDTH_FOR_TILE && <IconTile currency={currency} />;
}
