import { act, renderHook } from "@testing-library/react-native";

import { useItemSheet } from "./useItemSheet";

function renderOpenSheet() {
  const { result } = renderHook(() => useItemSheet());
  act(() => result.current.openItem("first"));
  return result;
}

test("a closed sheet keeps its item while it fades out", () => {
  const result = renderOpenSheet();

  act(() => result.current.props.onClose());

  expect(result.current).toMatchObject({ item: "first", props: { isOpen: false } });
});

test("reopening the same item changes the key", () => {
  const result = renderOpenSheet();
  const { key } = result.current;
  act(() => result.current.props.onClose());

  act(() => result.current.openItem("first"));

  expect(result.current.key).not.toBe(key);
});

test("a double tap does not remount the sheet", () => {
  const result = renderOpenSheet();
  const { key } = result.current;

  act(() => result.current.openItem("first"));

  expect(result.current.key).toBe(key);
});

test("an earlier sheet's onClose does not close the next sheet", () => {
  const result = renderOpenSheet();
  const { onClose } = result.current.props;
  act(() => onClose());
  act(() => result.current.openItem("second"));

  act(() => onClose());

  expect(result.current.props.isOpen).toBe(true);
});
