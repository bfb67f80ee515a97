import { isCalendarDate } from "@devotional/almanac/calendar";
import { type DevotionKey, devotionDateAt } from "@devotional/practice";
import { useState } from "react";
import { View } from "react-native";
import {
  useComposedEventHandler,
  useSharedValue,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { DevotionFooter } from "@/components/devotion/DevotionFooter";
import { DevotionHeader } from "@/components/devotion/DevotionHeader";
import { DevotionText } from "@/components/devotion/DevotionText";
import { FullDay } from "@/components/devotion/FullDay";
import { OCCASIONS } from "@/components/devotion/occasions";
import { ProgressBar } from "@/components/devotion/ProgressBar";
import { useReadingProgress } from "@/components/devotion/useReadingProgress";
import { TextSizeControl } from "@/components/scripture/TextSizeControl";
import { Page, PageScroll } from "@/components/ui/page";
import { QueryState } from "@/components/ui/query-state";
import { TopBarToaster } from "@/components/ui/toaster";
import { TopBar } from "@/components/ui/top-bar";
import { useScreenAwake } from "@/hooks/useScreenAwake";
import { useTitleOnScroll } from "@/hooks/useTitleOnScroll";
import { useDevotionLogsOn, useDevotionTexts } from "@/lib/db/devotions";
import { readMoment } from "@/lib/device/clock";
import type { ScreenProps } from "@/lib/routes";

const HEADER_TITLE_END = 140;

export function DevotionScreen({ route: { params } }: ScreenProps<"Devotion">) {
  // Fixed on opening, so that the text never changes mid-reading.
  const [devotion] = useState((): DevotionKey => {
    const occasion = params.occasion === "evening" ? "evening" : "morning";
    const date =
      params.date && isCalendarDate(params.date)
        ? params.date
        : devotionDateAt(occasion, readMoment());
    return { date, occasion };
  });
  const [isCelebrating, setIsCelebrating] = useState(false);
  const textsQuery = useDevotionTexts(devotion);
  const logsQuery = useDevotionLogsOn(devotion.date);
  const { name, light } = OCCASIONS[devotion.occasion];
  const title = useTitleOnScroll(HEADER_TITLE_END);
  const progress = useReadingProgress();
  const onScroll = useComposedEventHandler([title.onScroll, progress.onScroll]);
  const hidden = useSharedValue(0);
  const { bottom } = useSafeAreaInsets();
  useScreenAwake();

  return (
    <>
      <Page>
        <TopBar
          actions={<TextSizeControl />}
          edgeOpacity={hidden}
          leading="close"
          title={name}
          titleOpacity={title.titleOpacity}
        />
        <ProgressBar color={light} {...progress} />
        <PageScroll
          bottomInset={bottom}
          className="gap-9 px-6 pt-2"
          onScroll={onScroll}
        >
          <DevotionHeader {...devotion} />
          <QueryState query={textsQuery} what="this devotion">
            {(texts) => (
              <>
                <DevotionText
                  occasion={devotion.occasion}
                  onPartLayout={progress.onPartLayout}
                  texts={texts}
                />
                {/* Room for what replaces the button, so that it appears in view. */}
                <View
                  className={
                    devotion.occasion === "evening" ? "min-h-59" : "min-h-44"
                  }
                >
                  <QueryState query={logsQuery} what="your record of it">
                    {(logs) => (
                      <DevotionFooter
                        devotion={devotion}
                        logs={logs}
                        onCelebrate={() => setIsCelebrating(true)}
                        texts={texts}
                      />
                    )}
                  </QueryState>
                </View>
              </>
            )}
          </QueryState>
        </PageScroll>
      </Page>
      <TopBarToaster />
      {isCelebrating ? <FullDay onEnd={() => setIsCelebrating(false)} /> : null}
    </>
  );
}
