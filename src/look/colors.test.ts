import { isHexColor, normalizeHexColor, parseHexColor } from "./colors";

test.each(["ffc53d", " #ffc53d\n", "##FFC53D"])(
  "normalizeHexColor turns %j into #FFC53D",
  (text) => {
    expect(normalizeHexColor(text)).toBe("#FFC53D");
  },
);

test.each(["#", "#FFF", "#FFC53G", "#FFC53D00", "#ffc53d"])("isHexColor rejects %j", (text) => {
  expect(isHexColor(text)).toBe(false);
});

test("parseHexColor returns the three channels", () => {
  expect(parseHexColor("#FFC53D")).toEqual({ red: 255, green: 197, blue: 61 });
});
