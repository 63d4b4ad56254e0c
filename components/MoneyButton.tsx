import { useIsOffline } from "@/lib/network";

import { Button, type ButtonProps } from "./Button";

/** A button that starts or confirms a money action. `Screen` explains why it is off when offline. */
export function MoneyButton({ disabled, ...props }: ButtonProps) {
  const isOffline = useIsOffline();
  return <Button disabled={disabled || isOffline} {...props} />;
}
