import fc from "fast-check";
import { httpsUrl, isEmail, mailtoUrl, readPhone } from "../../../core/content/links.js";

test.each([
  ["01632 960114", "tel:01632960114", null],
  ["999", "tel:999", null],
  ["+44 (0)1632 960114", "tel:+441632960114", null],
  ["(614) 555-0142 x22", "tel:6145550142", "22"],
  ["01632 960114 ext. 22", "tel:01632960114", "22"],
  ["01632 960114 (Ext 22)", "tel:01632960114", "22"],
  ["01632 960114, extension 22", "tel:01632960114", "22"],
  ["01632960114,123", "tel:01632960114", "123"],
  ["0211/81-00", "tel:02118100", null],
])("%s is dialled as %s", (written, url, extension) => {
  expect(readPhone(written)).toMatchObject({ url, extension });
});

test.each([
  "",
  null,
  "ask at the desk",
  "*21*0123#",
  "999 or 112",
  "999/112",
  "999 / 112",
  "999, 112",
  "01632 960114/5",
  "01632 960114, 01632 960115",
])("%s is not one number, so nothing is dialled", written => expect(readPhone(written)).toBeNull());

test.each(["guide@example", "a b@example.org", "a@example.org?bcc=b@example.org", "a@example.org,b@example.org"])(
  "%s is not an address",
  text => {
    expect(isEmail(text)).toBe(false);
    expect(mailtoUrl(text)).toBeNull();
  }
);

test("any text stays text in a mailto link", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary" }), fc.string(), (subject, body) => {
      const url = new URL(mailtoUrl("o'neil+guide@example.org", { subject, body }));
      expect(decodeURIComponent(url.pathname)).toBe("o'neil+guide@example.org");
      expect(Object.fromEntries(url.searchParams)).toEqual({ subject, body });
    }),
    { seed: 1 }
  );
});

test("only https pages are opened", () => {
  const links = [
    "https://example.org/book?x=1",
    "http://example.org",
    "javascript:alert(1)",
    "https://a.org@b.org",
    null,
  ];
  expect(links.map(httpsUrl)).toEqual(["https://example.org/book?x=1", null, null, null, null]);
});
