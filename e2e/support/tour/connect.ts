import { byId, byText } from "../app";

export async function connect({ page, url, t, at, tap }) {
  await page.goto(url);
  await at("connect", byId(page, "connect-demo"));
  await tap("connect-submit");
  await at("connect-errors", page.getByRole("alert"));
  await tap("connect-demo");
  await tap("tile-lists");
  await at("lists-empty", byText(page, t("lists.empty")));
}
