import { screen } from "@testing-library/react-native";

import { phoneFiles } from "../support/fakeFiles";
import { phone } from "../support/Phone";
import { mac, SHORT } from "../support/samples";

jest.useFakeTimers();

type Owner = { id: string; name: string; powerMode: string; chosenAt: Record<string, string> };
type File = { groups: Owner[]; devices: Owner[]; timeSegments: object[] };

/** Ends on Settings, and gives the export of a group of these lamps. */
async function exportedGroup(lamps: number): Promise<File> {
  await phone.installGroup(lamps);
  await phone.tap("Back", "Settings");
  const file = JSON.parse(await phone.exportFile());
  await phone.wait(1000);
  return file;
}

/** As another phone would have chosen it just now. */
function chooseNow(owner: Owner, change: Record<string, unknown>, fields = Object.keys(change)) {
  Object.assign(owner, change);
  for (const field of fields) owner.chosenAt[field] = new Date().toISOString();
}

async function names() {
  const { groups, devices }: File = JSON.parse(await phone.exportFile());
  return [...groups, ...devices].map(({ name }) => name);
}

test("a file that is the same raises no question", async () => {
  await phone.importFile(JSON.stringify(await exportedGroup(2)));
  expect(screen.getByText("No setting or status has changed")).toBeOnTheScreen();
});

test("Replace, Skip and Apply to all answer one lamp or the rest, and Cancel takes nothing", async () => {
  const text = JSON.stringify(await exportedGroup(3)).replaceAll("Pole", "Mast");
  await phone.importFile(text);
  expect(screen.getByText("Pole 1 (1 of 3)")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Take the newer of all")).toBeNull();
  await phone.tap("Replace", "Cancel import");
  expect(await names()).toEqual(["Main Street", "Pole 1", "Pole 2", "Pole 3"]);

  await phone.importFile(text);
  await phone.tap("Skip");
  expect(screen.getByText("Pole 2 (2 of 3)")).toBeOnTheScreen();
  await phone.tap("Apply to all", "Replace");
  expect(screen.getByText("Changed 2 lamps: Mast 2, Mast 3.")).toBeOnTheScreen();
  expect(await names()).toEqual(["Main Street", "Pole 1", "Mast 2", "Mast 3"]);
});

test("a difference shows both values and the newer side, and what is taken reaches the lamp", async () => {
  const file = await exportedGroup(1);
  const [group] = file.groups;
  chooseNow(group!, { mode: "time" }, ["mode", "time"]);
  const { startMinute, segments } = SHORT;
  file.timeSegments.push({
    id: "s",
    ownerType: "group",
    ownerId: group!.id,
    index: 1,
    startMinute,
    ...segments[0],
  });
  await phone.importFile(JSON.stringify(file));
  expect(screen.getByTestId("difference-time")).toHaveTextContent(
    /^Time scheduleThis phoneNoneNo dateThe file · newerTime schedule from 20:00: 1 h 30 min at 40%\d+ \w+ \d{4}, /,
  );
  await phone.tap("Take the newer of all");
  expect(screen.getByText(/^Changed 1 group: Main Street\.\s1 lamp now reads Waiting\.$/)).toBeOnTheScreen();
  await phone.tap("Back", "Update as I walk");
  await phone.wait(8000);
  expect(phone.lamp(1).time).toMatchObject([{ startMinute, brightness: 40 }]);
});

test.each([
  ["Replace", "By hand"],
  ["Skip", "Pole 2"],
])("Take the newer of all then asks only what the dates do not tell (%s)", async (answer, name) => {
  const file = await exportedGroup(2);
  chooseNow(file.devices[0]!, { name: "Gate" });
  chooseNow(file.devices[1]!, { groupId: null });
  file.devices[1]!.name = "By hand";
  await phone.importFile(JSON.stringify(file));
  await phone.tap("Take the newer of all");
  expect(screen.getByText("Pole 2 (2 of 2)")).toBeOnTheScreen();
  expect(screen.getByTestId(/^difference-/)).toHaveTextContent(/^Name.*The dates do not tell/);
  await phone.tap(answer);
  expect(await names()).toEqual(["Main Street", "Gate", name]);
  await phone.tap("Back");
  expect(screen.getByTestId(`device-${mac(2)}`)).toHaveTextContent(new RegExp(name));
});

test("removals get one question with their counts, whichever phone made them", async () => {
  await exportedGroup(1);
  await phone.tap("Group settings", "New group");
  phone.type("Name", "Quay");
  await phone.tap("Save", "Back");
  const before = await phone.exportFile();
  await phone.tap("Group settings", "Delete Quay", "Delete", "Back");
  const after = await phone.exportFile();

  await phone.importFile(before);
  expect(screen.getByText(/^This phone has removed 1 group.*Quay\.$/)).toBeOnTheScreen();
  await phone.tap("Leave as it is here");
  expect(await names()).toEqual(["Main Street", "Pole 1"]);
  await phone.importFile(before);
  await phone.tap("Bring back 1 group");
  expect(await names()).toEqual(["Main Street", "Quay", "Pole 1"]);

  screen.unmount();
  await phone.install(1);
  await phone.tap("Settings");
  await phone.importFile(before);
  await phone.importFile(after);
  await phone.tap("Remove 1 group");
  expect(screen.getByText("Removed 1 group.")).toBeOnTheScreen();
  expect(await names()).toEqual(["Main Street", "Pole 1"]);
});

test("a file over 10 MB is refused without being read, and leaves no copy", async () => {
  await phone.install(0);
  await phone.tap("Settings");
  const reads = phoneFiles.reads;
  await phone.importFile(new Uint8Array(10 * 1024 * 1024 + 1));
  expect(screen.getByText("The file is larger than the limit of 10 MB.")).toBeOnTheScreen();
  expect([phoneFiles.reads, phoneFiles.disk.has("file:///cache/picked")]).toEqual([reads, false]);
});
