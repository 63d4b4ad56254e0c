import { act, fireEvent, screen } from "@testing-library/react-native";

export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole("button", { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

export async function typeText(label: string, text: string): Promise<void> {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}
