import { buildStoredValues } from "../../test/builders";

/** Stores `data` and any raw `storedValues` once, so that a reload keeps the app's own writes. */
export async function openApp(page, { data = {}, storedValues, path = "/" } = {}) {
  await page.addInitScript(
    (values) => {
      if (sessionStorage.getItem("isSeeded")) return;
      sessionStorage.setItem("isSeeded", "true");
      for (const [key, text] of Object.entries(values)) localStorage.setItem(key, text);
    },
    { ...buildStoredValues(data), ...storedValues },
  );
  await page.goto(path);
  await page.getByRole("heading").first().waitFor();
}

export async function pressButtons(page, ...names) {
  for (const name of names) await page.getByRole("button", { name, exact: true }).last().click();
}

export async function pickDate(page, dateKey) {
  await pressButtons(page, /^(Date|When did it happen\?),/);
  await page.getByLabel("Choose a date").fill(dateKey);
}

export async function pickFile(page, text) {
  const chooserPromise = page.waitForEvent("filechooser");
  await page.getByTestId("import-pick").click();
  const file = { name: "backup.json", mimeType: "application/json", buffer: Buffer.from(text) };
  await (await chooserPromise).setFiles(file);
}

export async function setBillingMode(page, mode) {
  await pressButtons(page, "Dev menu");
  await page.getByRole("radio", { name: mode }).click();
  await pressButtons(page, "Close");
}

export function failStorageWrites(page) {
  return page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error("Injected write failure");
    };
  });
}
