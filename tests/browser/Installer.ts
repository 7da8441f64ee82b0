import { readFile, writeFile } from "node:fs/promises";
import { setTimeout } from "node:timers/promises";

import { expect, test, type Locator, type Page } from "@playwright/test";

import type { LampSetup } from "../../src/Simulator/SimulatedLamp";
import type { LampState, Street } from "../../src/Simulator/Street";
import { readWorkbook } from "../support/readWorkbook";

declare const street: Street;

let pickedFiles = 0;

/** The MAC of the demo's lamp at pole `n`. */
export const pole = (n: number) => `C4:7F:51:00:${String(n).padStart(4, "0").replace(/\d\d/, "$&:")}`;

/** Someone using the demo. Earlier pages stay in the DOM, so only what is visible counts. */
export class Installer {
  readonly complaints: string[] = [];
  /** If set, every tap is two, this far apart and on the same spot, whatever has arrived there. */
  doubleTapGapMs?: number;
  taps = 0;

  private constructor(readonly page: Page) {}

  static async arrive(page: Page) {
    const installer = new Installer(page);
    page.on("pageerror", (error) => installer.complaints.push(error.message));
    page.on("console", (message) => message.type() === "error" && installer.complaints.push(message.text()));
    page.on("request", (request) => {
      if (!/^(http:\/\/127\.0\.0\.1:|data:|blob:)/.test(request.url()))
        installer.complaints.push(`Request to ${request.url()}`);
    });
    await page.goto("/");
    await expect(installer.control("Scan")).toBeVisible();
    return installer;
  }

  control(name: string) {
    return this.page.getByLabel(name, { exact: true }).filter({ visible: true }).last();
  }

  byId(testId: string | RegExp) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  text(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  async press(control: Locator) {
    this.taps++;
    if (this.doubleTapGapMs === undefined) return control.click();
    await control.click({ trial: true });
    const { x, y, width, height } = (await control.boundingBox())!;
    const session = await this.page.context().newCDPSession(this.page);
    const tap = () => [
      session.send("Input.dispatchTouchEvent", {
        type: "touchStart",
        touchPoints: [{ x: x + width / 2, y: y + height / 2 }],
      }),
      session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] }),
    ];
    // The second does not wait for the page to have dealt with the first, as a finger would not.
    const first = tap();
    await setTimeout(this.doubleTapGapMs);
    await Promise.all([...first, ...tap()]);
    await session.detach();
  }

  async tap(...names: string[]) {
    for (const name of names) await this.press(this.control(name));
  }

  openMember(n: number) {
    return this.press(
      this.byId(`member-${pole(n)}`)
        .getByRole("button")
        .first(),
    );
  }

  openGroup(name: string) {
    return this.press(this.byId(/^group-/).filter({ hasText: name }));
  }

  async bind(n: number, newGroup?: string) {
    await this.tap("Scan");
    await this.byId(`found-${pole(n)}`).click();
    await this.control("Name").fill(`Pole ${n}`);
    if (newGroup) {
      await this.tap("New group");
      await this.control("Group name").fill(newGroup);
    }
    await this.tap("Save");
    await expect(this.control("Scan")).toBeVisible();
    await expect(this.control("Stop")).toBeHidden();
  }

  /** Opens the picker, and gives the function that picks this file in it. */
  async offerFile(text: string) {
    const path = test.info().outputPath(`picked-${++pickedFiles}.bin`);
    await writeFile(path, text);
    const [chooser] = await Promise.all([this.page.waitForEvent("filechooser"), this.tap("Import config")]);
    return () => chooser.setFiles(path);
  }

  async importFile(text: string) {
    await (
      await this.offerFile(text)
    )();
  }

  exportFile() {
    return this.download("Export config");
  }

  async download(control: string) {
    return (await this.downloadBytes(control)).toString();
  }

  async downloadBytes(control: string) {
    const download = this.page.waitForEvent("download");
    await this.tap(control);
    return readFile(await (await download).path());
  }

  async shareReport() {
    return readWorkbook(await this.downloadBytes("Share report"));
  }

  loadStreet(lamps: LampSetup[]) {
    return this.page.evaluate((setups) => street.load(setups), lamps);
  }

  setLamp(n: number, change: Partial<LampSetup>) {
    return this.page.evaluate((given) => street.set(given.hwId, given.change), { hwId: pole(n), change });
  }

  alterLamp(n: number, change: Partial<LampState>) {
    return this.page.evaluate((given) => street.alter(given.hwId, given.change), { hwId: pole(n), change });
  }

  resetLamp(n: number) {
    return this.page.evaluate((hwId) => street.reset(hwId), pole(n));
  }

  framesTo(n: number) {
    return this.page.evaluate(
      (to) => street.frames().flatMap(({ hwId, command }) => (hwId === to ? command : [])),
      pole(n),
    );
  }

  setPhone(change: Parameters<Street["setPhone"]>[0]) {
    return this.page.evaluate((given) => street.setPhone(given), change);
  }

  lamp(n: number) {
    return this.page.evaluate((hwId) => street.lamp(hwId), pole(n));
  }
}

/** An export file with only the fields of the format's core: one group of `lamps`, and empty ones after it. */
export function streetFile(lamps: number, groupNames = ["Harbour Road"]) {
  const createdAt = "2027-01-06T20:15:00.000Z";
  return JSON.stringify({
    format: "street-lamp-control",
    version: 1,
    exportedAt: createdAt,
    groups: groupNames.map((name, sortOrder) => ({
      id: `g${sortOrder}`,
      name,
      sortOrder,
      mode: "time",
      powerMode: "medium",
      createdAt,
    })),
    devices: Array.from({ length: lamps }, (_, place) => ({
      id: `d${place}`,
      hwId: pole(place + 1),
      name: `Pole ${place + 1}`,
      groupId: "g0",
      firmware: "2.4.1",
      meshAddress: null,
      lastSeenAt: null,
      lastSyncAt: null,
    })),
    timeSegments: [],
    photoSegments: [],
  });
}
