import { MB } from "../campus/limits.js";
import { openPicture } from "../openPicture.js";

// sharp writes no metadata unless asked to, so a camera's position, owner and date never reach the host.

const PHOTO_SIDE = 1600;

/** Many phones cannot draw a picture with a longer side. */
const PLAN_SIDE = 4096;

/** A drawing stays well under this when kept pixel for pixel. Only a scan or an aerial photo passes it. */
const LOSSLESS_PLAN_BYTES = 3 * MB;

const upright = async (original, side) =>
  (await openPicture(original))
    .autoOrient()
    .resize(side, side, { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" });

// A recipe's `name` is part of what a published picture was made from: change it to have every picture made again.

export const PHOTO = {
  name: `photo ${PHOTO_SIDE}`,
  async make(original) {
    const photo = await upright(original, PHOTO_SIDE);
    return { extension: "jpg", data: await photo.jpeg({ quality: 80 }).toBuffer() };
  },
};

export const OWN_PLAN = {
  name: `plan ${PLAN_SIDE}`,
  async make(original) {
    const plan = await upright(original, PLAN_SIDE);
    const lossless = await plan.clone().png().toBuffer();
    if (lossless.length <= LOSSLESS_PLAN_BYTES) return { extension: "png", data: lossless };
    const fine = plan.jpeg({ quality: 90, chromaSubsampling: "4:4:4" });
    return { extension: "jpg", data: await fine.toBuffer() };
  },
};

/** The team's site plan in the pixels of its published picture. */
export async function planSizedTo(file, sitePlan) {
  const picture = await openPicture(file.data ?? file.source);
  const { width, height } = await picture.metadata();
  const scaled = point => ({
    ...point,
    x: point.x * (width / sitePlan.width),
    y: point.y * (height / sitePlan.height),
  });
  return { width, height, points: sitePlan.points?.map(scaled) ?? null };
}
