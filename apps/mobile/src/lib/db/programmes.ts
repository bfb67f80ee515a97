import type { HolyDayId } from "@devotional/almanac";
import { readFeastReadings, readProgramme } from "@devotional/library";
import { useQuery } from "@tanstack/react-query";
import { content } from "./content";

export const useProgramme = (holyDayId: HolyDayId) =>
  useQuery({
    queryKey: ["programme", holyDayId],
    queryFn: () => readProgramme(content, holyDayId),
  });

export const useFeastReadings = (month: number) =>
  useQuery({
    queryKey: ["feast-readings", month],
    queryFn: () => readFeastReadings(content, month),
  });
