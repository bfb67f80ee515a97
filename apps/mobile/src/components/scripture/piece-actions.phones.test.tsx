import { readSection } from "@devotional/library";
import { listAllMarks } from "@devotional/storage";
import { aMark, seed } from "@devotional/storage/testing";
import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { Share } from "react-native";
import { content } from "@/lib/db/content";
import { doubleTap, launch, press } from "@/test/launch";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

const PRAYER = "read?paragraphId=prayers-meditations.9.1";

it("sends a whole prayer with its author and citation, from one paragraph too", async () => {
  setStringAsync.mockResolvedValue(true);
  const share = jest
    .spyOn(Share, "share")
    .mockResolvedValue({ action: "dismissedAction" });
  await launch({ link: PRAYER });
  const { paragraphs } = await readSection(content, "prayers-meditations.9");
  const message = [
    ...paragraphs.map(({ text }) => text),
    "—Bahá’u’lláh, Prayers and Meditations, IX",
  ].join("\n\n");

  await press("Copy");
  expect(setStringAsync).toHaveBeenLastCalledWith(message);
  expect(await screen.findByText("Copied")).toBeOnTheScreen();

  await press("Mark paragraph 2");
  await press("Share this prayer");
  expect(share).toHaveBeenLastCalledWith({ message });
  expect(screen.queryByText(/^Could not/)).toBeNull();
});

it("says when the clipboard or the share sheet refuses", async () => {
  setStringAsync.mockResolvedValue(false);
  jest.spyOn(Share, "share").mockRejectedValue(new Error("No activity"));
  await launch({ link: PRAYER });
  await press("Copy");
  expect(await screen.findByText(/^Could not copy/)).toBeOnTheScreen();
  await press("Share");
  expect(await screen.findByText(/^Could not share/)).toBeOnTheScreen();
});

it("counts a bookmark anywhere in a prayer as keeping it, and keeps it once", async () => {
  const marks = [2, 3].map((n) =>
    aMark({ kind: "bookmark", paragraphId: `prayers-meditations.9.${n}` })
  );
  const { storage } = await launch({
    link: PRAYER,
    prepare: (db) => seed(db, { marks }),
  });
  await press("Stop keeping");
  expect(await listAllMarks(storage, "bookmark")).toEqual([]);

  await doubleTap("Keep", { second: "Stop keeping" });
  expect(await listAllMarks(storage, "bookmark")).toMatchObject([
    { paragraphId: "prayers-meditations.9.1" },
  ]);
});
