import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { dirname, join } from "node:path";
import { createContext, runInContext } from "node:vm";
import { buildWidgetTree } from "react-native-android-widget/src/api/build-widget-tree";
import { androidWidget } from "./android-widget";
import { IosWidget } from "./IosWidget";
import { palette } from "./identity.json";
import { iosTimeline } from "./ios-timeline";

const ENTRY = {
  date: "2027-02-10",
  startsAt: Date.parse("2027-02-10T00:00Z"),
  badiDate: "5 Mulk",
  streak: 5,
  quote:
    "A garden is watered a little each morning, and again in the cool of the evening, through the dry weeks and the mild, until it flowers.",
  source: "A Gardener, The Garden, IV",
};
const DATE_AND_STREAK = ["5 Mulk", "Streak: 5 days"];
const EVERYTHING = [...DATE_AND_STREAK, ENTRY.quote, ENTRY.source];

const textsOf = (tree) =>
  [...JSON.stringify(tree).matchAll(/"text":("[^"]*")/g)].map(([, text]) =>
    JSON.parse(text)
  );

describe("the iOS widget, in expo-widgets' own runtime", () => {
  const runtime = createContext({});

  beforeAll(() => {
    const root = dirname(require.resolve("expo-widgets/package.json"));
    execFileSync(process.execPath, [join(root, "scripts/build-bundle.mjs")], {
      env: {
        ...process.env,
        EXPO_NO_TELEMETRY: "1",
        EXPO_OFFLINE: "1",
        NODE_ENV: "production",
      },
    });
    runInContext(
      readFileSync(join(root, "bundle/build/ExpoWidgets.bundle"), "utf8"),
      runtime
    );
    runInContext(`__expoWidgetLayout = (${IosWidget})`, runtime);
  });

  const [{ props: full }] = iosTimeline([ENTRY], 390);
  const IOS_17 = {
    colorScheme: "light",
    widgetContentMargins: { top: 16, bottom: 16, leading: 16, trailing: 16 },
  };
  const render = (props, widgetFamily, environment = IOS_17) =>
    runtime.__expoWidgetRender(props, { ...environment, widgetFamily });
  const modifiersOf = (tree) => tree.props.modifiers.map(({ $type }) => $type);

  it.each([
    ["systemLarge", EVERYTHING],
    ["systemMedium", EVERYTHING],
    ["systemSmall", DATE_AND_STREAK],
    ["accessoryRectangular", DATE_AND_STREAK],
    ["accessoryInline", [DATE_AND_STREAK.join(" · ")]],
  ])(
    "shows at %s the whole quote with its source, or neither",
    (family, texts) => {
      const tree = render(full, family);
      expect(textsOf(tree)).toEqual(texts);
      expect(modifiersOf(tree)).toEqual(
        expect.arrayContaining(["containerBackground", "widgetURL"])
      );
    }
  );

  it("brings its own margins and background on iOS 16 alone", () => {
    const ios16 = { colorScheme: "light" };
    expect(modifiersOf(render(full, "systemSmall", ios16)).slice(0, 3)).toEqual(
      ["frame", "padding", "background"]
    );
    expect(modifiersOf(render(full, "systemSmall"))).not.toContain("padding");
    expect(
      modifiersOf(render(full, "accessoryRectangular", ios16))
    ).not.toContain("padding");
  });

  it("shows the date alone when the streak is hidden", () => {
    const [{ props }] = iosTimeline([{ ...ENTRY, streak: null }], 390);
    expect(textsOf(render(props, "accessoryInline"))).toEqual(["5 Mulk"]);
    expect(JSON.stringify(props)).not.toContain("null");
  });

  it("follows the dark scheme", () => {
    const tree = JSON.stringify(
      render(full, "systemMedium", { ...IOS_17, colorScheme: "dark" })
    );
    expect(tree).toContain(palette.dark.page);
    expect(tree).not.toContain(palette.light.page);
  });

  it("asks for the app to be opened before anything is written", () => {
    expect(textsOf(render({}, "systemMedium"))).toEqual([
      "Open the app to begin",
    ]);
  });

  it("is given no null, which the app group's store cannot hold", () => {
    expect(JSON.stringify(full)).not.toContain("null");
    expect(JSON.parse(JSON.stringify(full))).toStrictEqual(full);
  });
});

describe("the Android widget", () => {
  const WIDE = { width: 320, height: 160 };

  it.each([
    [ENTRY, WIDE, EVERYTHING],
    [ENTRY, { width: 110, height: 110 }, DATE_AND_STREAK],
    [{ ...ENTRY, streak: null }, { width: 110, height: 110 }, ["5 Mulk", ""]],
    [undefined, WIDE, ["Devotional Journal", "Open the app to begin"]],
  ])(
    "shows the whole quote with its source, or neither (%#)",
    (entry, size, texts) => {
      for (const [scheme, element] of Object.entries(
        androidWidget(entry, size)
      )) {
        const tree = buildWidgetTree(element);
        expect(textsOf(tree)).toEqual(texts);
        expect(tree.props).toMatchObject({
          backgroundColor: palette[scheme].page,
          clickActionData: { uri: "devotional:///" },
        });
      }
    }
  );
});

it("gives widgets the theme's own colours", () => {
  const [, light, dark] = readFileSync(
    join(process.cwd(), "src/global.css"),
    "utf8"
  ).split("@variant");
  for (const [scheme, css] of Object.entries({ light, dark })) {
    for (const [token, colour] of Object.entries(palette[scheme])) {
      expect(css).toContain(`--color-${token}: ${colour};`);
    }
  }
});
