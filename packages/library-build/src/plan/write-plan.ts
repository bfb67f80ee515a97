import { PLAN_SCHEMA } from "@devotional/library";
import type { Corpus } from "../corpus";
import type { BuildStep } from "../database/build-step";
import { checkPlan } from "./check/check-plan";
import { outlineOf } from "./outline";
import { type PoolEntry, readPools } from "./pools";
import { requiredTexts } from "./required";
import { type Plan, schedule } from "./schedule";
import { resolvePools } from "./selections";

const FAULTS_SHOWN = 25;

/** The year's plan for an edition. Throws if it breaks any rule. */
export function makePlan(corpus: Corpus, pools: PoolEntry[]): Plan {
  const selections = resolvePools(corpus, pools);
  const plan = schedule({
    edition: corpus.edition,
    required: requiredTexts(corpus, selections),
    selections,
  });
  const faults = checkPlan(plan, corpus);
  if (faults.length > 0) {
    throw new Error(
      [
        `The ${corpus.edition} edition's plan has ${faults.length} fault(s). Mend or deepen the pools (docs/devotions.md).`,
        ...faults.slice(0, FAULTS_SHOWN),
      ].join("\n")
    );
  }
  return plan;
}

export const writePlan: BuildStep = (db, corpus) => {
  db.exec(PLAN_SCHEMA);
  const pieceIds = new Map<string, number>();
  for (const [day, pieces] of makePlan(corpus, readPools())) {
    db.exec("insert into plan_outline values (?, ?)", {
      bind: [day, JSON.stringify(outlineOf(day, pieces))],
    });
    for (const [slot, { piece }] of pieces) {
      const json = JSON.stringify(piece);
      const id = pieceIds.get(json) ?? pieceIds.size;
      if (!pieceIds.has(json)) {
        pieceIds.set(json, id);
        db.exec("insert into plan_piece values (?, ?)", { bind: [id, json] });
      }
      db.exec("insert into plan_slot values (?, ?, ?)", {
        bind: [day, slot, id],
      });
    }
  }
};
