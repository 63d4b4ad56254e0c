import { act, fireEvent, screen } from "@testing-library/react-native";

/** Presses a button that closes the sheet named `title`, and reports the dismissal as iOS does. */
async function closeSheetWithButton(title: string, name: string): Promise<void> {
  const { onDismiss } = (await screen.findByLabelText(title)).props;
  await act(async () => fireEvent.press(screen.getByRole("button", { name })));
  await act(async () => onDismiss());
}

export function confirmDiscard(): Promise<void> {
  return closeSheetWithButton("Girdiğiniz bilgiler silinsin mi?", "Sil ve çık");
}
