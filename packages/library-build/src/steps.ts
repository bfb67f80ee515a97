import { writeCourses } from "./courses/write-courses";
import type { BuildStep } from "./database/build-step";
import { writeCities } from "./places/write-cities";
import { writePlan } from "./plan/write-plan";
import { writePrayers } from "./prayers/write-prayers";
import { writeProgrammes } from "./programmes/write-programmes";
import { writeQuestions } from "./questions/write-questions";
import { writeSearchIndex } from "./search/write-search-index";

/** Run in order, in one transaction, after the texts are written. */
export const STEPS: BuildStep[] = [
  writeCities,
  writeSearchIndex,
  writePrayers,
  writePlan,
  writeQuestions,
  writeProgrammes,
  writeCourses,
];
