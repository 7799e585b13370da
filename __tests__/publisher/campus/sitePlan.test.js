import sharp from "sharp";
import { readFiles, saying } from "../../support/reading.js";
import { SMALLEST } from "../../support/riversideFolder.js";

const [NORTH_WEST, NORTH_EAST, SOUTH_WEST] = ["52.201, -1.5", "52.201, -1.4978", "52.2, -1.5"];

/** The picture is stored on its side, as a phone stores a photo, and is 400 by 300 once upright. */
async function withPlan(...points) {
  const picture = sharp({ create: { width: 300, height: 400, channels: 3, background: "white" } });
  const rows = points.map((point, index) => `sitePlanPoint${index + 1},"${point}"\n`);
  return readFiles({
    ...SMALLEST,
    "settings.csv": `${SMALLEST["settings.csv"]}sitePlanImage,plan.jpg\n${rows.join("")}`,
    "images/plan.jpg": await picture.withMetadata({ orientation: 6 }).jpeg().toBuffer(),
  });
}

test("three points tie the upright picture to the ground, even with south at the top", async () => {
  const { content, said } = await withPlan(`400, 300, ${NORTH_WEST}`, `0, 300, ${NORTH_EAST}`, `400, 0, ${SOUTH_WEST}`);
  expect(said).toEqual([]);
  expect(content).toMatchObject({ sitePlanImage: "images/plan.jpg", sitePlan: { width: 400, height: 300 } });
  expect(content.sitePlan.points[2]).toEqual({ x: 400, y: 0, lat: 52.2, lng: -1.5 });
});

test.each([
  [[], /^advice: .* will have no pins/],
  [[`0, 0, ${NORTH_WEST}`, `400, 0, ${NORTH_EAST}`], /^error: .* sitePlanPoint3 is missing/],
  [[`0, 0, ${NORTH_WEST}`, `400, 0, ${NORTH_EAST}`, `200, 1, ${SOUTH_WEST}`], /^error: .* lie on one line/],
  [[`0, 0, ${NORTH_WEST}`, `400, 0, ${NORTH_WEST}`, `0, 300, ${NORTH_WEST}`], /^error: .* lie on one line/],
  [[`0, 300, ${NORTH_WEST}`, `400, 300, ${NORTH_EAST}`, `0, 0, ${SOUTH_WEST}`], /^error: .* would mirror/],
  [[`0, 0, ${NORTH_WEST}`, `400, 0, ${NORTH_EAST}`, `0, 400, ${SOUTH_WEST}`], /^error: .* row 9.* is 400 by 300/],
  [[`0, 0, ${NORTH_WEST}`, `400, 0, ${NORTH_EAST}`, "0, 300, -1.5, 52.2"], /^error: .* are swapped/],
])("the points %j leave the picture untied", async (points, words) => {
  const { content, said } = await withPlan(...points);
  expect(said).toEqual(saying(words));
  expect(content.sitePlan.points).toBeNull();
});
