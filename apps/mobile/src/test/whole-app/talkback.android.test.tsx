import { screen } from "@testing-library/react-native";
import { LONDON, launch } from "@/test/launch";

/** TalkBack speaks a view's label in place of all the text in it, except a control's. */
function labelsOverText(node, label) {
  const { type, props, children } = node;
  if (type === "Text") {
    return label ? [label] : [];
  }
  if (props.accessible) {
    return [];
  }
  const own = props["aria-label"] ?? props.accessibilityLabel;
  return (children ?? []).flatMap((each) => labelsOverText(each, own ?? label));
}

it.each([
  ["", /B\.E\./],
  ["devotion/morning", "Prayer"],
  ["calendar/2027-11-28", "History"],
  ["qiblih", "Why this way"],
  ["qiblih/prayers", "Obligatory Prayers"],
  ["greatest-name", "Count of 95"],
  ["prayers", "Prayer book"],
  ["calendar/2027-01-19", "Readings for the Feast"],
  ["settings", "Journal"],
])("hides no text from TalkBack at /%s", async (link, name) => {
  await launch({ link, settings: LONDON });
  await screen.findByRole("heading", { name });
  const roots = [screen.toJSON()].flat();
  expect(roots.flatMap((root) => labelsOverText(root))).toEqual([]);
});
