import { readEdition } from "@devotional/library";
import { completeLesson, listCompletedLessons } from "@devotional/storage";
import { screen } from "@testing-library/react-native";
import { content } from "@/lib/db/content";
import { launch, press } from "@/test/launch";

const seen = (text) => screen.findByText(text);

describe("studying", () => {
  it("shows a completed lesson in its course and on the tab", async () => {
    await launch({ link: "study" });
    await press(/The Fire Tablet/);
    await press("Begin the course");
    await press("Mark complete");
    await press("Back to the course");
    expect(await seen("Lesson 1 · Complete")).toBeOnTheScreen();

    await press("Back");
    expect(await seen("1 of 6 lessons complete")).toBeOnTheScreen();
  });

  it("resumes at the first lesson that is not complete", async () => {
    await launch({
      link: "study/pilgrimage",
      prepare: async (storage) => {
        for (const lessonId of ["setting-out", "the-verdant-isle"]) {
          await completeLesson(storage, { courseId: "pilgrimage", lessonId });
        }
      },
    });
    await press("Continue with lesson 2");
    expect(await seen("The Most Great Prison")).toBeOnTheScreen();
  });

  it("does not call a course finished for its last lesson alone", async () => {
    await launch({ link: "study/pilgrimage/going-home" });
    await press("Mark complete");
    expect(await seen("Completed")).toBeOnTheScreen();
    expect(screen.queryByText(/finished this course/)).toBeNull();
  });

  it("undoes a finished lesson", async () => {
    const { storage } = await launch({ link: "study/pilgrimage/going-home" });
    await press("Mark complete");
    await press("Undo");
    expect(await seen("Mark complete")).toBeOnTheScreen();
    expect(await listCompletedLessons(storage)).toEqual([]);
  });

  it("says on the tab and in a course what needs the full library", async () => {
    await launch({ link: "study" });
    const isStarter = (await readEdition(content)) === "starter";
    await seen("The Fire Tablet");
    expect(screen.queryAllByText(/needs? the full library/)).toHaveLength(
      isStarter ? 7 : 0
    );
    await press(/^The Fire Tablet/);
    await seen("Begin the course");
    expect(
      screen.queryAllByText(/^Lesson \d · Partly in the full/)
    ).toHaveLength(isStarter ? 6 : 0);
  });

  it("says when progress cannot be saved, and saves on a second try", async () => {
    const { driver, storage } = await launch({
      link: "study/pilgrimage/setting-out",
    });
    jest.spyOn(console, "warn").mockReturnValueOnce();
    driver.failNextWrite();
    await press("Mark complete");
    expect(await seen(/Could not save your progress/)).toBeOnTheScreen();
    expect(await listCompletedLessons(storage)).toEqual([]);

    await press("Mark complete");
    expect(await listCompletedLessons(storage)).toHaveLength(1);
  });

  it("opens a passage that the edition holds, and says where any other is", async () => {
    await launch({ link: "study/world-order/coming-of-age" });
    await seen(/Which part of this picture/);
    const isStarter = (await readEdition(content)) === "starter";

    expect(screen.queryAllByText("In the full library")).toHaveLength(
      isStarter ? 1 : 0
    );
    expect(
      screen.queryAllByRole("button", { name: /The Unfoldment/ })
    ).toHaveLength(isStarter ? 0 : 3);
  });

  it.each([
    ["study/unknown", "No such course"],
    ["study/pilgrimage/unknown", "No such lesson"],
  ])("leads from the link %s to the courses", async (link, title) => {
    await launch({ link });
    expect(await seen(title)).toBeOnTheScreen();
    await press("See all courses");
    expect(await seen("The Fire Tablet")).toBeOnTheScreen();
  });
});
