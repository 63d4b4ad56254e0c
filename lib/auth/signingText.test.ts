import { matchesReview } from "./signingText";

test("the text of another card does not match", () => {
  const action = "change the PIN of your card ending in 7710";

  expect(matchesReview(action, { details: ["9034"] })).toBe(false);
});

test("an address matches however its spaces and letters were typed", () => {
  const action = "use Moda Cad. 12, Kadıköy as your contact details";

  expect(matchesReview(action, { details: ["Moda  Cad. 12,\nKadıko\u0308y\u200b"] })).toBe(true);
});
