import { storage } from "./device/storage.js";

const at = "2027-01-05T09:00:00.000Z";
const eye = { placeId: "eye", name: "Eye Clinic", buildingId: "b3", building: "Building 3, Outpatients", floor: "1" };

/** One of each record, written out as the first release stores it. Every later release must open these whole. */
export const EVERY_RECORD = {
  favourites: [{ ...eye, order: 0, addedAt: at }],
  suggestions: [
    {
      id: "7d0c8f3e-5a51-4c0b-9d53-0d6f1b1f2a11",
      type: "change",
      placeId: "eye",
      placeName: "Eye Clinic",
      proposedName: "",
      category: "",
      building: "",
      floor: "2",
      details: "It is on floor 2 now.",
      replyEmail: null,
      createdAt: at,
      status: "draft",
    },
  ],
  visits: [{ ...eye, id: "1b9d6bcd-bbfd-4b2d-9b5d-ab8dfbbd4bed", day: "2027-01-07", minutes: 630, arrival: "car" }],
  alertReads: [{ alertId: "cafe-hours", readAt: at }],
  recentResults: [{ kind: "place", id: "eye" }],
  parkedCar: { placeId: "car-park-a", name: "Car Park A", buildingId: null, building: "", floor: "", parkedAt: at },
  avoidSteps: true,
  syncState: { contentVersion: 5, lastCheckedAt: at, lastSuccessAt: at },
};

export const keepEveryRecord = () => Object.entries(EVERY_RECORD).forEach(([kind, value]) => storage.keep(kind, value));
