import type { CivilDate } from "@devotional/almanac";
import { readDayPlan } from "@devotional/library";
import { devotionDayOf } from "@devotional/practice";
import { queryOptions } from "@tanstack/react-query";
import { content } from "./content";

export const dayPlanQuery = (date: CivilDate) =>
  queryOptions({
    queryKey: ["day-plan", date],
    queryFn: () => readDayPlan(content, devotionDayOf(date)),
  });
