import { expect, test } from "vitest";
import { judgeCode, newCode } from "./codes";
import { countUse, waitForUse } from "./limits";

test("the fifth try can still be right, and the sixth cannot", () => {
  const sent = newCode("right", 0);
  expect(judgeCode({ ...sent, wrongTries: 4 }, "right", 0)).toEqual({ accepted: true });
  expect(judgeCode({ ...sent, wrongTries: 5 }, "right", 0)).toEqual({
    accepted: false,
    refusal: { error: "too_many_tries" },
  });
});

test("a try at a missing or expired code reveals nothing, and is not counted", () => {
  const expired = { accepted: false, refusal: { error: "expired_code" } };
  expect(judgeCode(undefined, "guess", 0)).toEqual(expired);
  expect(judgeCode(newCode("right", 0), "guess", 600_000)).toEqual(expired);
  expect(judgeCode(newCode("right", 0), "right", 600_000)).toEqual(expired);
});

test("a limit's window starts with its first use, and later uses do not extend it", () => {
  const limit = { max: 2, windowMs: 100 };
  const once = countUse(undefined, limit, 10);
  const twice = countUse(once, limit, 50);
  expect(waitForUse(once, limit, 50)).toBe(0);
  expect(waitForUse(twice, limit, 60)).toBe(50);
  expect(waitForUse(twice, limit, 110)).toBe(0);
  expect(countUse(twice, limit, 110)).toEqual({ count: 1, resetsAt: 210 });
});

test("a limit of zero allows nothing", () => {
  expect(waitForUse(undefined, { max: 0, windowMs: 100 }, 0)).toBe(100);
});
