import {
  act,
  fireEvent,
  isHiddenFromAccessibility,
  render,
  screen,
} from "@testing-library/react-native";
import { Profiler } from "react";

import { getPhoneDisplayInfo } from "../../test/fixtures/phones";
import { createLook } from "../../test/looks";
import { getDisplaySize } from "../geometry/displayCalibration";
import type { Look } from "../look/look";
import { EdgePreview } from "./EdgePreview";

const DISPLAY_INFO = getPhoneDisplayInfo("Galaxy S24");
const DISPLAY_SIZE = getDisplaySize(DISPLAY_INFO);
const HIDDEN = { includeHiddenElements: true };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderPreview(overrides: Partial<Look>, layout = DISPLAY_SIZE) {
  const onRender = jest.fn();
  render(
    <Profiler id="preview" onRender={onRender}>
      <EdgePreview look={createLook(overrides)} displayInfo={DISPLAY_INFO} isPaused={false} />
    </Profiler>,
  );
  const preview = screen.getByTestId("edge-preview", HIDDEN);
  fireEvent(preview, "layout", { nativeEvent: { layout } });
  return { preview, onRender };
}

function countHeads() {
  return screen.queryAllByTestId("edge-preview-head", HIDDEN).length;
}

test("takes no touches", () => {
  expect(renderPreview({}).preview).toHaveStyle({ pointerEvents: "none" });
});

test("is hidden from screen readers", () => {
  expect(isHiddenFromAccessibility(renderPreview({}).preview)).toBe(true);
});

test.each([
  { effect: "comet", expectedCount: 1 },
  { effect: "twin", expectedCount: 2 },
  { effect: "bolt", expectedCount: 2 },
  { effect: "pulse", expectedCount: 0 },
  { effect: "flow", expectedCount: 0 },
  { effect: "steady", expectedCount: 0 },
] as const)("$effect has $expectedCount heads", ({ effect, expectedCount }) => {
  renderPreview({ effect });

  expect(countHeads()).toBe(expectedCount);
});

test("draws the ring, with a head of its own, when it fills the display", () => {
  renderPreview({ holeRingOn: true });

  expect(countHeads()).toBe(2);
});

test("omits the ring in split screen", () => {
  renderPreview({ holeRingOn: true }, { ...DISPLAY_SIZE, height: DISPLAY_SIZE.height / 2 });

  expect(countHeads()).toBe(1);
});

test("draws nothing while its layout is empty", () => {
  expect(renderPreview({}, { width: 0, height: 0 }).preview).toBeEmptyElement();
});

test("moves the head without a React render", async () => {
  const { onRender } = renderPreview({ speed: 10, thickness: 4 });
  onRender.mockClear();

  await act(() => jest.advanceTimersByTimeAsync(300));

  const { transform } = screen.getByTestId("edge-preview-head", HIDDEN).props.jestAnimatedStyle
    .value;
  expect(transform[0].translateX).toBeCloseTo(DISPLAY_SIZE.width - 2);
  expect(onRender).not.toHaveBeenCalled();
});
