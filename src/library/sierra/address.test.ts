import fc from "fast-check";
import { expect, test } from "vitest";
import { parseAddress } from "@/library/sierra/address";
import { ProblemError } from "@/problems/problem";

const RUN = { seed: 1, numRuns: 500 };

test.each([
  ["lib. example. org", "https://lib.example.org/iii/sierra-api"],
  ["lib.example.org:443/III/Sierra-API/v5", "https://lib.example.org/iii/sierra-api"],
  ["lib.example.org:8443", "https://lib.example.org:8443/iii/sierra-api"],
  ["lib.example.org/ils/api/v6/items?id=1", "https://lib.example.org/ils/api"],
  ["https://lib.example.org/ils/api/swagger/index.html", "https://lib.example.org/ils/api"],
  ["localhost:4680", "http://localhost:4680/iii/sierra-api"],
  ["127.0.0.1:4680/", "http://127.0.0.1:4680/iii/sierra-api"],
  ["http://[::1]:4680", "http://[::1]:4680/iii/sierra-api"],
  ["https://localhost", "https://localhost/iii/sierra-api"],
])("%s means %s", (typed, root) => {
  expect(parseAddress(typed)).toBe(root);
});

test.each([
  ["", "addressInvalid"],
  ["my library", "addressInvalid"],
  ["https://", "addressInvalid"],
  ["https:/lib.example.org", "addressInvalid"],
  ["ftp://lib.example.org", "addressInvalid"],
  ["https://staff:pass@lib.example.org", "addressInvalid"],
  ["staff@lib.example.org", "addressInvalid"],
  ["a".repeat(3000), "addressInvalid"],
  ["http://lib.example.org", "addressInsecure"],
  ["http://localhost.example.org", "addressInsecure"],
  ["http://127.0.0.1.example.org", "addressInsecure"],
])("bad address %# is refused", (typed, code) => {
  expect(() => parseAddress(typed)).toThrow(code);
});

test("one server has one root, however it is pasted", () => {
  const paths = ["", "/v6", "/v6/items/query?limit=2", "/swagger/index.html#!/items", "/about"];
  fc.assert(
    fc.property(
      fc.domain().filter((host) => !host.includes("xn--")),
      fc.constantFrom("", "https://", "HTTPS://"),
      fc.boolean(),
      fc.constantFrom("", ...paths.map((path) => `/iii/sierra-api${path}`)),
      fc.constantFrom("", "/"),
      fc.constantFrom("", " ", "\n"),
      (host, scheme, capitals, path, slash, space) => {
        const typed =
          space + scheme + (capitals ? host.toUpperCase() : host) + path + slash + space;
        expect(parseAddress(typed)).toBe(`https://${host}/iii/sierra-api`);
      },
    ),
    RUN,
  );
});

test("any text gives a named problem, or a secure root that stays as it is", () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.webUrl({ withQueryParameters: true })), (typed) => {
      let root;
      try {
        root = parseAddress(typed);
      } catch (error) {
        expect(error).toBeInstanceOf(ProblemError);
        return;
      }
      expect(root).toMatch(/^(https:\/\/|http:\/\/(localhost|127\.|\[::1\]))/);
      expect(parseAddress(root)).toBe(root);
    }),
    RUN,
  );
});
