import { readFileSync } from "node:fs";

/** What an export of an earlier release says, without the fields that are no longer written. */
export function stillWrittenOf(name: string) {
  const retired = /^(exportedAt|lastMeshAddress|\w+EditedAt|confirmedAt|choices|heldChoiceAt|since)$/;
  const file = JSON.parse(readFileSync(`tests/fixtures/${name}.json`, "utf8"), (key, value) =>
    retired.test(key) ? undefined : value,
  );
  for (const device of file.devices)
    for (const setting of ["Schedule", "PowerMode"])
      if (device[`own${setting}`]?.origin === "elsewhere")
        for (const field of ["own", "custom"]) delete device[field + setting];
  return file;
}
