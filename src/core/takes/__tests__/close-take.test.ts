import { openRecords } from "@/core/records/all-records";
import { aTake } from "@/testing/records";
import { historyRows, storeTakes } from "@/testing/storage";
import { closeTake } from "../close-take";

test.each([
  ["is 3° higher", 103, "", ["Side 100"]],
  ["is more than 3° higher", 103.1, "", ["Side 103.1", "Side 100"]],
  ["has a note", 90, "Left leg", ["Side 90", "Side 100"]],
])(
  "after Summary, with a best from before Record that %s",
  async (_, angleDeg, note, rows) => {
    storeTakes(
      aTake({ id: "before", note, holds: [{ angleDeg }] }),
      aTake({
        id: "a",
        stage: "review",
        earlierId: "before",
        holds: [{ angleDeg: 100 }],
      }),
    );
    await openRecords();
    await closeTake("a");
    expect(historyRows()).toEqual(rows);
  },
);
