import { act, render, screen } from "@testing-library/react-native";
import { Pressable } from "react-native";
import { Button } from "@/components/ui/button";
import { Row } from "@/components/ui/card";
import { GuardPlace, TapShield } from "@/components/ui/press-guard";
import { Sheet } from "@/components/ui/sheet";

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

const HIDDEN = { includeHiddenElements: true };
const SPOT = { pageX: 100, pageY: 300 };

jest.useFakeTimers();
afterEach(() => wait(1000));

function wait(ms) {
  act(() => jest.advanceTimersByTime(ms));
}

/** As a phone does: the topmost view is hit, and the first on the way up that wants the touch gets it. */
function fingerDown(testID, spot = SPOT) {
  const control = screen.getByTestId(testID, HIDDEN);
  let view = control.findAll(({ props }) => props.testID === "tap-catch").at(-1) ?? control;
  while (typeof view.type !== "string" || !view.props.onStartShouldSetResponder?.())
    view = view.parent;
  const event = { persist() {}, currentTarget: { measure() {} }, nativeEvent: spot };
  act(() => void view.props.onResponderGrant(event));
  const { onResponderRelease } = view.props;
  return () => act(() => onResponderRelease(event));
}

function tap(testID, spot) {
  fingerDown(testID, spot)();
}

function shields() {
  return screen.UNSAFE_getByType(TapShield).children.length;
}

describe.each([
  ["a button", Button],
  ["a row", Row],
])("%s with a guard", (_, Control) => {
  let calls;
  beforeEach(() => (calls = []));

  function inRow({ book = "A", place = "0", ...props } = {}) {
    return (
      <>
        <Pressable onPress={() => calls.push("the row")}>
          <GuardPlace value={place}>
            <Control
              testID="it"
              label="Undo"
              guard={book}
              onPress={() => calls.push(book)}
              {...props}
            />
          </GuardPlace>
        </Pressable>
        <TapShield />
      </>
    );
  }

  test.each([
    ["changes its meaning", { book: "B" }, "B"],
    ["moves", { place: "1" }, "A"],
  ])("rests when it appears and when it %s, and no tap falls through", (__, change, book) => {
    render(inRow());
    tap("it");
    wait(500);
    screen.rerender(inRow(change));
    wait(499);
    tap("it");
    expect(calls).toEqual([]);
    wait(1);
    tap("it");
    expect(calls).toEqual([book]);
  });

  test("does what it meant when the finger came down, though it is disabled meanwhile", () => {
    render(inRow());
    wait(500);
    const lift = fingerDown("it");
    screen.rerender(inRow({ book: "B", disabled: true }));
    expect(screen.getByTestId("it")).toBeEnabled();
    lift();
    expect(calls).toEqual(["A"]);
    expect(screen.getByTestId("it")).toBeDisabled();
  });

  test("acts once on a double tap that beats the shield to the screen", () => {
    render(inRow());
    wait(500);
    tap("it");
    expect(shields()).toBe(1);
    wait(150);
    tap("it", { pageX: 110, pageY: 292 });
    expect(calls).toEqual(["A"]);
    wait(350);
    expect(shields()).toBe(0);
    tap("it");
    expect(calls).toEqual(["A", "A"]);
  });

  test("keeps the keyboard's focus while it rests, and ignores its keys", () => {
    render(inRow());
    wait(500);
    act(() => screen.getByTestId("it").props.onFocus({}));
    screen.rerender(inRow({ book: "B" }));
    expect(screen.getByTestId("it")).toBeEnabled();
    act(() => screen.getByTestId("it").props.onClick({ nativeEvent: {} }));
    expect(calls).toEqual([]);
    wait(500);
    act(() => screen.getByTestId("it").props.onClick({ nativeEvent: {} }));
    expect(calls).toEqual(["B"]);
  });

  test("is never slowed without its guard", () => {
    render(inRow({ guard: false }));
    tap("it");
    tap("it");
    expect(calls).toEqual(["A", "A"]);
  });
});

test("a sheet's backdrop ignores a tap just after it opened, wherever that lands", () => {
  const onClose = jest.fn();
  render(<Sheet title="Move" onClose={onClose} />);
  wait(300);
  tap("sheet-backdrop");
  expect(onClose).not.toHaveBeenCalled();
  wait(200);
  tap("sheet-backdrop");
  expect(onClose).toHaveBeenCalledTimes(1);
});

function menu(open) {
  return (
    <>
      {open && (
        <Sheet title="List" onClose={() => {}}>
          <Row testID="item" label="Select" onPress={() => screen.rerender(menu(false))} />
        </Sheet>
      )}
      <TapShield />
    </>
  );
}

test("what a closing sheet uncovers is shielded from a second tap", () => {
  render(menu(true));
  expect(shields()).toBe(0);
  tap("item");
  expect(shields()).toBe(1);
});
