import { open, screen, tap } from "../support/app";

test("About the Sculptor draws its markdown as sections", async () => {
  await open("/about/sculptor");
  for (const name of ["Life", "Style", "Guerrilla philosophy"])
    expect(screen.getByRole("heading", { name })).toBeVisible();
  expect(screen.getByText("the spot completes the joke")).toHaveStyle({ fontWeight: "600" });
  expect(screen.queryByText(/\*/)).toBeNull();
});

test.each([
  ["disclaimer", [/no tie to Mihály Kolodko or his representatives/, /describe and inform/]],
  ["privacy", [/never sent to a server/, /^a billing ping$/, /losing the phone/]],
  ["credits", [/© OpenStreetMap contributors/, /Lorc, Delapouite/, /^CC BY 3.0$/]],
  ["credits", [/model-labelled: estimated by an AI model, not checked on site/, /^BKK/]],
])("the %s page says what it must", async (page, statements) => {
  await open(`/about/${page}`);
  for (const statement of statements) expect(screen.getByText(statement)).toBeVisible();
  expect(screen.queryAllByText(/\n/, { normalizer: (text) => text })).toHaveLength(0);
});

test("the credits page holds the libraries' licence texts", async () => {
  await open("/about/credits");
  await tap("Show the licence texts");
  expect(screen.getByText(/OpenLayers Contributors/)).toBeVisible();
  expect(screen.getAllByText(/Permission is hereby granted/)[0]).toBeVisible();
});
