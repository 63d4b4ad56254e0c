import { type NavigationAction, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { type Control, type FieldValues, get, useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useBackInterceptor } from "@/lib/navigation";

import { ConfirmSheet } from "./ConfirmSheet";
import { useAfterDismissal } from "./useAfterDismissal";

interface DiscardGuardProps {
  hasInput: boolean;
  /** Replaces the default confirmation text when leaving discards more than the form's input. */
  message?: string;
  /**
   * When set, back navigation calls this instead of removing the screen. For multi-step screens.
   */
  onStepBack?: () => void;
}

/**
 * Asks for confirmation on back navigation while `hasInput` is true. `showResult` is not
 * intercepted.
 */
export function DiscardGuard({ hasInput, message, onStepBack }: DiscardGuardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const { deferCallback, runDeferred } = useAfterDismissal();

  function leaveForm(action: NavigationAction) {
    if (onStepBack) onStepBack();
    else navigation.dispatch(action);
  }

  useBackInterceptor(hasInput || onStepBack !== undefined, hasInput ? setBlockedAction : leaveForm);

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      onDismissed={runDeferred}
      title={t("common.discard.title")}
      message={message ?? t("common.discard.message")}
      cancelLabel={t("common.discard.keepEditing")}
      confirm={{
        variant: "danger",
        label: t("common.discard.confirm"),
        onPress: () => {
          if (blockedAction) deferCallback(() => leaveForm(blockedAction));
          setBlockedAction(null);
        },
      }}
    />
  );
}

interface FormDiscardGuardProps<Values extends FieldValues> extends Pick<
  DiscardGuardProps,
  "onStepBack"
> {
  control: Control<Values>;
  /** Restricts the dirty check to this field. By default it covers every field. */
  name?: keyof Values & string;
}

/** `DiscardGuard` for a react-hook-form form. */
export function FormDiscardGuard<Values extends FieldValues>({
  control,
  name,
  onStepBack,
}: FormDiscardGuardProps<Values>) {
  const formState = useFormState({ control });
  // Reading a property subscribes to it, and `dirtyFields` changes far more often than `isDirty`.
  const hasInput = name ? Boolean(get(formState.dirtyFields, name)) : formState.isDirty;
  return <DiscardGuard hasInput={hasInput} onStepBack={onStepBack} />;
}
