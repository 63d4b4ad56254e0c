import { RVLayoutManager } from "@shopify/flash-list/dist/recyclerview/layout-managers/LayoutManager";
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

function setViewportHeight(height) {
  const measureLayout = require("@shopify/flash-list/dist/recyclerview/utils/measureLayout");
  jest
    .spyOn(measureLayout, "measureParentSize")
    .mockReturnValue({ x: 0, y: 0, width: 390, height });
}

afterEach(() => jest.restoreAllMocks());

test("a layout event of a removed row does not throw", async () => {
  render(buildList(["first", "second", "third"]));
  await screen.findByText("third");
  const handleLayout = getCellLayoutHandler(2);

  screen.rerender(buildList(["first"]));

  expect(() => handleLayout(LAYOUT_EVENT)).not.toThrow();
});

test("filtering the list after its viewport shrinks reads no layout past the last row", async () => {
  const getLayout = jest.spyOn(RVLayoutManager.prototype, "getLayout");
  const items = Array.from({ length: 25 }, (_, index) => `row ${index}`);
  render(buildList(items));
  await screen.findByText("row 20");
  setViewportHeight(400);
  screen.rerender(buildList(items));

  screen.rerender(buildList(items.filter((_, index) => index % 7 !== 0)));

  // React retries a render that throws, so the error does not reach the test.
  expect(getLayout.mock.results.filter(({ type }) => type === "throw")).toEqual([]);
});
