import { useScrollToTop } from "@react-navigation/native";
import { type ReactNode, type RefObject, useRef } from "react";
import { type ScrollView, type ScrollViewProps, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTitleOnScroll } from "@/hooks/useTitleOnScroll";
import { Page, PageScroll } from "./page";
import { Text } from "./text";
import { TabTopBar, TopBar, type TopBarProps } from "./top-bar";

interface Props extends Omit<TopBarProps, "edgeOpacity" | "titleOpacity"> {
  children: ReactNode;
  className?: string;
  /** Called on the JS thread with each new offset. */
  onScrollOffset?: (y: number) => void;
  scrollProps?: Pick<ScrollViewProps, "onContentSizeChange" | "onLayout">;
  scrollRef?: RefObject<ScrollView | null>;
  /** Where the page's own large title ends. The bar's title appears once that has scrolled away. */
  titleEnd?: number;
}

/** A scrolling screen above the tabs. For a list, compose Page and TopBar. */
export function Screen({
  children,
  className,
  scrollRef,
  titleEnd,
  onScrollOffset,
  scrollProps,
  ...bar
}: Props) {
  const { onScroll, edgeOpacity, titleOpacity } = useTitleOnScroll(
    titleEnd,
    onScrollOffset
  );
  const { bottom } = useSafeAreaInsets();
  return (
    <Page>
      <TopBar
        {...bar}
        edgeOpacity={edgeOpacity}
        titleOpacity={titleEnd ? titleOpacity : undefined}
      />
      <PageScroll
        bottomInset={bottom}
        className={className}
        onScroll={onScroll}
        ref={scrollRef}
        {...scrollProps}
      >
        {children}
      </PageScroll>
    </Page>
  );
}

interface TitleProps {
  subtitle?: string;
  title: string;
}

export function LargeTitle({ title, subtitle }: TitleProps) {
  return (
    <View className="gap-0.5 pb-1">
      <Text level={1} variant="title">
        {title}
      </Text>
      {subtitle ? <Text tone="ink-soft">{subtitle}</Text> : null}
    </View>
  );
}

type TabProps = Pick<
  Props,
  "actions" | "children" | "scrollRef" | "subtitle" | "title"
>;

/** A scrolling tab. For a list, compose Page, TabTopBar and LargeTitle. */
export function TabScreen({
  title,
  subtitle,
  actions,
  scrollRef,
  children,
}: TabProps) {
  const { onScroll, titleOpacity } = useTitleOnScroll();
  const ownRef = useRef<ScrollView>(null);
  const ref = scrollRef ?? ownRef;
  useScrollToTop(ref);
  return (
    <Page>
      <TabTopBar actions={actions} title={title} titleOpacity={titleOpacity} />
      <PageScroll onScroll={onScroll} ref={ref}>
        <LargeTitle subtitle={subtitle} title={title} />
        {children}
      </PageScroll>
    </Page>
  );
}
