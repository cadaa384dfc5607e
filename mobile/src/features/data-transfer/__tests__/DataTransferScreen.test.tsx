import { act, fireEvent, screen } from "@testing-library/react-native";
import { StorageWriteError } from "@/shared/sync";
import { buildCronometerCsv } from "@dev/fakes/cronometerCsv";
import { advanceTimers, pressButton, pressControl, renderApp } from "@dev/testing/renderApp";
import { buildCsv, listLiveRecords, readFixture } from "./transferHelpers";

const renderScreen = () => renderApp({ url: "/data-transfer" });

async function renderWithFile(text, overrides?) {
  const app = await renderScreen();
  app.services.fileDialog.setPickedFile("diary.csv", text, overrides);
  await pressButton(/Choose a file/);
  return app;
}

/** Starts an import in which each batch takes a whole time slice, and runs only the first slice. */
async function startSlowImport() {
  const { services, session } = await renderWithFile(buildCronometerCsv(500));
  session.store.subscribeToChanges(() => services.clock.advanceBy(100));
  fireEvent.press(screen.getByRole("button", { name: "Import 500 entries" }));
  await act(async () => jest.advanceTimersByTime(0));
  return session;
}

test("the preview names the source, the dates and the skipped rows, and writes nothing", async () => {
  const { services, session } = await renderWithFile(readFixture("cronometer.csv"));

  for (const text of ["Cronometer diary", "Mar 2, 2026", "No calories given", "Row 6", "Import 4 entries"]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(listLiveRecords(session)).toEqual([]);
  expect(services.fileDialog.copyNames.size).toBe(0);
});

test("ambiguous dates must be settled before importing", async () => {
  const { session } = await renderWithFile(buildCsv([{ date: "02/03/2026" }]));
  expect(screen.getByRole("button", { name: "Choose a date to continue" })).toBeDisabled();

  await pressControl("radio", /Feb 3, 2026/);
  await pressButton("Import 1 entry");

  expect(listLiveRecords(session)).toMatchObject([{ date: "2026-02-03" }]);
});

test("a file over 50 MB is refused unread, and its copy is deleted", async () => {
  const readText = jest.fn();
  const { services } = await renderWithFile("", { sizeBytes: 50_000_001, readText });

  expect(screen.getByText(/larger than 50/)).toBeOnTheScreen();
  expect(readText).not.toHaveBeenCalled();
  expect(services.fileDialog.copyNames.size).toBe(0);
});

test("an import shows its progress, and can be stopped and continued", async () => {
  const session = await startSlowImport();
  expect(screen.getByRole("img", { name: "10%" })).toBeOnTheScreen();

  await pressButton("Stop");
  expect(listLiveRecords(session)).toHaveLength(50);
  await pressButton("Continue importing");

  expect(listLiveRecords(session)).toHaveLength(500);
});

test("going back during an import asks first", async () => {
  await startSlowImport();

  await pressButton("Back");

  expect(screen.getByText("Stop importing?")).toBeOnTheScreen();
});

test("an import ends when its screen unmounts, as on sign-out", async () => {
  const session = await startSlowImport();

  screen.unmount();
  await advanceTimers();

  expect(listLiveRecords(session)).toHaveLength(50);
});

test("a full disk is reported, and the import can be continued", async () => {
  const { session } = await renderWithFile(readFixture("cronometer.csv"));
  jest.spyOn(session.store, "mergeChanges").mockImplementationOnce(() => {
    throw new StorageWriteError("The device refused to write.");
  });

  await pressButton("Import 4 entries");
  expect(screen.getByText("Your phone is out of space")).toBeOnTheScreen();
  await pressButton("Continue importing");

  expect(listLiveRecords(session)).toHaveLength(4);
});

test("a double tap on an export shares one dated file", async () => {
  const { services } = await renderScreen();

  fireEvent.press(screen.getByRole("button", { name: /Everything/ }));
  await pressButton(/Everything/);

  expect(services.fileDialog.sharedFiles).toMatchObject([{ name: "dayplate-backup-2027-01-09.json" }]);
});

test("a failed export is reported", async () => {
  const { services } = await renderScreen();
  services.fileDialog.shareFile = () => Promise.reject(new Error("No space left on device"));

  await pressButton(/Food diary/);

  expect(screen.getByText(/couldn’t be exported/)).toBeOnTheScreen();
});

test("nothing can be exported before the first pull has ended", async () => {
  const { session } = await renderScreen();

  act(() => session.syncClient.status.setState({ hasCompletedFirstPull: false }));

  expect(screen.getByRole("button", { name: /Everything/ })).toBeDisabled();
  expect(screen.getByText(/once your whole diary has downloaded/)).toBeOnTheScreen();
});
