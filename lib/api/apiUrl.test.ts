import { requireApiUrl } from "@/lib/api/apiUrl";

test("an HTTPS address is accepted", () => {
  expect(requireApiUrl("https://api.example.com")).toBe("https://api.example.com");
});

test.each(["http://api.example.com", "api.example.com", "", undefined])(
  "%p is refused",
  (apiUrl) => {
    expect(() => requireApiUrl(apiUrl)).toThrow("API_URL must start with https://");
  },
);
