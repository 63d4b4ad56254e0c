import { useState } from "react";

import { useAction } from "@/lib/api/useAction";

import type { ButtonProps } from "./Button";
import { ConfirmSheet } from "./ConfirmSheet";
import { MoneyButton } from "./MoneyButton";

interface ConfirmButtonProps extends Omit<ButtonProps, "onPress" | "isLoading"> {
  title: string;
  message: string;
  confirmLabel: string;
  /** The sheet closes when the returned promise resolves, and shows the error when it rejects. */
  onConfirm: () => Promise<unknown>;
}

/** A button for a cancellation or withdrawal. It asks for confirmation in a sheet first. */
export function ConfirmButton({
  title,
  message,
  confirmLabel,
  onConfirm,
  ...props
}: ConfirmButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  const action = useAction(async () => {
    await onConfirm();
    setIsOpen(false);
  });

  function openSheet() {
    action.clearError();
    setIsOpen(true);
  }

  return (
    <>
      <MoneyButton variant="danger" onPress={openSheet} {...props} />
      <ConfirmSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        message={message}
        error={action.error}
        confirm={{
          variant: "danger",
          label: confirmLabel,
          isLoading: action.isRunning,
          onPress: action.run,
        }}
      />
    </>
  );
}
