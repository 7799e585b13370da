import sharp from "sharp";
import { BUNDLE_LIMITS } from "../../../core/content/limits.js";
import { bundleOf } from "../../../publisher/host/bundle.js";
import { prepareMedia } from "../../../publisher/host/media.js";
import { PHOTO } from "../../../publisher/host/pictures.js";
import { campusToPublish, picture, readAsPhone } from "../../support/publishing.js";
import { pointAt, riverside } from "../../support/riverside.js";

let campus;
beforeEach(async () => {
  campus = await campusToPublish();
});
afterEach(() => jest.restoreAllMocks());

test("a photo is turned upright, sized for phones and stripped of metadata", async () => {
  const sideways = picture(2400, 1200)
    .withExif({ IFD0: { Artist: "Morag" } })
    .withMetadata({ orientation: 6 });
  campus.write("images/eye.jpg", await sideways.jpeg().toBuffer());
  await campus.publish();

  const { content, read } = readAsPhone(campus.host);
  const photo = read(content.places[0].photo);
  const { width, height, exif, icc, xmp } = await sharp(photo).metadata();
  expect({ width, height, exif, icc, xmp }).toEqual({ width: 800, height: 1600 });
  expect(photo.includes("Morag")).toBe(false);
});

test("a photo is encoded again only when it changes", async () => {
  const make = jest.spyOn(PHOTO, "make");
  await campus.publish();
  campus.edit("places.csv", "Eye Clinic", "Eye Centre");
  await campus.publish();
  expect(make).toHaveBeenCalledTimes(1);

  campus.write("images/eye.jpg", await picture(80, 60, "orange").jpeg().toBuffer());
  expect((await campus.publish()).changes).toContainEqual({ kind: "Changed", text: 'place "Eye Centre" (eye): photo' });
});

test("a photo that was cut short is refused by name", async () => {
  const whole = await picture(1200, 900).jpeg().toBuffer();
  campus.write("images/eye.jpg", whole.subarray(0, whole.length / 2));
  await expect(campus.publish()).rejects.toThrow("eye.jpg");
});

test("the team's site plan is sized to 4096 pixels, without loss, and its points follow", async () => {
  campus.write("images/plan.png", await picture(8192, 2048).png().toBuffer());
  const points = [
    [0, 0],
    [8000, 0],
    [400, 2000],
  ].map(([x, y]) => ({ x, y, ...pointAt(x / 30, y / 30) }));
  const rows = points.map(({ x, y, lat, lng }, index) => `sitePlanPoint${index + 1},"${x}, ${y}, ${lat}, ${lng}"\n`);
  campus.edit("settings.csv", /$/, rows.join(""));
  await campus.publish();

  const { content, read } = readAsPhone(campus.host);
  const halved = points.map(point => ({ ...point, x: point.x / 2, y: point.y / 2 }));
  expect(content.sitePlan).toEqual({ width: 4096, height: 1024, points: halved });
  expect(await sharp(read(content.sitePlanImage)).metadata()).toMatchObject({ format: "png", width: 4096 });
});

test("a campus with no site plan gets one drawn, the same each time", async () => {
  campus.edit("settings.csv", "sitePlanImage,plan.png\n", "");
  await campus.publish();
  const { content, read } = readAsPhone(campus.host);
  const { width, height } = await sharp(read(content.sitePlanImage)).metadata();
  expect(content.sitePlan).toMatchObject({ width, height, points: expect.any(Array) });
  expect((await campus.publish()).isNew).toBe(false);
});

describe("what phones would not accept is refused", () => {
  test("too much text", () => {
    const content = riverside({ aboutText: "a".repeat(BUNDLE_LIMITS.contentBytes) });
    expect(() => bundleOf(content)).toThrow("phones accept at most 32 MB");
  });

  test("too many pictures, before any is read", async () => {
    const [eye] = riverside().places;
    const places = Array.from({ length: BUNDLE_LIMITS.images }, (_, index) => ({ ...eye, photo: `${index}.jpg` }));
    await expect(prepareMedia({ content: riverside({ places }) }, campus)).rejects.toThrow("at most 5000");
  });

  test.each(["zipBytes", "imageBytes", "allImagesBytes", "manifestBytes"])("more than %s", async limit => {
    jest.replaceProperty(BUNDLE_LIMITS, limit, 50);
    await expect(campus.publish()).rejects.toThrow("phones accept at most");
  });
});
