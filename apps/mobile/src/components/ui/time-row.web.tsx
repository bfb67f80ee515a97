import { useState } from "react";
import type { FieldRowProps } from "./field-row";
import { Row } from "./row";

/** The phone's picker draws nothing in a browser, which has its own. */
export function TimeRow({ value, onChange, ...row }: FieldRowProps<string>) {
  // The field reads as empty while a time is half typed.
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <Row
      className="flex-wrap py-2"
      trailing={
        <input
          aria-label={`${row.title} time`}
          className="min-h-12 max-w-full rounded-control border border-edge px-3 font-medium text-body text-ink"
          onBlur={() => setTyped(null)}
          onChange={({ target }) => {
            setTyped(target.value);
            if (target.value) {
              onChange(target.value);
            }
          }}
          required
          type="time"
          value={typed ?? value}
        />
      }
      {...row}
    />
  );
}
