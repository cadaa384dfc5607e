import { saveProduct } from "@/entities/food";
import { fillField, pressButton, renderApp } from "@dev/testing/renderApp";

const MUESLI = { name: "Muesli", kcal100: 200, protein100: 10, fat100: 5, carbs100: 30 };

const openEditor = () => renderApp({ url: "/product/muesli", seed: session => saveProduct(session, "muesli", MUESLI) });

test("logging from the editor uses the values in the form", async () => {
  const { session } = await openEditor();
  await fillField("Calories", "100");

  await pressButton(/Muesli/);
  await pressButton("Add to diary");
  await pressButton("Add to lunch");

  expect(session.store.listPartition("diaryEntry", "2027-01-09")).toMatchObject([{ kcal: 100 }]);
});

test("saving an unchanged product writes no new version", async () => {
  const { session } = await openEditor();
  const { updatedAt } = session.store.getRecord("product", "muesli");

  await pressButton("Save product");

  expect(session.store.getRecord("product", "muesli").updatedAt).toBe(updatedAt);
});
