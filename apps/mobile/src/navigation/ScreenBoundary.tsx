import { useNavigation, useRoute } from "@react-navigation/native";
import type { ReactNode } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { OnceOpen } from "@/components/start-up/OnceOpen";
import { Page, PageScroll } from "@/components/ui/page";
import { ErrorState, Loading } from "@/components/ui/query-state";
import { TopBar } from "@/components/ui/top-bar";

function Crashed({ resetErrorBoundary }: FallbackProps) {
  const navigation = useNavigation();
  return (
    <Page>
      {navigation.canGoBack() && <TopBar title="Something went wrong" />}
      <PageScroll>
        <ErrorState onRetry={resetErrorBoundary} what="this screen" />
      </PageScroll>
    </Page>
  );
}

const Opening = () => (
  <Page>
    <PageScroll className="pt-14">
      <Loading />
    </PageScroll>
  </Page>
);

/** These show without the user database, and hold back the parts that need it. */
const SHOWN_AT_ONCE = new Set(["Tabs", "Today"]);

/** A crash in one screen leaves the others usable. */
export function ScreenBoundary({ children }: { children: ReactNode }) {
  const { name } = useRoute();
  return (
    <ErrorBoundary FallbackComponent={Crashed}>
      {SHOWN_AT_ONCE.has(name) ? (
        children
      ) : (
        <OnceOpen meanwhile={<Opening />}>{children}</OnceOpen>
      )}
    </ErrorBoundary>
  );
}
