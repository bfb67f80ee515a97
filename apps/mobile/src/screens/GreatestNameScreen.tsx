import { GREATEST_NAME_REPETITIONS } from "@devotional/practice/obligatory-prayer";
import { useQuery } from "@tanstack/react-query";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { useState } from "react";
import { Counter } from "@/components/obligatory-prayer/Counter";
import { confirm } from "@/components/ui/confirm";
import { IconButton } from "@/components/ui/icon-button";
import { Page } from "@/components/ui/page";
import { QueryState } from "@/components/ui/query-state";
import { TopBar } from "@/components/ui/top-bar";
import { useScreenAwake } from "@/hooks/useScreenAwake";
import { citedTextQuery } from "@/lib/db/day-plan";
import {
  COUNT_REFERENCE,
  useSaveCount,
  useSavedCount,
} from "@/lib/db/obligatory-prayers";

export function GreatestNameScreen() {
  const saved = useSavedCount();
  const law = useQuery(citedTextQuery(COUNT_REFERENCE));
  const save = useSaveCount();
  // The screen leads and the database follows, so a slow or failed write loses no tap.
  const [counted, setCounted] = useState<number | null>(null);
  const count = counted ?? saved.data ?? 0;
  useScreenAwake();

  function setCount(next: number) {
    setCounted(next);
    save(next === GREATEST_NAME_REPETITIONS ? 0 : next);
  }

  async function startAgain() {
    const question = {
      title: "Start the count again?",
      message: `You have counted ${count}.`,
      action: "Start again",
    };
    if (count === GREATEST_NAME_REPETITIONS || (await confirm(question))) {
      setCount(0);
    }
  }

  return (
    <Page>
      <TopBar
        actions={
          <IconButton
            disabled={count === 0}
            icon={RotateCcw}
            label="Reset the count"
            onPress={startAgain}
          />
        }
        subtitle={law.data?.citation}
        title="Count of 95"
      />
      <QueryState query={saved} what="the count">
        {() => <Counter count={count} onCount={setCount} />}
      </QueryState>
    </Page>
  );
}
