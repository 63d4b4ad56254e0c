import { render, screen } from "@testing-library/react-native";
import { View } from "react-native";

import { ListScreen } from "./ListScreen";
import { Text } from "./Text";

jest.mock("./FreshnessBanner", () => ({ FreshnessBanner: () => null }));
jest.mock("./useScreenInsets", () => ({ useScreenInsets: () => ({}) }));

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 60 } } };

function buildList(items) {
  return (
    <ListScreen
      query={{ data: items }}
      getKey={String}
      renderItem={(item) => <Text>{item}</Text>}
    />
  );
}

function getCellLayoutHandler(index) {
  const cell = screen.UNSAFE_root.find((node) => node.props.index === index && node.props.onLayout);
  return cell.findByType(View).props.onLayout;
}

test("a layout event of a removed row does not throw", async () => {
  render(buildList(["first", "second", "third"]));
  await screen.findByText("third");
  const handleLayout = getCellLayoutHandler(2);

  screen.rerender(buildList(["first"]));

  expect(() => handleLayout(LAYOUT_EVENT)).not.toThrow();
});
