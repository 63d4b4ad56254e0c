import { useIsOffline } from "@/lib/network";

import { Button, type ButtonProps } from "./Button";

/** A button for a money action, disabled while offline. `Screen` shows the offline banner. */
export function MoneyButton({ disabled, ...props }: ButtonProps) {
  const isOffline = useIsOffline();
  return <Button disabled={disabled || isOffline} {...props} />;
}
