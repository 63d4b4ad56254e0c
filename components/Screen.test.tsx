import { fireEvent, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { renderApp } from "@/dev/testing/renderApp";

async function renderFormWithFooter({ fontScale, footerHeight }) {
  Dimensions.set({ window: { width: 375, height: 667, scale: 2, fontScale } });
  await renderApp({ screen: { name: "TransferForm" } });
  const layout = { height: footerHeight };
  fireEvent(await screen.findByRole("button", { name: "Devam" }), "layout", {
    nativeEvent: { layout },
  });
}

test.each([
  { fontScale: 1, footerHeight: 220, isSticky: true },
  { fontScale: 2, footerHeight: 120, isSticky: true },
  { fontScale: 2, footerHeight: 330, isSticky: false },
])(
  "a footer of $footerHeight points at font scale $fontScale rises with the keyboard: $isSticky",
  async ({ isSticky, ...options }) => {
    await renderFormWithFooter(options);

    const [stickyView] = screen.UNSAFE_root.findAll((node) => node.props.offset?.opened >= 0);

    expect(stickyView.props.enabled).toBe(isSticky);
  },
);
