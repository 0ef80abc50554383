import { expect, test } from "vitest";
import { parseApiUrl } from "../api-url";

test("accepts an HTTPS URL and removes its trailing slash", () => {
  expect(parseApiUrl("https://api.example.com/")).toBe("https://api.example.com");
});

test.each([undefined, "", "api.example.com", "http://api.example.com", "http://localhost:4000"])(
  "rejects %j and names the setting",
  (setting) => {
    expect(() => parseApiUrl(setting)).toThrow("EXPO_PUBLIC_API_URL must be an https:// URL");
  },
);
