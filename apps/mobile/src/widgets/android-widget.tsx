import {
  quoteFitter,
  WIDGET_TYPE,
  type WidgetEntry,
} from "@devotional/practice/widget";
import {
  FlexWidget,
  type HexColor,
  TextWidget,
  type TextWidgetStyle,
  type WidgetInfo,
} from "react-native-android-widget";
import { link, palette } from "./identity.json";
import { widgetTextOf } from "./widget-text";

const PADDING = 14;
/** Android pads a text for its face's tallest accents. */
const FONT_PADDING = 16;
const { captionSize, gap, lineHeight } = WIDGET_TYPE;

type Colours = Record<keyof typeof palette.light, HexColor>;

interface Props {
  colours: Colours;
  entry: WidgetEntry | undefined;
  quoteSize: number;
}

// Fixed sizes, or larger system text could push a quote's end out of sight.
const line = (text: string, fontSize: number, style: TextWidgetStyle) => (
  <TextWidget
    allowFontScaling={false}
    style={{ fontSize, lineHeight: fontSize * lineHeight, ...style }}
    text={text}
  />
);

function Layout({ colours, entry, quoteSize }: Props) {
  const text = entry ? widgetTextOf(entry) : undefined;
  const heading = text?.heading ?? "Devotional Journal";
  const beneath = text?.streak ?? "Open the app to begin";
  const passage = quoteSize > 0 ? text : undefined;
  const soft = { color: colours["ink-soft"] };
  return (
    <FlexWidget
      accessibilityLabel={[heading, passage?.quote, passage?.source, beneath]
        .filter(Boolean)
        .join(". ")}
      clickAction="OPEN_URI"
      clickActionData={{ uri: link }}
      style={{
        width: "match_parent",
        height: "match_parent",
        padding: PADDING,
        borderRadius: 24,
        backgroundColor: colours.page,
        justifyContent: passage ? "space-between" : "center",
      }}
    >
      {passage ? (
        <FlexWidget
          style={{
            width: "match_parent",
            flexDirection: "row",
            justifyContent: "space-between",
          }}
        >
          {line(heading, captionSize, { color: colours.dawn })}
          {line(beneath, captionSize, soft)}
        </FlexWidget>
      ) : (
        line(heading, 20, { color: colours.ink, marginBottom: gap })
      )}
      {passage
        ? line(passage.quote, quoteSize, {
            color: colours.ink,
            fontFamily: "GentiumBookPlus_400Regular",
          })
        : line(beneath, 14, { color: colours.dawn })}
      {passage ? line(passage.source, captionSize, soft) : null}
    </FlexWidget>
  );
}

/** Both schemes at once: the launcher picks one without waking the app. */
export function androidWidget(
  entry: WidgetEntry | undefined,
  { height, width }: Pick<WidgetInfo, "height" | "width">
) {
  const box = {
    width: width - 2 * PADDING,
    height: height - 2 * PADDING - FONT_PADDING,
  };
  const quoteSize = entry ? quoteFitter(entry)(box) : 0;
  const draw = (scheme: keyof typeof palette) => (
    <Layout
      colours={palette[scheme] as Colours}
      entry={entry}
      quoteSize={quoteSize}
    />
  );
  return { light: draw("light"), dark: draw("dark") };
}
